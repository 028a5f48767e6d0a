// A simulated phone, in place of modules/whatsapp-packs and the WhatsApp apps beside it.

const freshPhone = () => ({
    // Each installed app: the packs it lists, and whether it is enabled and answers the check.
    apps: { 'com.whatsapp': { packs: new Set(), enabled: true, answers: true } },
    // What happens in WhatsApp's dialog: 'add', 'cancel', or the text of a validation error.
    dialog: 'add',
    entries: new Map(),
    requests: [],
    pasteboard: null,
});

const whatsAppModule = {
    phone: freshPhone(),
    reset: () => Object.assign(phone, freshPhone()),

    readEntries: async () => [...phone.entries.values()],
    writeEntry: async (identifier, text) => void phone.entries.set(identifier, text),
    removeEntry: async (identifier) => void phone.entries.delete(identifier),
    findApps: async (identifier) =>
        Object.entries(phone.apps).map(([packageName, { packs, enabled, answers }]) => ({
            packageName,
            enabled,
            listed: enabled && answers ? packs.has(identifier) : null,
        })),
    requestPack: async (identifier, name, packageName) => {
        phone.requests.push({ identifier, name, packageName });
        const dialog = phone.entries.has(identifier) ? await phone.dialog : 'pack not found';
        if (dialog === 'add') phone.apps[packageName ?? 'com.whatsapp'].packs.add(identifier);
        const validationError = ['add', 'cancel'].includes(dialog) ? null : dialog;
        return { accepted: dialog === 'add', validationError };
    },

    isInstalled: async () => Object.keys(phone.apps).length > 0,
    sendPack: async (texts, uris) => {
        phone.pasteboard = { texts, uris };
        return true;
    },
};
const { phone } = whatsAppModule;

export default whatsAppModule;
