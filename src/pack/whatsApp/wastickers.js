import JSZip from 'jszip';

/** The flat zip that phone sticker apps open. They order the stickers by file name. */
export async function writeWastickers(snapshot, readFile) {
    const zip = new JSZip();
    zip.file('title.txt', snapshot.name);
    zip.file('author.txt', snapshot.publisher);
    zip.file('tray.png', await readFile(snapshot.trayFile));
    for (const [index, sticker] of snapshot.stickers.entries()) {
        zip.file(`${String(index + 1).padStart(2, '0')}.webp`, await readFile(sticker.file));
    }
    return zip.generateAsync({ type: 'uint8array' });
}
