import { StyleSheet, View } from 'react-native';
import BackdropButtons from '../../../components/BackdropButtons';
import UndoButtons from '../../../components/UndoButtons';
import common, { TOUCH } from '../../../styles/common';
import palette from '../../../styles/palette';
import Preview from './Preview';

const GUTTER = TOUCH + 12;
const SMALLEST = 2 * TOUCH;

/** The preview between its buttons. It shrinks to leave `roomBelow`, so the keyboard never hides it. */
export default function Stage({ room, roomBelow, history, children, ...preview }) {
    const fitting = Math.min(room.width - 2 * GUTTER, room.height * 0.4, room.height - roomBelow);
    const size = Math.floor(Math.max(SMALLEST, fitting));
    return (
        <View style={look.stage}>
            <View style={look.row}>
                <View style={look.gutter}>
                    <UndoButtons history={history} />
                </View>
                <Preview size={size} {...preview} />
                <View style={look.gutter}>{size >= 3 * TOUCH && <BackdropButtons />}</View>
            </View>
            {children}
        </View>
    );
}

const look = StyleSheet.create({
    stage: { paddingTop: 8, backgroundColor: palette.offWhite },
    row: { flexDirection: 'row', justifyContent: 'center' },
    gutter: { ...common.centered, width: GUTTER },
});
