import { StyleSheet, View } from 'react-native';
import Tappable from '../../../components/Tappable';
import { boxesInCrop } from '../../../photo/faceCrop';
import { centreOf, nearestQuarter, wholeCrop } from '../../../photo/geometry';
import common, { TOUCH } from '../../../styles/common';
import palette from '../../../styles/palette';
import FaceNumber from '../FaceNumber';
import SourceView from './SourceView';
import { viewportOf } from './viewport';

/** A thumb's width, unless that would cover a neighbour. The strip serves crowds. */
function reachOf([x, y], centres) {
    const gaps = centres.map(([otherX, otherY]) =>
        Math.max(Math.abs(otherX - x), Math.abs(otherY - y)),
    );
    return Math.min(TOUCH, ...gaps.filter((gap) => gap > 0));
}

/** Boxes lie on the crop made by hand, or on the whole photo once a face has been chosen. */
export const boxedCrop = (photo, { crop, faceIndex }) =>
    faceIndex === null ? crop : wholeCrop(photo.size, nearestQuarter(crop.rotation));

export default function FaceBoxes({ photo, layer, faces, chooseFace, size }) {
    const shown = boxedCrop(photo, layer);
    const viewport = viewportOf(shown, size);
    const boxes = boxesInCrop(faces.list, shown);
    const centres = boxes.map((box) => viewport.fromCrop(centreOf(box)));

    const button = ({ index, w, h }, at) => {
        const [x, y] = centres[at];
        const reach = reachOf(centres[at], centres);
        const box = { width: w * viewport.scale, height: h * viewport.scale };
        const [width, height] = [Math.max(box.width, reach), Math.max(box.height, reach)];
        return (
            <Tappable
                key={index}
                aria-label={`Face ${index + 1}`}
                onPress={() => chooseFace(index)}
                style={[look.target, { left: x - width / 2, top: y - height / 2, width, height }]}
            >
                <View style={[look.box, box, index === layer.faceIndex && look.chosen]}>
                    <FaceNumber index={index} style={look.number} />
                </View>
            </Tappable>
        );
    };

    return (
        <>
            <SourceView photo={photo} viewport={viewport} clipped />
            {boxes.map(button)}
        </>
    );
}

const look = StyleSheet.create({
    target: { ...common.centered, position: 'absolute' },
    box: {
        alignItems: 'center',
        borderWidth: 2,
        borderRadius: 5,
        borderColor: palette.mint,
        boxShadow: `0 0 0 1px ${palette.dim}`,
    },
    chosen: { borderColor: palette.crimson },
    number: { top: '100%' },
});
