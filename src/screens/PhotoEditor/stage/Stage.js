import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Backdrop from '../../../components/Backdrop';
import Label from '../../../components/Label';
import useMeasuredSize from '../../../components/useMeasuredSize';
import { wholeCrop } from '../../../photo/geometry';
import common from '../../../styles/common';
import palette from '../../../styles/palette';
import CropFrame from './CropFrame';
import FaceBoxes, { boxedCrop } from './FaceBoxes';
import LassoPad from './LassoPad';
import ResultView from './ResultView';
import SourceView from './SourceView';
import { viewportOf } from './viewport';

const VIEWS = { result: ResultView, boxes: FaceBoxes, frame: CropFrame, lasso: LassoPad };
const MARGIN = 6;

function Tag({ text, busy }) {
    return (
        <View role="status" style={look.tag}>
            {busy && <ActivityIndicator aria-label={text} size={16} color={palette.mint} />}
            <Label kind="caption" color={palette.white}>
                {text}
            </Label>
        </View>
    );
}

/** The square in which the photo is shown and handled. */
export default function Stage({ comparing, masking, ...bench }) {
    const { photo, layer, view } = bench;
    const [room, onLayout] = useMeasuredSize();
    // Faces can be small, so their photo takes all the room, and the square's empty sides overhang.
    const { w, h } = view === 'boxes' && !comparing ? boxedCrop(photo, layer) : { w: 1, h: 1 };
    const scale = Math.min((room.width - 2 * MARGIN) / w, (room.height - 2 * MARGIN) / h);
    const size = Math.floor(scale * Math.max(w, h));
    const Shown = VIEWS[view];
    const isResult = view === 'result' && !comparing;

    return (
        <View testID="stage" onLayout={onLayout} style={look.room}>
            {size > 0 && (
                <View style={[look.square, { width: size, height: size }]}>
                    {isResult && <Backdrop />}
                    {comparing ? (
                        <SourceView
                            photo={photo}
                            viewport={viewportOf(wholeCrop(photo.size), size)}
                        />
                    ) : (
                        <Shown {...bench} size={size} />
                    )}
                    {comparing && <Tag text="Original" />}
                    {isResult && masking && <Tag text="Removing background" busy />}
                </View>
            )}
        </View>
    );
}

const look = StyleSheet.create({
    room: {
        ...common.fill,
        ...common.centered,
        minHeight: 160,
        overflow: 'hidden',
        backgroundColor: palette.ink,
    },
    square: { position: 'absolute', overflow: 'hidden' },
    tag: {
        ...common.row,
        position: 'absolute',
        top: 8,
        alignSelf: 'center',
        paddingHorizontal: 12,
        paddingVertical: 6,
        borderRadius: 10,
        backgroundColor: palette.ink,
    },
});
