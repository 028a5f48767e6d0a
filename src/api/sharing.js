import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const sharing = {
    share: async ({ bytes, fileName, mimeType }) => {
        const outbox = new Directory(Paths.cache, 'outbox');
        outbox.create({ idempotent: true });
        const file = new File(outbox, fileName);
        file.write(bytes);
        await shareAsync(file.uri, { mimeType });
    },
};

export default sharing;
