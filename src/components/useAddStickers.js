import { useDispatch, useStore } from 'react-redux';
import { uniqueName } from '../pack/names';
import { PACK_LIMITS } from '../pack/rules';
import { homeOf } from '../store/actions/draft';
import { selectPack, selectPacks } from '../store/selectors';
import { countOf } from '../utilities/text';
import useFeedback from './feedback/useFeedback';

/** Every route into a pack goes through here, so that each offers a new pack when it is full. */
export default function useAddStickers() {
    const store = useStore();
    const dispatch = useDispatch();
    const { ask, run } = useFeedback();

    /** A new pack named after this one. */
    function sequelOf(packId) {
        const { name, author } = selectPack(store.getState(), packId);
        const taken = selectPacks(store.getState()).map((pack) => pack.name);
        return { newPack: { name: uniqueName(name, taken), author } };
    }

    /** Where `count` more stickers can go: the pack, a new one if the user agrees, or null. */
    async function findRoom(packId, count) {
        const pack = selectPack(store.getState(), packId);
        if (!pack) return homeOf(store.getState(), { packId });
        const { name, stickerIds } = pack;
        const room = PACK_LIMITS.maxStickers - stickerIds.length;
        if (count <= room) return { packId };

        const left = room > 0 ? `has room for only ${countOf(room, 'more sticker')}` : 'is full';
        const answer = await ask({
            title: room > 0 ? 'Not enough room' : 'This pack is full',
            message: `A pack holds up to ${PACK_LIMITS.maxStickers} stickers, and “${name}” ${left}. Carry on in a new pack?`,
            choices: [{ id: 'new', label: 'Create a new pack' }, { label: 'Cancel' }],
        });
        return answer && sequelOf(packId);
    }

    /** Runs the thunk `action(to, progress)`. Resolves to the receiving pack's id, or null. */
    async function add({ title, packId, count, action }) {
        const to = await findRoom(packId, count);
        const done = to && (await run(title, (progress) => dispatch(action(to, progress))));
        return done?.value ?? null;
    }

    return { add, findRoom, sequelOf };
}
