import JSZip from 'jszip';
import { Platform } from 'react-native';
import { makePack, moving } from '../../../testing/library';
import { freshStore, restartStore, stopStores } from '../../../testing/store';
import { installApp, pastedPack, phone } from '../../../testing/whatsAppSide';
import files from '../../api/files';
import sharing from '../../api/sharing';
import whatsAppModule from '../../api/whatsAppModule';
import { selectLibrary, selectPack } from '../selectors';
import { renamePack } from './packs';
import { addToWhatsApp, downloadStickers, selectWhatsAppBadge } from './whatsapp';

jest.mock('../../api/files');
jest.mock('../../api/renderer');
jest.mock('../../api/sharing');

const WHATSAPP = 'com.whatsapp';
const BUSINESS = 'com.whatsapp.w4b';
const TEXTS = ['Hi 😀', 'Bye', 'Later'];
const onAndroid = Platform.OS === 'android';

let store;
let pack;
const add = (which = pack) => store.dispatch(addToWhatsApp(which.id));
const badge = (which = pack) => selectWhatsAppBadge(store.getState(), which.id);

beforeEach(async () => {
    whatsAppModule.reset();
    store = await freshStore();
    pack = await makePack(store, 'Cats', TEXTS);
});
afterAll(stopStores);

async function expectNothingChanges(action) {
    const before = selectLibrary(store.getState());
    const outcome = await action().catch((error) => error);
    expect(selectLibrary(store.getState())).toBe(before);
    expect(phone.entries.size).toBe(0);
    expect(phone.pasteboard).toBeNull();
    return outcome;
}

test('a valid pack is handed over, and its badge survives a restart', async () => {
    const expected = onAndroid ? 'added' : 'sent';
    expect(badge()).toBeNull();
    expect(await add()).toEqual({ result: expected, reason: null });

    store = await restartStore();
    expect(badge()).toBe(expected);
    expect(selectPack(store.getState(), pack.id)).toMatchObject({
        lastPublishedAt: expect.any(String),
        publishedVersion: pack.publishedVersion,
    });
});

test('a second pack needs no restart, and neither does an eleventh', async () => {
    const packs = [pack];
    while (packs.length < 11) packs.push(await makePack(store, 'More', TEXTS));
    for (const each of packs) await add(each);
    expect(packs.map((each) => badge(each))).toEqual(Array(11).fill(onAndroid ? 'added' : 'sent'));
    expect(phone.entries.size).toBe(onAndroid ? 11 : 0);
});

test('with no WhatsApp, nothing changes', async () => {
    phone.apps = {};
    expect(await expectNothingChanges(add)).toEqual({ result: 'notInstalled', reason: null });
});

test('a failure of the phone is told in words', async () => {
    const method = onAndroid ? 'requestPack' : 'sendPack';
    jest.spyOn(whatsAppModule, method).mockRejectedValueOnce(new Error('no activity'));
    await expect(add()).rejects.toMatchObject({ message: "Couldn't open WhatsApp" });
    expect(badge()).toBeNull();
});

describe.each([
    ['adding', addToWhatsApp],
    ['downloading', downloadStickers],
])('%s sends nothing for', (name, action) => {
    async function refusal(which) {
        sharing.share.mockClear();
        const error = await expectNothingChanges(() => store.dispatch(action(which.id)));
        expect(phone.requests).toEqual([]);
        expect(sharing.share).not.toHaveBeenCalled();
        return error;
    }

    test('two stickers', async () => {
        expect(await refusal(await makePack(store, 'Few', ['a', 'b']))).toMatchObject({
            code: 'tooFew',
            message: 'Add 1 more sticker',
        });
    });

    test('a mixed pack', async () => {
        const mixed = await makePack(store, 'Mix', ['a', 'b', moving('c', { animation: null })]);
        expect(await refusal(mixed)).toMatchObject({
            code: 'mixedPack',
            message: 'This pack mixes animated and still stickers.',
        });
    });

    test('a pack with a damaged file', async () => {
        const { renderedUri } = pack.stickers[pack.stickerIds[1]];
        files.contents.set(renderedUri, files.contents.get(renderedUri).slice(0, 40));
        expect(await refusal(pack)).toMatchObject({
            code: 'invalidPack',
            detail: 'Sticker 2 is damaged. Edit it and save it again.',
        });
    });

    test('a deleted pack', async () => {
        expect(await refusal({ id: 'gone' })).toMatchObject({ code: 'invalidPack' });
    });
});

