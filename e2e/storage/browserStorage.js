import { newPhotoLayer } from '../../src/photo/layer';
import { longestLasso } from '../../testing/lasso';

const TABLES = { rows: 'sticker-library', files: 'sticker-files' };

/** Gives the page `inTable(name, work)`, which resolves once `work`'s requests have committed. */
const reachStorage = (page) =>
    page.evaluate((databases) => {
        window.inTable = (name, work) =>
            new Promise((resolve, reject) => {
                const opening = indexedDB.open(databases[name]);
                opening.onsuccess = () => {
                    const transaction = opening.result.transaction(name, 'readwrite');
                    const request = work(transaction.objectStore(name));
                    transaction.oncomplete = () => resolve(request?.result);
                    transaction.onabort = () => reject(transaction.error);
                    opening.result.close();
                };
            });
    }, TABLES);

export async function storedFileNames(page) {
    await reachStorage(page);
    return page.evaluate(() => window.inTable('files', (table) => table.getAllKeys()));
}

/** The text of every row, the index first. */
export async function storedRows(page) {
    await reachStorage(page);
    const texts = await page.evaluate(() => window.inTable('rows', (table) => table.getAll()));
    return texts.sort((a, b) => b.startsWith('{"version"') - a.startsWith('{"version"'));
}

export async function putIndex(page, text) {
    await reachStorage(page);
    await page.evaluate(
        (index) => window.inTable('rows', (rows) => rows.put(index, 'library')),
        text,
    );
}

/** Adds files until the browser refuses one, and resolves to how many it took. */
export async function fillStorage(page) {
    await reachStorage(page);
    return page.evaluate(async () => {
        for (let count = 0; ; count++) {
            const blob = new Blob([new Uint8Array(8192)]);
            try {
                await window.inTable('files', (files) => files.put(blob, `ballast-${count}`));
            } catch {
                return count;
            }
        }
    });
}

async function writeCopies({ packCount, lassoed, room }) {
    const { inTable } = window;
    const index = JSON.parse(await inTable('rows', (rows) => rows.get('library')));
    const model = JSON.parse(await inTable('rows', (rows) => rows.get(index.rows[0])));
    const [sticker] = Object.values(model.stickers);
    const preview = await inTable('files', (files) => files.get(sticker.previewUri));
    const newFiles = new Map();

    function copyOfSticker(packId, number, isShown) {
        const id = `${packId}s${number}`;
        const photo = lassoed && { ...lassoed, sourceUri: sticker.previewUri };
        const copy = { ...sticker, id, packId, photo };
        if (isShown) return copy;
        // Each has files of its own, but only a tray is read, so the others can be empty.
        for (const field of ['renderedUri', 'previewUri', 'iconUri']) {
            copy[field] = `${id}-${field}`;
            newFiles.set(copy[field], number === 0 && field === 'previewUri' ? preview : '');
        }
        return copy;
    }

    const packs = Array.from({ length: packCount }, (_, at) => {
        const id = `p${at + 1}`;
        const isNewest = at === packCount - 1;
        const stickers = Array.from({ length: isNewest ? 30 - room : 30 }, (__, number) =>
            copyOfSticker(id, number, isNewest),
        );
        return {
            ...model,
            id,
            name: `Pack ${at + 1}`,
            whatsappIdentifier: id,
            trayIconUri: stickers[0].iconUri,
            stickerIds: stickers.map((each) => each.id),
            stickers: Object.fromEntries(stickers.map((each) => [each.id, each])),
        };
    });
    const keys = packs.map((pack) => `packs/${pack.id}/0`);
    await inTable('files', (files) => newFiles.forEach((blob, name) => files.put(blob, name)));
    await inTable('rows', (rows) => {
        rows.clear();
        packs.forEach((pack, at) => rows.put(JSON.stringify(pack), keys[at]));
        rows.put(JSON.stringify({ ...index, rows: keys }), 'library');
    });
}

/**
 * Turns a library of one sticker into "Pack 1" to "Pack N", all full but for `room` in the last.
 * With `lassos`, every sticker gets a photo with the longest lasso there can be.
 */
export async function multiplyLibrary(page, { packCount, lassos, room }) {
    const photo = newPhotoLayer({ sourceUri: null, width: 512, height: 512 });
    const lassoed = lassos ? { ...photo, lassoPath: longestLasso(512) } : null;
    await reachStorage(page);
    await page.evaluate(writeCopies, { packCount, lassoed, room });
}
