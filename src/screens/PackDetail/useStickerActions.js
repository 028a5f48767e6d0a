import { useDispatch } from 'react-redux';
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

/** What the preview sheet's buttons do to a sticker of this pack. */
export default function useStickerActions(packId, showPack) {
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
            if (done && (await toast('Sticker moved', 'Show'))) showPack(done.value);
        },

        async remove(stickerId) {
            const done = await attempt(() => dispatch(deleteSticker(stickerId)));
            if (!done) return;
            if (await toast('Sticker deleted', 'Undo')) {
                await attempt(() => dispatch(undoDelete(done.value)));
            }
            await dispatch(settleDelete(done.value));
        },
    };
}
