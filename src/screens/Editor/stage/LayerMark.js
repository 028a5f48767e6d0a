import { StyleSheet, View } from 'react-native';
import { STICKER_SIDE } from '../../../sticker/record';
import common from '../../../styles/common';
import palette from '../../../styles/palette';

/** A frame around the selected layer and, while it is held, the centre lines that it is on. */
export default function LayerMark({ layer: { cx, cy, w, h, rotation }, size, guides }) {
    const scale = size / STICKER_SIDE;
    const frame = {
        left: (cx - w / 2) * scale,
        top: (cy - h / 2) * scale,
        width: w * scale,
        height: h * scale,
        transform: [{ rotate: `${rotation}deg` }],
    };
    const isCentred = (at) => guides && Math.abs(at - STICKER_SIDE / 2) < 0.5;
    return (
        <View style={[StyleSheet.absoluteFill, common.untouchable]}>
            {isCentred(cx) && (
                <View style={[look.guide, { left: size / 2, width: 1, height: size }]} />
            )}
            {isCentred(cy) && (
                <View style={[look.guide, { top: size / 2, height: 1, width: size }]} />
            )}
            <View testID="layer-mark" style={[look.frame, frame]} />
        </View>
    );
}

const look = StyleSheet.create({
    frame: {
        position: 'absolute',
        borderWidth: 2,
        borderStyle: 'dashed',
        borderRadius: 6,
        borderColor: palette.crimson,
    },
    guide: { position: 'absolute', backgroundColor: palette.crimson },
});
