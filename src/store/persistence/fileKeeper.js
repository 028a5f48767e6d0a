import memoize from 'lodash/memoize';
import files from '../../api/files';

function collectNames(value, names) {
    for (const [key, field] of Object.entries(value)) {
        if (typeof field === 'string' && key.endsWith('Uri')) names.add(field);
        else if (field && typeof field === 'object' && !Array.isArray(field)) {
            collectNames(field, names);
        }
    }
    return names;
}

/** The files that a pack, sticker or draft needs: every `*Uri` field in it. */
export const filesOf = memoize((record) => collectNames(record, new Set()));
filesOf.cache = new WeakMap();

/**
 * Decides when a file may go. Files are shared, by duplicates and by stickers of one photo, so
 * nothing removes one directly: it is released, and removed once nothing needs it.
 */
export function createFileKeeper() {
    const released = new Set();
    const undoable = new Set();
    let runningJobs = 0;

    return {
        /** Deleted stickers that Undo can still bring back. */
        undoable,

        release(names) {
            for (const name of names) released.add(name);
        },

        /** No file is removed while `work` runs, since it may be about to read or refer to it. */
        async pausedFor(work) {
            runningJobs += 1;
            try {
                return await work();
            } finally {
                runningJobs -= 1;
            }
        },

        /** Removes released files, but for those that `records` need and those `served`. */
        async removeUnneeded(records, served) {
            if (runningJobs > 0 || released.size === 0) return;
            // A record that lets go of a file releases it again.
            for (const record of records) filesOf(record).forEach((name) => released.delete(name));

            const spared = new Set(served);
            for (const sticker of undoable) filesOf(sticker).forEach((name) => spared.add(name));
            const unneeded = [...released].filter((name) => !spared.has(name));
            await Promise.allSettled(
                unneeded.map(async (name) => {
                    await files.remove(name);
                    released.delete(name);
                }),
            );
        },
    };
}
