import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Backdrop from '../../../components/Backdrop';
import ScenePlayer from '../../../components/ScenePlayer';
import common from '../../../styles/common';
import LayerMark from './LayerMark';
import useLayerGestures from './useLayerGestures';

/** `ghost` marks a scene that only stands in for text not yet typed; a `fixed` one cannot be moved. */
export default function Preview({
    scene,
    size,
    playing,
    ghost,
    fixed,
    selected,
    onSelect,
    onPlace,
}) {
    const { gesture, touching, held } = useLayerGestures({
        scene: ghost || fixed ? null : scene,
        size,
        selected,
        onSelect,
        onPlace,
    });
    const live = useMemo(
        () => (held ? { [`${held.name}Transform`]: held.layer.transform } : undefined),
        [held],
    );
    const marked = held?.layer ?? (!ghost && scene?.layers[selected]);

    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                role="img"
                aria-label="Sticker preview"
                style={[look.canvas, { width: size, height: size }]}
            >
                <Backdrop />
                <View style={[common.untouchable, ghost && look.ghost]}>
                    {scene && (
                        <ScenePlayer
                            scene={scene}
                            size={size}
                            playing={playing && !touching}
                            live={live}
                        />
                    )}
                </View>
                {marked && (
                    <LayerMark layer={marked} size={size} guides={Boolean(held) && touching} />
                )}
            </View>
        </GestureDetector>
    );
}

const look = StyleSheet.create({
    canvas: { borderRadius: 10, overflow: 'hidden' },
    ghost: { opacity: 0.5 },
});
