// On Android, WhatsApp goes on reading an added pack from our provider. It is served the pack's
// last valid state, which outlives both the pack and edits that WhatsApp would refuse.
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import files from '../../api/files';
import whatsAppPublisher from '../../api/whatsAppPublisher';
import { filesOfSnapshot, snapshotOf } from '../../pack/whatsApp/snapshot';
import { snapshotProblem } from '../../pack/whatsApp/validator';
import { selectPacks, selectPackStickers } from '../selectors';

const filesOfEntry = (entry) => [...filesOfSnapshot(entry.snapshot), ...entry.retired];

/** Serves a valid snapshot in place of `previous`, whose files stay readable for now. */
export async function serveSnapshot(snapshot, previous) {
    const before = previous ? filesOfEntry(previous) : [];
    const entry = { snapshot, retired: uniq(difference(before, filesOfSnapshot(snapshot))) };
    await whatsAppPublisher.serve(entry);
    return entry;
}

async function caughtUp(entry, pack, state) {
    if (!pack || pack.publishedVersion === entry.snapshot.version) return entry;
    const snapshot = snapshotOf(pack, selectPackStickers(state, pack.id));
    if (await snapshotProblem(snapshot, files.read, entry.snapshot)) return entry;
    // A failed write leaves the old entry whole, and the next commit or refresh tries again.
    return serveSnapshot(snapshot, entry).catch(() => entry);
}

export const packsByIdentifier = (state) =>
    new Map(selectPacks(state).map((pack) => [pack.whatsappIdentifier, pack]));

/**
 * Brings every served pack up to date, and gives the names of the files that WhatsApp may still
 * read. The store runs it after each commit, before it removes any file.
 */
export const serveToWhatsApp = () => async (dispatch, getState) => {
    if (!whatsAppPublisher.keepsReading) return [];
    const entries = await whatsAppPublisher.served();
    const state = getState();
    const packs = packsByIdentifier(state);
    const kept = [];
    for (const entry of entries) {
        const current = await caughtUp(entry, packs.get(entry.snapshot.identifier), state);
        kept.push(...filesOfEntry(current));
    }
    return kept;
};
