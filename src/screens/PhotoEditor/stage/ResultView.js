import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { STICKER_SIDE } from '../../../sticker/record';
import Drawing from './Drawing';

const SETTLE_MS = 150;

/** The processed photo, drawn by the very steps that save it. */
export default function ResultView({ photo, layer, size }) {
    // Padding cuts the source afresh at every step, so it is drawn roughly until it rests.
    const [restingPadding, setRestingPadding] = useState(layer.facePadding);
    const rough = restingPadding !== layer.facePadding;
    useEffect(() => {
        const timer = setTimeout(() => setRestingPadding(layer.facePadding), SETTLE_MS);
        return () => clearTimeout(timer);
    }, [layer.facePadding]);

    function draw(canvas, own) {
        const plan = photo.plan(layer, { side: STICKER_SIDE, rough });
        const margin = (length) => Math.floor((STICKER_SIDE - length) / 2);
        canvas.translate(margin(plan.size.width), margin(plan.size.height));
        plan.draw(canvas, own);
    }

    const version = JSON.stringify([layer, rough, photo.isCutOut(layer)]);
    return (
        <View accessible role="img" aria-label="Edited photo" style={{ width: size, height: size }}>
            <Drawing draw={draw} version={version} size={size} />
        </View>
    );
}
