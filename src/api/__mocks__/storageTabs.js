const claimed = new Set();
let lastTurn = Promise.resolve();

/** Browser tabs that never hear of each other's changes in time. */
const storageTabs = {
    shareStorage: true,

    exclusively(work) {
        const turn = lastTurn.then(work);
        lastTurn = turn.catch(() => {});
        return turn;
    },

    claim: async (slot) => !claimed.has(slot) && Boolean(claimed.add(slot)),

    isAlone: async () => claimed.size <= 1,

    announceChange() {},

    onChange() {},

    closeAll: () => claimed.clear(),
};

export default storageTabs;
