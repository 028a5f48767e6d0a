import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { lassoFrom } from '../../../photo/lasso';
import CropOverlay from './CropOverlay';
import SourceView from './SourceView';
import { CROP_INSET, viewportOf } from './viewport';

/** Collects points as they come, which can be faster than the screen renders. */
function createTrail() {
    const points = [];
    return {
        add(point) {
            points.push(point);
            return [...points];
        },
        take: () => points.splice(0),
    };
}

export default function LassoPad({ photo, layer, change, size }) {
    const viewport = viewportOf(layer.crop, size, CROP_INSET);
    const [trail] = useState(createTrail);
    const [stroke, setStroke] = useState(null);

    const extend = ({ x, y }) => setStroke(trail.add([x, y]));

    function close(event, completed) {
        const points = trail.take().map(viewport.toCrop);
        const lassoPath = completed && lassoFrom(points, layer.crop);
        if (lassoPath) change({ lassoPath, shapeId: null });
        setStroke(null);
    }

    const pan = Gesture.Pan()
        .withTestId('lasso')
        .runOnJS(true)
        .maxPointers(1)
        .minDistance(0)
        .onBegin(extend)
        .onUpdate(extend)
        .onFinalize(close);

    const lasso = stroke ?? layer.lassoPath?.map(viewport.fromSource);
    return (
        <>
            <SourceView photo={photo} viewport={viewport} />
            <CropOverlay
                size={size}
                frame={viewport.frame}
                lasso={lasso}
                drawing={Boolean(stroke)}
            />
            <GestureDetector gesture={pan}>
                <View
                    accessible
                    role="img"
                    aria-label="Lasso area"
                    style={StyleSheet.absoluteFill}
                />
            </GestureDetector>
        </>
    );
}
