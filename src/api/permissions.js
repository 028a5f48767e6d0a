import {
    getMediaLibraryPermissionsAsync,
    requestCameraPermissionsAsync,
    requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

const REQUESTS = {
    library: requestMediaLibraryPermissionsAsync,
    camera: requestCameraPermissionsAsync,
};

// A browser's file chooser needs no permission, so there a request is always granted.
const permissions = {
    /** Asks for 'library' or 'camera' unless the system already has the user's answer. */
    request: async (kind) => ((await REQUESTS[kind]()).granted ? 'granted' : 'denied'),

    /** Whether the user has already said no to the library. It asks nothing. */
    isLibraryRefused: async () => (await getMediaLibraryPermissionsAsync()).status === 'denied',

    openSettings,
};

export default permissions;
