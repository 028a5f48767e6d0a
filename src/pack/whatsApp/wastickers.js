import { zipFiles } from '../file/archive';

/** The flat zip that phone sticker apps open. They order the stickers by file name. */
export async function writeWastickers(snapshot, readFile) {
    const contents = {
        'title.txt': snapshot.name,
        'author.txt': snapshot.publisher,
        'tray.png': await readFile(snapshot.trayFile),
    };
    for (const [index, sticker] of snapshot.stickers.entries()) {
        contents[`${String(index + 1).padStart(2, '0')}.webp`] = await readFile(sticker.file);
    }
    return zipFiles(contents);
}
