import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import {
    needsShrinking,
    refuseOversize,
    storedExtension,
    unreadablePhoto,
} from '../photo/intake/limits';
import { rewriteInSrgb } from '../photo/intake/srgb';
import { PHOTO_LIMITS } from '../photo/layer';
import files from './files';
import graphics from './graphics';
import { phoneWriteFailure } from './storageSpace';

const LARGEST = { maxWidth: PHOTO_LIMITS.sourceSide, maxHeight: PHOTO_LIMITS.sourceSide };
const SAVE_FORMATS = { jpg: 'jpeg', png: 'png' };

/** Has the system, which reads HEIC as Skia cannot, write an upright copy of the stored size. */
async function writeUpright(asset, extension) {
    const held = [];
    const hold = (shared) => {
        held.push(shared);
        return shared;
    };
    try {
        // The manipulator decodes at full size: 200 MB for 50 megapixels. expo-image subsamples.
        const source = needsShrinking(asset)
            ? hold(await Image.loadAsync({ uri: asset.uri }, LARGEST))
            : asset.uri;
        const upright = hold(await hold(ImageManipulator.manipulate(source)).renderAsync());
        const { uri } = await upright.saveAsync({ format: SAVE_FORMATS[extension], compress: 1 });
        return new File(uri);
    } finally {
        held.forEach((shared) => shared.release());
    }
}

async function readUpright(asset, extension) {
    let copy;
    try {
        copy = await writeUpright(asset, extension);
        return await copy.bytes();
    } catch (error) {
        const failure = phoneWriteFailure(error, asset.fileSize ?? 0);
        if (failure.code === 'noSpace') throw failure;
        throw unreadablePhoto(
            "The file is damaged, or this phone can't read its format. Choose another photo.",
        );
    } finally {
        copy?.delete();
    }
}

/** The picker's copy still says where the photo was taken. */
function discardCopy({ uri }) {
    // For a file of unknown type, Android's picker makes no copy and names the user's own.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const copy = new File(uri);
    if (copy.exists) copy.delete();
}

const photoStore = {
    /** Stores a picked photo upright, in sRGB, without metadata and no larger than needed. */
    keep: async (asset) => {
        try {
            refuseOversize(asset);
            const extension = storedExtension(asset.mimeType);
            const upright = await readUpright(asset, extension);
            const { bytes, ...size } = rewriteInSrgb(await graphics.load(), upright, extension);
            return { sourceUri: await files.write(extension, bytes), ...size };
        } finally {
            discardCopy(asset);
        }
    },
};

export default photoStore;
