import { useNavigation } from '@react-navigation/native';
import useAddStickers from '../../components/useAddStickers';
import { saveDraft } from '../../store/actions/draft';
import { addStickers } from '../../store/actions/stickers';
import { countOf } from '../../utilities/text';

/** Saves the draft, or with `designs` all of those, and shows the pack that they went into. */
export default function useSave({ packId, stickerId }) {
    const navigation = useNavigation();
    const { add } = useAddStickers();

    return async (designs) => {
        const work = designs
            ? {
                  title: `Making ${countOf(designs.length, 'sticker')}`,
                  count: designs.length,
                  action: (to, progress) => addStickers({ to, designs }, progress),
              }
            : {
                  title: 'Saving',
                  count: stickerId ? 0 : 1,
                  action: (to, progress) => saveDraft({ to }, progress),
              };
        const savedIn = await add({ packId, ...work });
        if (savedIn) navigation.popTo('PackDetail', { packId: savedIn });
    };
}
