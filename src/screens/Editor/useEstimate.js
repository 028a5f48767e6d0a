import { useEffect, useState } from 'react';
import renderer from '../../api/renderer';

const SETTLE_MS = 500;

/** The expected `{ bytes, fps, fits }`, worked out once editing pauses. Null until then. */
export default function useEstimate(design) {
    const [found, setFound] = useState(null);

    useEffect(() => {
        if (!design) return undefined;
        const controller = new AbortController();
        const { signal } = controller;
        const timer = setTimeout(async () => {
            // Save reports whatever makes an estimate fail.
            const estimate = await renderer.estimate(design, { signal }).catch(() => null);
            if (!signal.aborted) setFound({ design, estimate });
        }, SETTLE_MS);
        return () => {
            clearTimeout(timer);
            controller.abort();
        };
    }, [design]);

    return found?.design === design ? found.estimate : null;
}
