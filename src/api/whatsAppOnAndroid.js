import { readEntry, writeEntry } from '../pack/whatsApp/androidIndex';
import whatsAppModule from './whatsAppModule';

const outcome = (result, reason = null) => ({ result, reason });

const whatsAppOnAndroid = {
    offersDownload: false,
    keepsReading: true,

    /** Asks whichever of WhatsApp and WhatsApp Business lacks the pack, which must be served. */
    add: async ({ identifier, name }) => {
        const apps = (await whatsAppModule.findApps(identifier)).filter((app) => app.enabled);
        if (apps.length === 0) return outcome('notInstalled');
        const lacking = apps.filter((app) => !app.listed);
        if (lacking.length === 0) return outcome('added');

        // With no package named, the user chooses between the two.
        const packageName = lacking.length === 1 ? lacking[0].packageName : null;
        const reply = await whatsAppModule.requestPack(identifier, name, packageName);
        if (!reply) return outcome('notInstalled');
        if (reply.accepted) return outcome('added');
        if (reply.validationError != null) return outcome('rejected', reply.validationError);
        return outcome('cancelled');
    },

    /** True if either app has the pack, null if one of them would not say, else false. */
    isListed: async (identifier) => {
        const apps = await whatsAppModule.findApps(identifier);
        if (apps.some((app) => app.listed)) return true;
        return apps.every((app) => app.listed === false) ? false : null;
    },

    served: async () => (await whatsAppModule.readEntries()).map(readEntry),

    serve: (entry) => whatsAppModule.writeEntry(entry.snapshot.identifier, writeEntry(entry)),

    withdraw: (identifier) => whatsAppModule.removeEntry(identifier),
};

export default whatsAppOnAndroid;
