import {
    getPendingResultAsync,
    launchCameraAsync,
    launchImageLibraryAsync,
} from 'expo-image-picker';
import { AppError } from '../utilities/errors';

// At full quality the picker copies the file and reads only its header, whatever its size.
const OPTIONS = { mediaTypes: ['images'], quality: 1 };

const SOURCES = {
    library: {
        launch: launchImageLibraryAsync,
        message: "Couldn't open that file",
        detail: 'It is not a photo, or it is not on this device. Choose another.',
    },
    camera: {
        launch: launchCameraAsync,
        message: "Couldn't take a photo",
        detail: 'No camera is available. Choose a photo from the library instead.',
    },
};

const assetOf = (result) => result?.assets?.[0] ?? null;

const photoPicker = {
    /** Resolves to the photo picked from 'library' or 'camera', or null if the user backs out. */
    pick: async (kind) => {
        const { launch, message, detail } = SOURCES[kind];
        try {
            return assetOf(await launch(OPTIONS));
        } catch {
            throw new AppError('pickerFailed', message, detail);
        }
    },

    /** The photo picked while Android had closed the app, once; otherwise null. */
    recoverPending: async () => {
        try {
            return assetOf(await getPendingResultAsync());
        } catch {
            throw new AppError(
                'pickerFailed',
                "Couldn't open the photo",
                'Android closed the app while you were choosing it. Please choose it again.',
            );
        }
    },
};

export default photoPicker;
