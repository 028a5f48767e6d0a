import drawing from '../../api/drawing';
import files from '../../api/files';
import graphics from '../../api/graphics';
import packPicker from '../../api/packPicker';
import sharing from '../../api/sharing';
import { safeFileName } from '../../pack/file/fileName';
import { invalidPack } from '../../pack/file/format';
import { readPackFile } from '../../pack/file/readPackFile';
import { writePackFile } from '../../pack/file/writePackFile';
import { renderGif } from '../../sticker/gif/renderGif';
import { designOf } from '../../sticker/record';
import { requirePack, requireSticker, stickersOf } from '../packRecord';
import { selectLibrary } from '../selectors';
import { withFiles } from './library';
import { addStickers } from './stickers';

// A picture can pass its checksums and still fail in the decoder, which only rendering shows.
const UNDECODABLE = ['photoUnreadable', 'unreadableImage'];

export const shareGif = (stickerId, progress) => async (dispatch, getState) => {
    const sticker = requireSticker(selectLibrary(getState()), stickerId);
    const studio = { Skia: await graphics.load(), prepare: (design) => drawing.prepare(design) };
    const bytes = await renderGif(studio, designOf(sticker), progress);
    const fileName = safeFileName(sticker.text, 'gif');
    await sharing.share({ bytes, fileName, mimeType: 'image/gif' });
};

export const exportPack = (packId, progress) => async (dispatch, getState) => {
    const pack = requirePack(selectLibrary(getState()), packId);
    const write = async () => {
        const platform = { Skia: await graphics.load(), readFile: (name) => files.read(name) };
        return writePackFile(platform, { pack, stickers: stickersOf(pack) }, progress);
    };
    const bytes = await dispatch(withFiles(write));
    const fileName = safeFileName(pack.name, 'zip');
    await sharing.share({ bytes, fileName, mimeType: 'application/zip' });
};

/** Resolves to the chosen pack, checked but not stored, or to null if none was chosen. */
export const pickPackFile = (progress) => async () => {
    const file = await packPicker.pick();
    if (!file) return null;
    const contents = await readPackFile(file, progress);
    return { name: contents.name, count: contents.stickers.length, contents };
};

/** Adds what `pickPackFile` gave as a new pack, whole or not at all, and resolves to its id. */
export const importPack = ({ contents: { name, author, tray, stickers } }, progress) =>
    async function add(dispatch) {
        async function store(write) {
            const designs = [];
            for (const { photo, ...sticker } of stickers) {
                const layer = photo && {
                    ...photo.layer,
                    sourceUri: await write('png', photo.png),
                    processedUri: null,
                    maskUri: null,
                };
                designs.push({ ...sticker, photo: layer });
            }
            const to = { newPack: { name, author } };
            return dispatch(addStickers({ to, designs, tray }, progress));
        }
        return dispatch(withFiles(store)).catch((error) => {
            if (!UNDECODABLE.includes(error.code)) throw error;
            throw invalidPack(`${error.detail ?? ''}\nA picture cannot be opened.`.trim());
        });
    };
