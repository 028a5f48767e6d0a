import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import useFeedback from '../../components/feedback/useFeedback';
import useAddStickers from '../../components/useAddStickers';
import usePickPhoto from '../../components/usePickPhoto';
import { openDraft } from '../../store/actions/draft';
import {
    createPack,
    deletePack,
    reorderStickers,
    setTrayPhoto,
    setTraySticker,
} from '../../store/actions/packs';
import { exportPack } from '../../store/actions/sharing';
import { countOf } from '../../utilities/text';

/** What Pack detail's buttons do to the pack as a whole. */
export default function usePackActions(pack) {
    const packId = pack.id;
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const { ask, attempt, run } = useFeedback();
    const { findRoom } = useAddStickers();
    const { choose } = usePickPhoto();

    const show = (id) => navigation.setParams({ packId: id });

    async function openEditor(draft, params) {
        if (await attempt(() => dispatch(openDraft(draft)))) navigation.navigate('Editor', params);
    }

    return {
        show,
        edit: (stickerId) => openEditor({ packId, stickerId }),

        async add({ many }) {
            const to = await findRoom(packId, 1);
            if (!to) return;
            const target = await attempt(() => to.packId ?? dispatch(createPack(to.newPack)));
            if (!target) return;
            show(target.value);
            await openEditor({ packId: target.value }, { many });
        },

        reorder: (stickerIds) => attempt(() => dispatch(reorderStickers({ packId, stickerIds }))),

        trayFromSticker: (stickerId) =>
            attempt(() => dispatch(setTraySticker({ packId, stickerId }))),

        async trayFromPhoto() {
            const photo = await choose();
            if (!photo) return;
            await attempt(() => dispatch(setTrayPhoto({ packId, sourceUri: photo.sourceUri })));
        },

        export: () => run('Exporting', (progress) => dispatch(exportPack(packId, progress))),

        async remove() {
            const agreed = await ask({
                title: `Delete “${pack.name}”?`,
                message: `This removes the pack and its ${countOf(pack.stickerIds.length, 'sticker')} from this app only. If you added it to WhatsApp, WhatsApp keeps its copy.`,
                choices: [{ id: 'delete', label: 'Delete' }, { label: 'Cancel' }],
            });
            if (agreed) await attempt(() => dispatch(deletePack(packId)));
        },
    };
}
