import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import packPicker from './packPicker';
import sharing from './sharing';

// These run the phone's code on Expo's own in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

async function share(bytes = BYTES) {
    await sharing.share({ bytes, fileName: 'Cats.zip', mimeType: 'application/zip' });
    return new File(shareAsync.mock.lastCall[0]);
}

afterEach(() => {
    jest.restoreAllMocks();
    shareAsync.mockClear();
});

test('the share sheet gets the bytes as a file of that name and type', async () => {
    const file = await share();
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/Cats\.zip$/), {
        mimeType: 'application/zip',
    });
    expect(await file.bytes()).toEqual(BYTES);
});

test('a shared file outlasts the next share, and goes after an hour', async () => {
    const first = await share();
    await share(Uint8Array.of(9));
    expect(await first.bytes()).toEqual(BYTES);

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61 * 60 * 1000);
    const last = await share();
    expect([first.exists, last.exists]).toEqual([false, true]);
});

test('a full disk is told, and nothing is shared', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
        throw new Error('write failed: ENOSPC');
    });
    await expect(share()).rejects.toThrow('Not enough storage');
    expect(shareAsync).not.toHaveBeenCalled();
});

test('the picker gives the chosen file, whatever its name, or null', async () => {
    const chosen = new File(Paths.cache, 'DOC-0001.bin');
    chosen.write(BYTES);
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: chosen.uri }] });
    const file = await packPicker.pick();
    expect([file.size, await file.read()]).toEqual([3, BYTES]);

    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await packPicker.pick()).toBeNull();
});
