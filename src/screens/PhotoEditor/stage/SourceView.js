import { StyleSheet, View } from 'react-native';
import { drawSource } from '../../../photo/cut';
import { enterSource } from '../../../photo/geometry';
import { INTERSECT } from '../../../photo/skia';
import { STICKER_SIDE } from '../../../sticker/record';
import common from '../../../styles/common';
import Drawing from './Drawing';

/** The untouched photo as a viewport shows it. Unless `clipped`, it goes on past the crop. */
export default function SourceView({ photo, viewport: { crop, size, scale, frame }, clipped }) {
    function draw(canvas) {
        canvas.scale(STICKER_SIDE / size, STICKER_SIDE / size);
        canvas.translate(frame.x, frame.y);
        canvas.scale(scale, scale);
        if (clipped)
            canvas.clipRect({ x: 0, y: 0, width: crop.w, height: crop.h }, INTERSECT, true);
        enterSource(canvas, crop);
        drawSource(canvas, photo.source);
    }

    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, common.untouchable]}>
            <Drawing draw={draw} version={JSON.stringify([crop, frame])} size={size} />
        </View>
    );
}
