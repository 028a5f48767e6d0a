import { useEffect, useState } from 'react';
import drawing from '../../api/drawing';

/** The design's scene. While another is being prepared, or cannot be, the last good one stays. */
export default function useScene(design) {
    const [{ scene, error }, setPrepared] = useState({ scene: null, error: null });

    useEffect(() => {
        let wanted = true;
        drawing.prepare(design).then(
            (next) => (wanted ? setPrepared({ scene: next, error: null }) : next.dispose()),
            (failure) => wanted && setPrepared((last) => ({ ...last, error: failure })),
        );
        return () => {
            wanted = false;
        };
    }, [design]);

    useEffect(() => () => scene?.dispose(), [scene]);

    return { scene, error };
}
