import { useEffect, useState } from 'react';

const SLICE_MS = 25;

/** The results of `makers`, a memoised list of functions, a few at a time so that taps get through. */
export default function useThumbnails(makers) {
    const [uris, setUris] = useState([]);

    useEffect(() => {
        const made = [];
        function makeSome() {
            const until = performance.now() + SLICE_MS;
            while (made.length < makers.length && performance.now() < until) {
                made.push(makers[made.length]());
            }
            setUris((shown) => [...made, ...shown.slice(made.length)]);
            if (made.length < makers.length) timer = setTimeout(makeSome);
        }
        let timer = setTimeout(makeSome);
        return () => clearTimeout(timer);
    }, [makers]);

    return uris;
}
