// Keeps the badges and the served packs in step with what WhatsApp says it has.
import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import whatsAppPublisher from '../../api/whatsAppPublisher';
import { selectLibraryStatus } from '../selectors';
import { commit, inTurn, tidyFiles } from './library';
import { packsByIdentifier, serveSnapshot } from './whatsappServing';

// Should WhatsApp be slow to list a pack it has just taken, withdrawing the pack would break it.
const SETTLING_MS = 60_000;

/** For one run of the app, by identifier: the open dialogs, and when each pack was accepted. */
export const handOffsOf = memoize(() => ({ inDialog: new Set(), acceptedAt: new Map() }));
handOffsOf.cache = new WeakMap();

/** Records the version that WhatsApp has been given, or null once it no longer has the pack. */
export const markSent = (packId, version) =>
    commit((library) => {
        const pack = library.packs[packId];
        if (!pack) return;
        pack.sentVersion = version;
        if (version !== null) pack.lastPublishedAt = new Date().toISOString();
    });

const reconcile = (identifier) => async (dispatch, getState) => {
    const { inDialog, acceptedAt } = handOffsOf(getState);
    const listed = await whatsAppPublisher.isListed(identifier);
    if (listed === null || inDialog.has(identifier)) return;

    // The badge goes first: only a served pack is ever asked about again.
    const pack = packsByIdentifier(getState()).get(identifier);
    if (pack && listed !== (pack.sentVersion != null)) {
        await dispatch(markSent(pack.id, listed ? pack.publishedVersion : null));
    }
    if (listed) return;
    const isSettled = () =>
        !inDialog.has(identifier) && Date.now() - (acceptedAt.get(identifier) ?? 0) > SETTLING_MS;
    await dispatch(inTurn(() => isSettled() && whatsAppPublisher.withdraw(identifier)));
};

// The user is back in our app, so WhatsApp is no longer halfway through an earlier version.
const releaseRetired = () =>
    inTurn(async () => {
        for (const { snapshot, retired } of await whatsAppPublisher.served()) {
            if (retired.length > 0) await serveSnapshot(snapshot);
        }
    });

/** It never rejects: whatever fails stays as it was until the next time. */
export const refreshWhatsApp = () => async (dispatch, getState) => {
    if (!whatsAppPublisher.keepsReading || selectLibraryStatus(getState()) !== 'ready') return;
    for (const { snapshot } of await whatsAppPublisher.served().catch(() => [])) {
        await dispatch(reconcile(snapshot.identifier)).catch(noop);
    }
    await dispatch(releaseRetired()).catch(noop);
    await dispatch(tidyFiles());
};
