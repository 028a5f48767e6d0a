const SLOT = 'sticker-draft:';
const channel = new BroadcastChannel('sticker-library');

// Browsers offer locks only over HTTPS and on localhost. Elsewhere each tab still rereads the
// library before it writes, but cannot tell that it has company.
const locks = navigator.locks ?? {
    request: (name, options, work) => work({ name }),
    query: async () => ({ held: [] }),
};

const storageTabs = {
    shareStorage: true,

    exclusively: (work) => locks.request('sticker-library', {}, () => work()),

    claim: (slot) =>
        new Promise((resolve, reject) => {
            const holdForGood = (lock) => {
                resolve(lock !== null);
                return lock && new Promise(() => {});
            };
            locks.request(SLOT + slot, { ifAvailable: true }, holdForGood).catch(reject);
        }),

    async isAlone() {
        const { held } = await locks.query();
        return held.filter(({ name }) => name.startsWith(SLOT)).length <= 1;
    },

    announceChange: () => channel.postMessage(null),

    onChange: (listener) => channel.addEventListener('message', () => listener()),
};

export default storageTabs;
