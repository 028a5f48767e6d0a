import files from '../../api/files';
import sharing from '../../api/sharing';
import whatsAppPublisher from '../../api/whatsAppPublisher';
import { safeFileName } from '../../pack/file/fileName';
import { PACK_LIMITS, packReadiness } from '../../pack/rules';
import { snapshotOf } from '../../pack/whatsApp/snapshot';
import { snapshotProblem } from '../../pack/whatsApp/validator';
import { writeWastickers } from '../../pack/whatsApp/wastickers';
import { AppError } from '../../utilities/errors';
import { countOf } from '../../utilities/text';
import { selectLibraryStatus, selectPack, selectPackStickers } from '../selectors';
import { commit, inTurn, tidyFiles } from './library';
import { packsByIdentifier, serveSnapshot } from './whatsappServing';

// Should WhatsApp be slow to list a pack it has just taken, withdrawing the pack would break it.
const SETTLING_MS = 60_000;
// By identifier: the packs that WhatsApp's dialog is open on, and when each was last accepted.
const inDialog = new Set();
const acceptedAt = new Map();

/** The pack as WhatsApp would see it, or an AppError saying why WhatsApp would refuse it. */
async function validSnapshot(state, packId) {
    const pack = selectPack(state, packId);
    if (!pack) throw new AppError('invalidPack', 'This pack no longer exists');
    const stickers = selectPackStickers(state, packId);
    const { missing, mixed } = packReadiness(stickers);
    if (missing > 0) {
        const detail = `WhatsApp needs at least ${PACK_LIMITS.minStickers} in a pack.`;
        throw new AppError('tooFew', `Add ${countOf(missing, 'more sticker')}`, detail);
    }
    if (mixed) throw new AppError('mixedPack', 'This pack mixes animated and still stickers.');

    const snapshot = snapshotOf(pack, stickers);
    const problem = await snapshotProblem(snapshot, files.read);
    if (problem) throw new AppError('invalidPack', 'WhatsApp would refuse this pack', problem);
    return snapshot;
}

async function servedEntry(identifier) {
    const entries = await whatsAppPublisher.served();
    return entries.find((entry) => entry.snapshot.identifier === identifier);
}

async function offer(snapshot) {
    try {
        await serveSnapshot(snapshot, await servedEntry(snapshot.identifier));
    } catch (error) {
        const detail = `Free some storage and try again. (${error.message})`;
        throw new AppError('notServed', "Couldn't get the pack ready for WhatsApp", detail);
    }
}

/** Records the version that WhatsApp has been given, or null once it no longer has the pack. */
const markSent = (packId, version) =>
    commit((library) => {
        const pack = library.packs[packId];
        if (!pack) return;
        pack.sentVersion = version;
        if (version !== null) pack.lastPublishedAt = new Date().toISOString();
    });

const isSettled = (identifier) =>
    !inDialog.has(identifier) && Date.now() - (acceptedAt.get(identifier) ?? 0) > SETTLING_MS;

// The badge goes first: only a served pack is ever asked about again.
const reconcile = (identifier) => async (dispatch, getState) => {
    const listed = await whatsAppPublisher.isListed(identifier);
    if (listed === null || inDialog.has(identifier)) return;
    const pack = packsByIdentifier(getState()).get(identifier);
    if (pack && listed !== (pack.sentVersion != null)) {
        await dispatch(markSent(pack.id, listed ? pack.publishedVersion : null));
    }
    if (listed) return;
    await dispatch(inTurn(() => isSettled(identifier) && whatsAppPublisher.withdraw(identifier)));
};

// The user is back in our app, so WhatsApp is no longer halfway through an earlier version.
const releaseRetired = () =>
    inTurn(async () => {
        for (const { snapshot, retired } of await whatsAppPublisher.served()) {
            if (retired.length > 0) await serveSnapshot(snapshot);
        }
    });

/**
 * Asks WhatsApp which packs it still has, corrects the badges, and stops serving the rest.
 * It never rejects: whatever fails stays as it was until the next time.
 */
export const refreshWhatsApp = () => async (dispatch, getState) => {
    if (!whatsAppPublisher.keepsReading || selectLibraryStatus(getState()) !== 'ready') return;
    try {
        for (const { snapshot } of await whatsAppPublisher.served()) {
            await dispatch(reconcile(snapshot.identifier));
        }
        await dispatch(releaseRetired());
    } catch {
        return;
    }
    await dispatch(tidyFiles());
};

export const addToWhatsApp = (packId) => async (dispatch, getState) => {
    const identifier = selectPack(getState(), packId)?.whatsappIdentifier;
    let outcome;
    inDialog.add(identifier);
    try {
        const snapshot = await dispatch(
            inTurn(async () => {
                const valid = await validSnapshot(getState(), packId);
                if (whatsAppPublisher.keepsReading) await offer(valid);
                return valid;
            }),
        );
        outcome = await whatsAppPublisher.add(snapshot);
        if (outcome.result === 'added' || outcome.result === 'sent') {
            acceptedAt.set(identifier, Date.now());
            // WhatsApp has the pack even if the badge cannot be stored.
            await dispatch(markSent(packId, snapshot.version)).catch(() => {});
            return outcome;
        }
    } finally {
        inDialog.delete(identifier);
    }
    await dispatch(refreshWhatsApp());
    return outcome;
};

export const downloadStickers = (packId) => async (dispatch, getState) => {
    const download = await dispatch(
        inTurn(async () => {
            const snapshot = await validSnapshot(getState(), packId);
            return {
                bytes: await writeWastickers(snapshot, files.read),
                fileName: safeFileName(snapshot.name, 'wastickers'),
                // As a zip, a browser would add ".zip" to the name.
                mimeType: 'application/octet-stream',
            };
        }),
    );
    await sharing.share(download);
};

/** 'outdated' means that WhatsApp has an earlier version and will not catch up by itself. */
export function selectWhatsAppBadge(state, packId) {
    const pack = selectPack(state, packId);
    if (pack?.sentVersion == null) return null;
    if (!whatsAppPublisher.keepsReading) {
        return pack.sentVersion === pack.publishedVersion ? 'sent' : 'outdated';
    }
    const { missing, mixed } = packReadiness(selectPackStickers(state, packId));
    return missing > 0 || mixed ? 'outdated' : 'added';
}
