import { useActionSheet } from '@expo/react-native-action-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import permissions from '../api/permissions';
import photoPicker from '../api/photoPicker';
import photoStore from '../api/photoStore';
import useFeedback from './feedback/useFeedback';

const SOURCES = [
    { kind: 'library', label: 'Library', needed: 'your photos' },
    { kind: 'camera', label: 'Camera', needed: 'the camera' },
];

export function denialOf(kind) {
    const { needed } = SOURCES.find((source) => source.kind === kind);
    return `To make a sticker from a photo, allow access to ${needed} in Settings. Photos stay on this device, and text stickers work without it.`;
}

/** Each function resolves to `{ sourceUri, width, height, justTaken }`, or to null if nothing came of it. */
export default function usePickPhoto() {
    const { showActionSheetWithOptions } = useActionSheet();
    const { bottom } = useSafeAreaInsets();
    const { ask, attempt, run } = useFeedback();

    async function explainDenial(kind) {
        const answer = await ask({
            title: 'Photo access is off',
            message: denialOf(kind),
            choices: [{ id: 'settings', label: 'Open Settings' }, { label: 'Not now' }],
        });
        if (answer) await permissions.openSettings();
    }

    async function keep(asset, justTaken) {
        if (!asset) return null;
        const kept = await run('Opening photo', () => photoStore.keep(asset), {
            cancellable: false,
        });
        return kept && { ...kept.value, justTaken };
    }

    async function pickFrom(kind) {
        const picked = await attempt(async () => {
            if ((await permissions.request(kind)) === 'granted') return photoPicker.pick(kind);
            return explainDenial(kind);
        });
        return keep(picked?.value, kind === 'camera');
    }

    async function choose() {
        const index = await new Promise((resolve) =>
            showActionSheetWithOptions(
                {
                    options: [...SOURCES.map(({ label }) => label), 'Cancel'],
                    cancelButtonIndex: SOURCES.length,
                    // Android's sheet would put Cancel under the navigation bar.
                    containerStyle: { paddingBottom: bottom },
                },
                resolve,
            ),
        );
        return SOURCES[index] ? pickFrom(SOURCES[index].kind) : null;
    }

    /** The photo that was being picked when Android killed the app. */
    const recover = async () => keep((await attempt(photoPicker.recoverPending))?.value, true);

    return { choose, pickFrom, recover };
}
