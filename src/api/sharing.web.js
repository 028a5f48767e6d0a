// The browser reads the link some time after the click, and says nothing when it has.
const LINK_LIFE_MS = 60000;

const sharing = {
    share: async ({ bytes, fileName, mimeType }) => {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
        link.download = fileName;
        link.click();
        setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
    },
};

export default sharing;
