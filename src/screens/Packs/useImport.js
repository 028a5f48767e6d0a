import { useDispatch } from 'react-redux';
import useFeedback from '../../components/feedback/useFeedback';
import { importPack, pickPackFile } from '../../store/actions/sharing';
import { countOf } from '../../utilities/text';

/** Pick, preview, add. Resolves to the new pack's id, or null. */
export default function useImport() {
    const dispatch = useDispatch();
    const { ask, run } = useFeedback();

    return async () => {
        const read = await run('Opening pack file', (progress) => dispatch(pickPackFile(progress)));
        const picked = read?.value;
        if (!picked) return null;

        const agreed = await ask({
            title: picked.name,
            message: countOf(picked.count, 'sticker'),
            choices: [{ id: 'import', label: 'Import' }, { label: 'Cancel' }],
        });
        const added =
            agreed &&
            (await run('Importing', (progress) => dispatch(importPack(picked, progress))));
        return added?.value ?? null;
    };
}
