import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import IconAction from './IconAction';

export default function UndoButtons({ history }) {
    return (
        <>
            <IconAction
                label="Undo"
                icon={Undo}
                disabled={!history.canUndo}
                onPress={history.undo}
            />
            <IconAction
                label="Redo"
                icon={Redo}
                disabled={!history.canRedo}
                onPress={history.redo}
            />
        </>
    );
}
