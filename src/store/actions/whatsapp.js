import noop from 'lodash/noop';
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
import { selectPack, selectPackStickers } from '../selectors';
import { inTurn } from './library';
import { handOffsOf, markSent, refreshWhatsApp } from './whatsappListing';
import { serveSnapshot } from './whatsappServing';

export { refreshWhatsApp };

const wasTaken = ({ result }) => result === 'added' || result === 'sent';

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

async function offer(snapshot) {
    try {
        const entries = await whatsAppPublisher.served();
        const previous = entries.find((entry) => entry.snapshot.identifier === snapshot.identifier);
        await serveSnapshot(snapshot, previous);
    } catch {
        const detail = 'Free some storage on this phone and try again.';
        throw new AppError('notServed', "Couldn't get the pack ready for WhatsApp", detail);
    }
}

const handOver = (packId) => async (dispatch, getState) => {
    const snapshot = await dispatch(
        inTurn(async () => {
            const valid = await validSnapshot(getState(), packId);
            if (whatsAppPublisher.keepsReading) await offer(valid);
            return valid;
        }),
    );
    const outcome = await whatsAppPublisher.add(snapshot).catch(() => {
        throw new AppError('handOffFailed', "Couldn't open WhatsApp", 'Please try again.');
    });
    if (wasTaken(outcome)) {
        handOffsOf(getState).acceptedAt.set(snapshot.identifier, Date.now());
        // WhatsApp has the pack even if the badge cannot be stored.
        await dispatch(markSent(packId, snapshot.version)).catch(noop);
    }
    return outcome;
};

export const addToWhatsApp = (packId) => async (dispatch, getState) => {
    const { inDialog } = handOffsOf(getState);
    const identifier = selectPack(getState(), packId)?.whatsappIdentifier;
    inDialog.add(identifier);
    const outcome = await dispatch(handOver(packId)).finally(() => inDialog.delete(identifier));
    // Stops serving a pack that was offered and not taken.
    if (!wasTaken(outcome)) await dispatch(refreshWhatsApp());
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