test('the download is named after the pack, and sets no badge', async () => {
    await store.dispatch(downloadStickers(pack.id));
    const [{ bytes, fileName }] = sharing.share.mock.lastCall;
    expect(fileName).toBe('Cats.wastickers');
    expect((await JSZip.loadAsync(bytes)).file(/\.webp$/)).toHaveLength(3);
    expect(badge()).toBeNull();
});

if (onAndroid) {
    test('cancelling changes nothing', async () => {
        phone.dialog = 'cancel';
        expect(await expectNothingChanges(add)).toEqual({ result: 'cancelled', reason: null });
    });

    test("a rejection gives WhatsApp's own reason", async () => {
        phone.dialog = 'pack is invalid';
        const outcome = await expectNothingChanges(add);
        expect(outcome).toEqual({ result: 'rejected', reason: 'pack is invalid' });
    });

    test('a WhatsApp too old to take the request is not found', async () => {
        jest.spyOn(whatsAppModule, 'requestPack').mockResolvedValueOnce(null);
        expect((await expectNothingChanges(add)).result).toBe('notInstalled');
    });

    test('WhatsApp is not asked for a pack that could not be served', async () => {
        jest.spyOn(whatsAppModule, 'writeEntry').mockRejectedValueOnce(new Error('ENOSPC'));
        expect(await expectNothingChanges(add)).toMatchObject({ code: 'notServed' });
        expect(phone.requests).toEqual([]);
    });

    // Each app lacks the pack, has it, is disabled, or is silent when asked.
    test.each([
        [{ [WHATSAPP]: 'lacks' }, [WHATSAPP], 'added'],
        [{ [BUSINESS]: 'lacks' }, [BUSINESS], 'added'],
        [{ [WHATSAPP]: 'lacks', [BUSINESS]: 'lacks' }, [null], 'added'],
        [{ [WHATSAPP]: 'has', [BUSINESS]: 'lacks' }, [BUSINESS], 'added'],
        [{ [WHATSAPP]: 'has', [BUSINESS]: 'has' }, [], 'added'],
        [{ [WHATSAPP]: 'disabled', [BUSINESS]: 'lacks' }, [BUSINESS], 'added'],
        [{ [WHATSAPP]: 'silent' }, [WHATSAPP], 'added'],
        [{ [WHATSAPP]: 'disabled' }, [], 'notInstalled'],
    ])('with %j it asks %j', async (apps, asked, result) => {
        phone.apps = {};
        for (const [packageName, state] of Object.entries(apps)) {
            installApp(packageName, {
                packs: state === 'has' ? [pack.whatsappIdentifier] : [],
                enabled: state !== 'disabled',
                answers: state !== 'silent',
            });
        }
        expect((await add()).result).toBe(result);
        expect(phone.requests).toEqual(
            asked.map((packageName) => ({
                identifier: pack.whatsappIdentifier,
                name: 'Cats',
                packageName,
            })),
        );
    });

    test('cancelling in Business leaves the pack in WhatsApp', async () => {
        await add();
        installApp(BUSINESS);
        phone.dialog = 'cancel';
        expect((await add()).result).toBe('cancelled');
        expect(badge()).toBe('added');
        expect(phone.entries.size).toBe(1);
    });
} else {
    test('the pasteboard holds the stored files', async () => {
        await add();
        const base64Of = (name) => Buffer.from(files.contents.get(name)).toString('base64');
        expect(await pastedPack()).toMatchObject({
            identifier: pack.whatsappIdentifier,
            publisher: 'Ana',
            tray_image: base64Of(pack.trayIconUri),
            stickers: pack.stickerIds.map((id, at) => ({
                image_data: base64Of(pack.stickers[id].renderedUri),
                accessibility_text: TEXTS[at],
            })),
        });
    });

    test('a change makes the badge outdated until the pack is sent again', async () => {
        await add();
        await store.dispatch(renamePack({ packId: pack.id, name: 'Dogs' }));
        expect(badge()).toBe('outdated');

        await add();
        expect(badge()).toBe('sent');
        expect(await pastedPack()).toMatchObject({
            identifier: pack.whatsappIdentifier,
            name: 'Dogs',
        });
    });
}
