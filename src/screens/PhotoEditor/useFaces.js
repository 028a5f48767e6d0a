import { useEffect, useState } from 'react';
import faceDetector from '../../api/faceDetector';

/** `status` is idle, searching, done or failed. The photo is searched once, `atOnce` or on `find`. */
export default function useFaces(sourceUri, atOnce) {
    const [search, setSearch] = useState({ status: atOnce ? 'searching' : 'idle', list: [] });

    const searching = search.status === 'searching';
    useEffect(() => {
        if (!searching) return;
        faceDetector.detect(sourceUri).then(
            (list) => setSearch({ status: 'done', list }),
            (error) => setSearch({ status: 'failed', list: [], problem: error.message }),
        );
    }, [searching, sourceUri]);

    const find = () => search.status !== 'done' && setSearch({ status: 'searching', list: [] });
    return { ...search, find };
}
