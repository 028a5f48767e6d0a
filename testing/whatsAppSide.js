import files from '../src/api/files';
import whatsAppModule from '../src/api/whatsAppModule';
import whatsAppPublisher from '../src/api/whatsAppPublisher';
import { pasteboardJson } from './whatsAppContract';

// WhatsApp's side of the simulated phone.

export const { phone } = whatsAppModule;

export function installApp(packageName, { packs = [], enabled = true, answers = true } = {}) {
    phone.apps[packageName] = { packs: new Set(packs), enabled, answers };
}

export async function servedSnapshot(pack) {
    const snapshots = (await whatsAppPublisher.served()).map((entry) => entry.snapshot);
    return snapshots.find(({ identifier }) => identifier === pack.whatsappIdentifier);
}

export async function pastedPack() {
    const { texts, uris } = phone.pasteboard;
    const images = await Promise.all(uris.map((uri) => files.read(uri.split('/').pop())));
    return pasteboardJson(texts, images);
}

/** Moves `Date.now` on, past the time that WhatsApp is given to list a pack it has accepted. */
export function waitAWhile() {
    const later = Date.now() + 120_000;
    jest.spyOn(Date, 'now').mockReturnValue(later);
}
