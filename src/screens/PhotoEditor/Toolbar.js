import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import { StyleSheet, View } from 'react-native';
import IconAction from '../../components/IconAction';
import UndoButtons from '../../components/UndoButtons';
import common from '../../styles/common';
import IconChip from './tools/IconChip';

export default function Toolbar({ history, cutOut, onToggleBackground, onCompare }) {
    return (
        <View style={look.bar}>
            <UndoButtons history={history} />
            <View style={[common.fill, common.centered]}>
                <IconChip
                    label="Remove background"
                    icon={Eraser}
                    selected={cutOut}
                    onPress={onToggleBackground}
                />
            </View>
            <IconAction
                label="Hold to compare with the original"
                icon={Eye}
                onPressIn={() => onCompare(true)}
                onPressOut={() => onCompare(false)}
                // Without a handler, a browser answers a long touch with its own menu.
                onLongPress={() => {}}
            />
        </View>
    );
}

const look = StyleSheet.create({ bar: { ...common.row, gap: 0, padding: 4 } });
