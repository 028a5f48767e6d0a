import { GROUP_SIZE, groupPhotoPng } from '../../../testing/groupPhoto';
import files from '../files';

/** Whatever was picked, stores the drawn group photo. */
const photoStore = {
    keep: jest.fn(async () => ({
        sourceUri: await files.write('png', await groupPhotoPng()),
        ...GROUP_SIZE,
    })),
};

export default photoStore;
