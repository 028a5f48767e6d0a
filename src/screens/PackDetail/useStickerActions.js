import { useDispatch, useStore } from 'react-redux';
import useFeedback from '../../components/feedback/useFeedback';
import useAddStickers from '../../components/useAddStickers';
import { shareGif } from '../../store/actions/sharing';
import {
    deleteSticker,
    duplicateSticker,
    moveStickers,
    settleDelete,
    undoDelete,
} from '../../store/actions/stickers';
import { selectPack } from '../../store/selectors';

/** What the preview sheet's buttons do to a sticker of this pack. */
export default function useStickerActions(packId, showPack) {
    const store = useStore();
    const dispatch = useDispatch();
    const { attempt, run, toast } = useFeedback();
    const { findRoom, sequelOf } = useAddStickers();

    return {
        share: (stickerId) =>
            run('Making GIF', (progress) => dispatch(shareGif(stickerId, progress))),

        async duplicate(stickerId) {
            const to = await findRoom(packId, 1);
            const done = to && (await attempt(() => dispatch(duplicateSticker({ stickerId, to }))));
            if (done) showPack(done.value);
        },

        /** Without `targetId`, to a new pack. */
        async move(stickerId, targetId) {
            const to = targetId ? await findRoom(targetId, 1) : sequelOf(packId);
            const move = () => dispatch(moveStickers({ stickerIds: [stickerId], to }));
            const done = to && (await attempt(move));
            if (done) toast(`Moved to “${selectPack(store.getState(), done.value).name}”`);
        },

        async remove(stickerId) {
            const done = await attempt(() => dispatch(deleteSticker(stickerId)));
            if (!done) return;
            const to = (await toast('Sticker deleted', 'Undo')) && (await findRoom(packId, 1));
            if (to) await attempt(() => dispatch(undoDelete(done.value, to)));
            await dispatch(settleDelete(done.value));
        },
    };
}
