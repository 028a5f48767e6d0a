import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import sharp from 'sharp';
import { colorError, orientedJpeg, quartered } from '../../testing/photoFiles';
import files from './files';
import photoStore from './photoStore';

jest.mock('./files');
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));

// sharp stands in for the system's decoders. Like them, it turns a photo upright and keeps its
// colour profile; unlike them, it keeps all other metadata too.

const cache = new Directory(Paths.cache, 'photos');
const unreleased = new Set();

function shared(members) {
    const object = { ...members, release: () => unreleased.delete(object) };
    unreleased.add(object);
    return object;
}

function fileOf(folder, name, bytes) {
    const file = new File(folder, name);
    file.write(new Uint8Array(bytes));
    return file;
}

const open = async (uri) =>
    sharp(Buffer.from(await new File(uri).bytes()))
        .rotate()
        .keepMetadata();

const pick = (bytes, facts, folder = cache) => ({
    uri: fileOf(folder, 'picked', bytes).uri,
    width: 120,
    height: 80,
    mimeType: 'image/jpeg',
    ...facts,
});

async function keep(asset) {
    const { sourceUri, ...size } = await photoStore.keep(asset);
    const bytes = await files.read(sourceUri);
    return { size, bytes, metadata: await sharp(bytes).metadata() };
}

beforeEach(() => {
    jest.restoreAllMocks();
    jest.clearAllMocks();
    files.contents.clear();
    cache.create({ idempotent: true });
    Image.loadAsync.mockImplementation(async ({ uri }, { maxWidth, maxHeight }) =>
        shared({ picture: (await open(uri)).resize(maxWidth, maxHeight, { fit: 'inside' }) }),
    );
    ImageManipulator.manipulate.mockImplementation((source) => {
        const saveAsync = async ({ format }) => {
            const picture = source.picture ?? (await open(source));
            const bytes = await picture.toFormat(format, { compressionLevel: 1 }).toBuffer();
            return { uri: fileOf(cache, 'saved', bytes).uri };
        };
        return shared({ renderAsync: async () => shared({ saveAsync }) });
    });
});

afterEach(() => {
    expect(cache.list()).toEqual([]);
    expect(unreleased.size).toBe(0);
});

test('a photo is stored as an upright JPEG without metadata', async () => {
    const { size, bytes, metadata } = await keep(pick(await orientedJpeg(6)));
    expect(size).toEqual({ width: 120, height: 80 });
    expect(metadata).toMatchObject({ ...size, format: 'jpeg' });
    expect(metadata.exif).toBeUndefined();
    expect(await colorError(bytes)).toBeLessThan(5);
    expect(Image.loadAsync).not.toHaveBeenCalled();
});

test('a HEIC in Display P3 becomes a JPEG in sRGB', async () => {
    const p3 = await quartered().withIccProfile('p3').png().toBuffer();
    const { bytes, metadata } = await keep(pick(p3, { mimeType: 'image/heic' }));
    expect(metadata.format).toBe('jpeg');
    expect(await colorError(bytes)).toBeLessThan(6);
});

test('transparency is kept', async () => {
    const webp = await quartered().ensureAlpha(0.5).webp({ lossless: true }).toBuffer();
    const { bytes } = await keep(pick(webp, { mimeType: 'image/webp' }));
    expect(Math.abs((await sharp(bytes).stats()).channels[3].mean - 127.5)).toBeLessThan(1);
    expect(await colorError(bytes)).toBeLessThan(3);
});

test('a large photo is shrunk as it is decoded', async () => {
    const asset = pick(await orientedJpeg(8, 8192, 64), { width: 8192, height: 64 });
    const { size, bytes } = await keep(asset);
    expect(size).toEqual({ width: 4096, height: 32 });
    expect(await colorError(bytes)).toBeLessThan(6);
    expect(ImageManipulator.manipulate).not.toHaveBeenCalledWith(asset.uri);
});

test('past 200 megapixels, nothing is decoded', async () => {
    await expect(keep(pick([1], { width: 17000, height: 13000 }))).rejects.toMatchObject({
        code: 'photoTooLarge',
        detail: expect.stringContaining('221 megapixels'),
    });
    expect(Image.loadAsync).not.toHaveBeenCalled();
    expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test('a damaged file and a full disk are told apart, and store nothing', async () => {
    const unreadable = { width: -1, height: -1 };
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(1e9).mockReturnValueOnce(0);
    await expect(keep(pick([1], unreadable))).rejects.toMatchObject({ code: 'unreadablePhoto' });
    await expect(keep(pick([1]))).rejects.toThrow('Not enough storage');
    expect(await files.list()).toEqual([]);
});

test("a file that is not the picker's copy is left where it is", async () => {
    const asset = pick(await orientedJpeg(1), { mimeType: null }, Paths.document);
    await keep(asset);
    expect(new File(asset.uri).exists).toBe(true);
});
