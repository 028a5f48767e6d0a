import { useIsFocused } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Type from 'lucide-react-native/icons/type';
import isEqual from 'lodash/isEqual';
import { useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import BarButton from '../../components/BarButton';
import { useAnyPopupOpen } from '../../components/popupStack';
import Screen from '../../components/Screen';
import Tabs from '../../components/Tabs';
import useLeaveGuard from '../../components/useLeaveGuard';
import useMeasuredSize from '../../components/useMeasuredSize';
import { cleanText, designProblem } from '../../sticker/record';
import common from '../../styles/common';
import AnimationTab from './animation/AnimationTab';
import BackgroundTab from './BackgroundTab';
import PhotoTab from './PhotoTab';
import { placing } from './stage/placement';
import SizeLine from './stage/SizeLine';
import Stage from './stage/Stage';
import PhrasesTab from './text/PhrasesTab';
import TextTab from './text/TextTab';
import useBatch from './useBatch';
import useDesignHistory from './useDesignHistory';
import usePhotos from './usePhotos';
import useSave from './useSave';
import useScene from './useScene';

const TABS = [
    { id: 'text', label: 'Text', icon: Type, Content: TextTab },
    { id: 'photo', label: 'Photo', icon: ImageIcon, Content: PhotoTab },
    { id: 'background', label: 'Background', icon: PaintBucket, Content: BackgroundTab },
    { id: 'animation', label: 'Animation', icon: Sparkles, Content: AnimationTab, needs: 410 },
];
const BATCH_TABS = [{ ...TABS[0], Content: PhrasesTab }, ...TABS.slice(2)];
// The height that a tab needs to be of use: for most, the tabs themselves and one control.
const LEAST_NEEDED = 170;
const GHOST_TEXT = 'Hello!';

export default function Workspace({ draft, many, restored }) {
    const { design } = draft;
    const history = useDesignHistory(design);
    const batch = useBatch(draft);
    const photos = usePhotos(restored);
    const save = useSave(draft);
    const [room, measure] = useMeasuredSize();
    const [tabId, setTabId] = useState('text');
    const [wantsKeyboard, setWantsKeyboard] = useState(!draft.stickerId);
    const [selected, setSelected] = useState(null);
    const [triedToSave, setTriedToSave] = useState(false);
    const covered = useAnyPopupOpen();
    const playing = useIsFocused() && !covered;
    useLeaveGuard(many ? batch.phrases.length > 0 : !isEqual(design, draft.original));

    const wanted = many ? batch.sample : design;
    const empty = !cleanText(wanted.text) && !wanted.photo;
    const shown = useMemo(
        () => (empty ? { ...wanted, text: GHOST_TEXT } : wanted),
        [wanted, empty],
    );
    const { scene, error } = useScene(shown);
    const problem = (many && batch.problem) || designProblem(wanted) || error?.message;

    function showTab(id) {
        Keyboard.dismiss();
        setWantsKeyboard(false);
        setTabId(id);
        setSelected(design.photo && (id === 'text' || id === 'photo') ? id : null);
    }

    function trySave() {
        setTriedToSave(true);
        if (problem) setTabId('text');
        else save(many ? batch.designs() : null);
    }

    const tabs = many ? BATCH_TABS : TABS;
    const { Content, needs = LEAST_NEEDED } = tabs.find(({ id }) => id === tabId);
    const title = many ? 'Many at once' : draft.stickerId ? 'Edit sticker' : 'New sticker';

    return (
        <Screen title={title} actions={<BarButton label="Save" onPress={trySave} />}>
            <View onLayout={measure} style={common.fill}>
                <Stage
                    {...{ room, history, scene, playing, selected }}
                    roomBelow={needs}
                    ghost={empty}
                    fixed={many}
                    onSelect={setSelected}
                    onPlace={(name, transform) => history.change(placing(design, name, transform))}
                >
                    <SizeLine
                        design={playing && !problem ? wanted : null}
                        failed={draft.status === 'renderFailed'}
                    />
                </Stage>
                <Tabs tabs={tabs} value={tabId} onChange={showTab} />
                <Content
                    {...{ design, shown, scene, batch, photos, playing }}
                    width={room.width}
                    change={history.change}
                    problem={empty && !triedToSave ? null : problem}
                    focused={wantsKeyboard}
                />
            </View>
        </Screen>
    );
}
