import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { newId } from '../utilities/newId';
import { phoneWriteFailure } from './storageSpace';

const KEEP_MS = 60 * 60 * 1000;

// A messenger may read its file long after the sheet has closed, so each share has a folder of
// its own, named for when it was made, which a later share clears away.
function newFolder() {
    const outbox = new Directory(Paths.cache, 'outbox');
    outbox.create({ idempotent: true });
    for (const folder of outbox.list()) {
        if (Date.now() - parseInt(folder.name, 10) > KEEP_MS) folder.delete();
    }
    const folder = new Directory(outbox, `${Date.now()}-${newId()}`);
    folder.create();
    return folder;
}

function stage(fileName, bytes) {
    let file;
    try {
        file = new File(newFolder(), fileName);
        file.write(bytes);
        // On a filling disk Android stops short without saying so.
        if (file.size !== bytes.length) throw new Error('No space left on device');
        return file;
    } catch (error) {
        const failure = phoneWriteFailure(error, bytes.length);
        if (file?.exists) file.delete();
        throw failure;
    }
}

const sharing = {
    /** Opens the system's share sheet, and resolves when it closes, used or not. */
    share: async ({ bytes, fileName, mimeType }) => {
        await shareAsync(stage(fileName, bytes).uri, { mimeType });
    },
};

export default sharing;
