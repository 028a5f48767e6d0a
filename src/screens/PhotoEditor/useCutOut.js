import { useEffect, useEffectEvent, useReducer } from 'react';
import useFeedback from '../../components/feedback/useFeedback';
import { AppError } from '../../utilities/errors';

export const NO_SUBJECT = "Couldn't find a subject";

const SETTLE_MS = 300;

/** Background removal. While the result is `shown`, the mask follows the crop by itself. */
export default function useCutOut(photo, layer, change, shown) {
    const { attempt, run } = useFeedback();
    const [, refresh] = useReducer((count) => count + 1, 0);
    const pending = photo.needsMask(layer);
    const on = pending || photo.isCutOut(layer);

    async function find(wanted) {
        try {
            await photo.findMask(wanted);
        } finally {
            refresh();
        }
        if (!photo.isCutOut(wanted)) {
            const advice = 'The photo is kept as it was. A shape or the lasso can cut it out.';
            throw new AppError('noSubject', NO_SUBJECT, advice);
        }
    }

    const findWaiting = (wanted) =>
        run('Removing background', () => find(wanted), { cancellable: false });

    const follow = useEffectEvent(() => attempt(() => find(layer)));
    useEffect(() => {
        if (!pending || !shown) return undefined;
        const timer = setTimeout(follow, SETTLE_MS);
        return () => clearTimeout(timer);
    }, [pending, shown, layer.crop]);

    return {
        on,
        pending,

        /** Resolves to whether the background is now removed. */
        async toggle() {
            photo.forgetFailures();
            const removed =
                !on && Boolean(await findWaiting({ ...layer, backgroundRemoved: true }));
            if (on || removed) change({ backgroundRemoved: removed });
            return removed;
        },

        /** Resolves to whether the layer can be saved as the user asked for it. */
        settle: async () => !pending || Boolean(await findWaiting(layer)),
    };
}
