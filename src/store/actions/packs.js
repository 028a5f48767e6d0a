import union from 'lodash/union';
import files from '../../api/files';
import renderer from '../../api/renderer';
import { addPack, checkedNames, requirePack, stickerGone } from '../packRecord';
import { commit, withFiles } from './library';

const changePack = (packId, change) =>
    commit((library) => {
        change(requirePack(library, packId));
    });

export const createPack = (names) =>
    commit((library) => {
        const pack = addPack(library, names);
        library.preferences.author = pack.author;
        return pack.id;
    });

export const renamePack = ({ packId, ...names }) =>
    commit((library) => {
        const pack = requirePack(library, packId);
        const { name, author } = checkedNames({ author: pack.author, ...names });
        if (author !== pack.author) library.preferences.author = author;
        Object.assign(pack, { name, author });
    });

export const deletePack = (packId) =>
    commit((library) => {
        delete library.packs[packId];
    });

/** Stickers that came or went during the drag are neither lost nor brought back. */
export const reorderStickers = ({ packId, stickerIds }) =>
    changePack(packId, (pack) => {
        const present = stickerIds.filter((id) => pack.stickers[id]);
        pack.stickerIds = union(present, pack.stickerIds);
    });

export const setTraySticker = ({ packId, stickerId }) =>
    changePack(packId, (pack) => {
        if (!pack.stickers[stickerId]) throw stickerGone();
        Object.assign(pack, { trayStickerId: stickerId, trayImageUri: null });
    });

/** Only the 96×96 icon is kept: the photo itself goes, unless a sticker uses it. */
export const setTrayPhoto =
    ({ packId, sourceUri }) =>
    (dispatch, getState, { keeper }) =>
        dispatch(
            withFiles(async (write) => {
                keeper.release([sourceUri]);
                const icon = await renderer.trayIcon(await files.read(sourceUri));
                const tray = { trayStickerId: null, trayImageUri: await write('png', icon) };
                await dispatch(changePack(packId, (pack) => Object.assign(pack, tray)));
            }),
        );
