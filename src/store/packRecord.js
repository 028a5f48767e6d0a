import isEqual from 'lodash/isEqual';
import { authorProblem, nameProblem, uniqueName } from '../pack/names';
import { PACK_LIMITS, packReadiness } from '../pack/rules';
import { AppError } from '../utilities/errors';
import { newId } from '../utilities/newId';

// Functions that change a pack or library are given Immer drafts, inside a commit.

export const now = () => new Date().toISOString();

export const stickersOf = (pack) => pack.stickerIds.map((id) => pack.stickers[id]);

export const packNames = (library) => Object.values(library.packs).map((pack) => pack.name);

export const packHolding = (library, stickerId) =>
    Object.values(library.packs).find((pack) => pack.stickers[stickerId]);

export const traySticker = (pack) => pack.stickers[pack.trayStickerId ?? pack.stickerIds[0]];

export function requirePack(library, packId) {
    const pack = library.packs[packId];
    if (!pack) throw new AppError('packGone', 'This pack has been deleted');
    return pack;
}

export const stickerGone = () => new AppError('stickerGone', 'This sticker has been deleted');

export function requireSticker(library, stickerId) {
    const sticker = packHolding(library, stickerId)?.stickers[stickerId];
    if (!sticker) throw stickerGone();
    return sticker;
}

export function checkedNames({ name, author = '' }) {
    const problem = nameProblem(name) ?? authorProblem(author);
    if (problem) throw new AppError('badName', problem);
    return { name: name.trim(), author: author.trim() };
}

export function addPack(library, names) {
    const id = newId();
    const createdAt = now();
    library.packs[id] = {
        id,
        ...checkedNames(names),
        trayStickerId: null,
        trayImageUri: null,
        trayIconUri: null,
        stickerIds: [],
        stickers: {},
        lastSavedId: null,
        animated: false,
        whatsappIdentifier: newId(),
        publishedVersion: 1,
        sentVersion: null,
        lastPublishedAt: null,
        createdAt,
        updatedAt: createdAt,
    };
    return library.packs[id];
}

/** Throws unless `to`, which is `{packId}` or `{newPack}`, can take `count` more stickers. */
export function requireRoom(library, to, count) {
    if (to.newPack) checkedNames(to.newPack);
    const held = to.newPack ? 0 : requirePack(library, to.packId).stickerIds.length;
    const { maxStickers } = PACK_LIMITS;
    if (held + count > maxStickers) {
        throw new AppError('packFull', `A pack holds up to ${maxStickers} stickers`);
    }
}

/** The pack that `to` stands for, with room for `count` more stickers. */
export function destination(library, to, count) {
    requireRoom(library, to, count);
    if (!to.newPack) return library.packs[to.packId];
    const name = uniqueName(to.newPack.name.trim(), packNames(library));
    return addPack(library, { ...to.newPack, name });
}

export function insertSticker(pack, sticker, index = pack.stickerIds.length) {
    pack.stickers[sticker.id] = { ...sticker, packId: pack.id };
    pack.stickerIds.splice(index, 0, sticker.id);
}

export function removeSticker(pack, stickerId) {
    delete pack.stickers[stickerId];
    pack.stickerIds = pack.stickerIds.filter((id) => id !== stickerId);
    if (pack.trayStickerId === stickerId) pack.trayStickerId = null;
}

// A file is never rewritten, so the same name means the same picture.
const seenByWhatsApp = (pack) => [
    pack.name,
    pack.author,
    pack.trayIconUri,
    stickersOf(pack).map(({ renderedUri, emojis, text }) => [renderedUri, emojis, text]),
];

/** `pack` with the fields that follow from its others, given what it was `before` the change. */
export function withDerivedFields(pack, before) {
    const derived = {
        ...pack,
        animated: packReadiness(stickersOf(pack)).animated,
        trayIconUri: pack.trayImageUri ?? traySticker(pack)?.iconUri ?? null,
    };
    if (!before || isEqual(seenByWhatsApp(derived), seenByWhatsApp(before))) return derived;
    return { ...derived, publishedVersion: before.publishedVersion + 1, updatedAt: now() };
}
