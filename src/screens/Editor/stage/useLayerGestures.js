import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { STICKER_SIDE } from '../../../sticker/record';
import { layerAt, movedLayer } from './placement';

/**
 * Drag, pinch and turn. `held` is `{ name, layer, scene }`: the layer as the fingers have it. It
 * outlasts the gesture until the scene that includes the move arrives.
 */
export default function useLayerGestures({ scene, size, selected, onSelect, onPlace }) {
    const [held, setHeld] = useState(null);
    const [touching, setTouching] = useState(false);
    const grip = useRef(null);
    const perPoint = STICKER_SIDE / size;

    function grab({ x, y }) {
        if (!scene) return;
        const under = layerAt(scene.layers, { x: x * perPoint, y: y * perPoint });
        const only = scene.layers.photo ? (scene.layers.text ? null : 'photo') : 'text';
        // A pinch may start beside the layer that it is meant for.
        const name = under ?? selected ?? only;
        grip.current = { name, under, start: scene.layers[name], motion: {}, layer: null };
        setHeld(null);
        setTouching(true);
        if (under) onSelect(under);
    }

    function move(motion) {
        const { current } = grip;
        if (!current?.start) return;
        Object.assign(current.motion, motion);
        current.layer = movedLayer(current.start, current.motion);
        setHeld({ name: current.name, layer: current.layer, scene });
    }

    function release() {
        const { name, under, layer } = grip.current ?? {};
        grip.current = null;
        setTouching(false);
        if (layer) onPlace(name, layer.transform);
        if (layer || !under) onSelect(layer ? name : null);
    }

    /* eslint-disable react-hooks/refs -- these run on touches, not while rendering */
    const gesture = Gesture.Simultaneous(
        Gesture.Pan()
            .runOnJS(true)
            .minDistance(3)
            .averageTouches(true)
            .onBegin(grab)
            .onUpdate((pan) =>
                move({ dx: pan.translationX * perPoint, dy: pan.translationY * perPoint }),
            )
            .onFinalize(release),
        Gesture.Pinch()
            .runOnJS(true)
            .onUpdate(({ scale }) => move({ zoom: scale })),
        Gesture.Rotation()
            .runOnJS(true)
            .onUpdate(({ rotation }) => move({ turn: (rotation * 180) / Math.PI })),
    );
    /* eslint-enable react-hooks/refs */

    return { gesture, touching, held: touching || held?.scene === scene ? held : null };
}
