import random from 'lodash/random';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { PACK_LIMITS } from '../../pack/rules';
import { designsForPhrases, readPhrases } from '../../sticker/phrases';
import { setDraftPhrases } from '../../store/actions/draft';
import { selectPackStickers } from '../../store/selectors';

const newSeed = () => random(1e6);

/** Many at once: the phrases typed into the draft, and the designs that they make. */
export default function useBatch({ packId, phrases: typed, design }) {
    const dispatch = useDispatch();
    const held = useSelector((state) => selectPackStickers(state, packId).length);
    const [vary, setVary] = useState(false);
    const [seed, setSeed] = useState(newSeed);
    const room = PACK_LIMITS.maxStickers - held;

    // A list that only this pack lacks room for can still be saved, into a new pack.
    const { phrases, problem } = useMemo(
        () => readPhrases(typed, PACK_LIMITS.maxStickers),
        [typed],
    );
    const overflow = useMemo(() => readPhrases(typed, room).problem, [typed, room]);
    const [first] = phrases;
    const sample = useMemo(
        () => designsForPhrases([first ?? ''], design, { vary, seed })[0],
        [first, design, vary, seed],
    );

    return {
        typed,
        type: (text) => dispatch(setDraftPhrases(text)),
        phrases,
        problem,
        overflow,
        room,
        vary,
        setVary,
        shuffle: () => setSeed(newSeed()),
        sample,
        designs: () => designsForPhrases(phrases, design, { vary, seed }),
    };
}
