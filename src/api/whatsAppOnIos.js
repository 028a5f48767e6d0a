import { iosPayload } from '../pack/whatsApp/iosPayload';
import files from './files';
import whatsAppModule from './whatsAppModule';

const whatsAppOnIos = {
    offersDownload: false,
    keepsReading: false,

    // WhatsApp never reports back, so 'sent' is all that can be known.
    add: async (snapshot) => {
        const payload = iosPayload(snapshot);
        const uris = await Promise.all(payload.files.map((name) => files.uri(name)));
        const opened =
            (await whatsAppModule.isInstalled()) &&
            (await whatsAppModule.sendPack(payload.texts, uris));
        return { result: opened ? 'sent' : 'notInstalled', reason: null };
    },
};

export default whatsAppOnIos;
