import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import common, { TOUCH } from '../../../styles/common';
import palette from '../../../styles/palette';

const NUDGE = 12;
const ARROWS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const moveOf = ({ translationX, translationY }) => [translationX, translationY];

/** Moves are in stage pixels. `percent` is how much of the photo the crop spans. */
export default function CornerHandle({ corner, frame, percent, onDrag, onDrop }) {
    const [right, bottom] = corner;
    const pan = Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onUpdate((event) => onDrag(moveOf(event)))
        .onEnd((event) => onDrop(moveOf(event)));

    const nudge = (direction) => onDrop(direction.map((sign) => sign * NUDGE));
    function act({ nativeEvent: { actionName } }) {
        const outward = actionName === 'increment' ? 1 : -1;
        nudge(corner.map((far) => (far ? outward : -outward)));
    }

    const place = {
        left: frame.x + right * frame.w - TOUCH / 2,
        top: frame.y + bottom * frame.h - TOUCH / 2,
    };
    return (
        <GestureDetector gesture={pan}>
            <View
                accessible
                // VoiceOver cannot adjust a view whose `role` is slider.
                accessibilityRole="adjustable"
                aria-label={`${bottom ? 'Bottom' : 'Top'} ${right ? 'right' : 'left'} corner`}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                accessibilityActions={ACTIONS}
                onAccessibilityAction={act}
                tabIndex={0}
                onKeyDown={({ key }) => ARROWS[key] && nudge(ARROWS[key])}
                style={[look.target, place]}
            >
                <View style={look.knob} />
            </View>
        </GestureDetector>
    );
}

const look = StyleSheet.create({
    target: { ...common.centered, position: 'absolute', width: TOUCH, height: TOUCH },
    knob: {
        width: 20,
        height: 20,
        borderRadius: 10,
        borderWidth: 3,
        borderColor: palette.white,
        backgroundColor: palette.crimson,
    },
});
