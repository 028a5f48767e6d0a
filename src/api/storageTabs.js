/** Agreement between running copies of the app that share storage. A phone runs only one. */
const storageTabs = {
    shareStorage: false,

    /** Runs `work` while no other tab reads or writes the library. */
    exclusively: (work) => work(),

    /** Takes a draft's slot until this tab closes. False if another tab holds it. */
    claim: async () => true,

    isAlone: async () => true,

    announceChange() {},

    onChange() {},
};

export default storageTabs;
