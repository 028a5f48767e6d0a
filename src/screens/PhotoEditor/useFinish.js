import { useNavigation } from '@react-navigation/native';
import { useDispatch, useStore } from 'react-redux';
import useFeedback from '../../components/feedback/useFeedback';
import useAddStickers from '../../components/useAddStickers';
import useLeaveGuard from '../../components/useLeaveGuard';
import { faceChanges } from '../../photo/faceCrop';
import { editDraft } from '../../store/actions/draft';
import { addStickers } from '../../store/actions/stickers';
import { selectDraft } from '../../store/selectors';
import { createPacer } from '../../utilities/pacer';
import { countOf } from '../../utilities/text';
import { NO_SUBJECT } from './useCutOut';

// Cutting out the faces is this much of the work, and rendering the stickers the rest.
const CUTTING_SHARE = 0.5;

/** The ways out of the Photo editor. Going back asks first if anything has `changed`. */
export default function useFinish(photo, layer, changed) {
    const navigation = useNavigation();
    const store = useStore();
    const dispatch = useDispatch();
    const { run, tell } = useFeedback();
    const { add } = useAddStickers();
    const leave = useLeaveGuard(changed);

    async function done() {
        // A fresh file would make an untouched sticker count as edited.
        if (!changed && layer.processedUri) {
            leave();
            return;
        }
        const stored = await run('Saving photo', () => photo.store(layer), { cancellable: false });
        if (!stored) return;
        dispatch(editDraft({ photo: stored.value }));
        leave();
    }

    async function layersFor(faces, { onProgress, signal }) {
        const pace = createPacer(signal);
        const layers = [];
        photo.forgetFailures();
        for (const index of faces.keys()) {
            await pace();
            const cropped = {
                ...layer,
                ...faceChanges(layer, photo.size, faces, index),
                lassoPath: null,
            };
            await photo.findMask(cropped);
            layers.push(await photo.store(cropped));
            onProgress((CUTTING_SHARE * layers.length) / faces.length);
        }
        return layers;
    }

    /** One sticker per face, each with the draft's caption and animation. They replace the draft. */
    async function everyFace(faces) {
        const { packId, design } = selectDraft(store.getState());
        let uncut = [];
        const action = (to, progress) => async () => {
            const layers = await layersFor(faces, progress);
            uncut = layers.flatMap(({ backgroundRemoved }, index) =>
                layer.backgroundRemoved && !backgroundRemoved ? index + 1 : [],
            );
            const designs = layers.map((faceLayer) => ({ ...design, photo: faceLayer }));
            const onProgress = (share) =>
                progress.onProgress(CUTTING_SHARE + (1 - CUTTING_SHARE) * share);
            return dispatch(addStickers({ to, designs }, { ...progress, onProgress }));
        };
        const title = `Making ${countOf(faces.length, 'sticker')}`;
        const receiver = await add({ title, packId, count: faces.length, action });
        if (!receiver) return;
        navigation.popTo('PackDetail', { packId: receiver });
        if (uncut.length > 0) {
            await tell(NO_SUBJECT, `The background stays behind face ${uncut.join(', ')}.`);
        }
    }

    return { done, everyFace };
}
