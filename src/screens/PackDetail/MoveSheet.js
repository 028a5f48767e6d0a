import Plus from 'lucide-react-native/icons/plus';
import { useSelector } from 'react-redux';
import PackCard from '../../components/PackCard';
import PillButton from '../../components/PillButton';
import Popup from '../../components/Popup';
import { selectPacks } from '../../store/selectors';

/** `onChoose` gets a pack's id, or null for a new pack. */
export default function MoveSheet({ fromId, onChoose, onDismiss }) {
    const others = useSelector(selectPacks).filter(({ id }) => id !== fromId);
    return (
        <Popup sheet title="Move to pack" onDismiss={onDismiss}>
            <PillButton label="New pack" icon={Plus} tone="soft" onPress={() => onChoose(null)} />
            {others.map((pack) => (
                <PackCard key={pack.id} pack={pack} onPress={() => onChoose(pack.id)} />
            ))}
        </Popup>
    );
}
