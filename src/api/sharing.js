import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { newId } from '../utilities/newId';
import { writeWhole } from './storageSpace';

const KEEP_MS = 60 * 60 * 1000;

// A messenger may read its file long after the sheet has closed, so each share has a folder of
// its own, named for when it was made, which a later share clears away.
function freshFolder() {
    const outbox = new Directory(Paths.cache, 'outbox');
    for (const folder of outbox.exists ? outbox.list() : []) {
        if (Date.now() - parseInt(folder.name, 10) > KEEP_MS) folder.delete();
    }
    return new Directory(outbox, `${Date.now()}-${newId()}`);
}

const sharing = {
    /** Opens the system's share sheet, and resolves when it closes, used or not. */
    share: async ({ bytes, fileName, mimeType }) => {
        await shareAsync(writeWhole(freshFolder(), fileName, bytes).uri, { mimeType });
    },
};

export default sharing;
