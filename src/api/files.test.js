import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import files from './files';

// These run the phone's code on Expo's own in-memory file system.

const BYTES = Uint8Array.of(1, 2, 3);
const folder = () => new Directory(Paths.document, 'stickers');

beforeEach(() => {
    jest.restoreAllMocks();
    if (folder().exists) folder().delete();
    readDirectoryAsync.mockImplementation(async (uri) =>
        new Directory(uri).list().map((file) => file.name),
    );
});

test('each write gets a fresh relative name, until it is removed', async () => {
    expect(await files.list()).toEqual([]);
    const names = [await files.write('webp', BYTES), await files.write('webp', BYTES)];
    expect(names[0]).toMatch(/^[0-9a-z]+\.webp$/);
    expect(await files.list()).toEqual(names);
    expect(await files.read(names[0])).toEqual(BYTES);

    await files.remove(names[0]);
    await files.remove(names[0]);
    expect(await Promise.all(names.map(files.exists))).toEqual([false, true]);
    await expect(files.read(names[0])).rejects.toMatchObject({ code: 'readFailed' });
});

test('a name still works after the document folder has moved', async () => {
    const name = await files.write('png', BYTES);
    const moved = new Directory(Paths.cache, 'updated');
    moved.create();
    await folder().move(moved);
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

    expect(await files.read(name)).toEqual(BYTES);
    expect(await files.uri(name)).toBe(`${Paths.cache.uri}updated/stickers/${name}`);
});

describe('a failed write leaves no file', () => {
    const write = File.prototype.write;

    async function failureOf(error) {
        jest.spyOn(File.prototype, 'write').mockImplementation(function writeSome(bytes) {
            write.call(this, bytes.slice(0, 1));
            if (error) throw error;
        });
        const failure = await files.write('png', BYTES).catch((thrown) => thrown);
        expect(await files.list()).toEqual([]);
        return failure.message;
    }

    test('and says that the disk is full when Android does', async () => {
        const error = new Error('write failed: ENOSPC (No space left on device)');
        expect(await failureOf(error)).toBe('Not enough storage');
    });

    test('when it stops short in silence', async () => {
        expect(await failureOf(null)).toBe('Not enough storage');
    });

    test('and blames space, in any language, only when there is none', async () => {
        const error = new Error('Die Datei konnte nicht gesichert werden.');
        expect(await failureOf(error)).toBe("Couldn't save");
        jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);
        expect(await failureOf(error)).toBe('Not enough storage');
    });
});
