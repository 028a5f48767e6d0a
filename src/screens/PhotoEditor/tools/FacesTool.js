import ScanFace from 'lucide-react-native/icons/scan-face';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Label from '../../../components/Label';
import PillButton from '../../../components/PillButton';
import { faceChanges } from '../../../photo/faceCrop';
import common, { TOUCH } from '../../../styles/common';
import { countOf } from '../../../utilities/text';
import FaceStrip from './FaceStrip';
import Hint from './Hint';
import IconChip from './IconChip';
import ShareSlider from './ShareSlider';

function Search({ faces: { status, problem, find } }) {
    const advice = {
        idle: 'Crop to a face in one tap, or use the other tools.',
        searching: 'Looking for faces…',
        done: 'Use Crop or Shape to frame the photo by hand.',
        failed: 'Try again, or use Crop to frame the photo by hand.',
    }[status];
    const headline = status === 'done' ? 'No face found' : problem;
    return (
        <View style={look.search}>
            {headline && (
                <Label kind="strong" role="alert">
                    {headline}
                </Label>
            )}
            {status === 'searching' && <ActivityIndicator aria-label={advice} size={32} />}
            <Label kind="note" style={common.centeredText}>
                {advice}
            </Label>
            {status === 'idle' && <PillButton label="Find faces" icon={ScanFace} onPress={find} />}
            {status === 'failed' && <PillButton label="Try again" onPress={find} />}
        </View>
    );
}

export default function FacesTool({ onEveryFace, ...bench }) {
    const { photo, layer, change, faces, view } = bench;
    if (faces.list.length === 0) return <Search faces={faces} />;

    const chosen = view !== 'boxes' && layer.faceIndex < faces.list.length;
    function adjust(settings, gesture) {
        const next = { ...layer, ...settings };
        const recrop = chosen && faceChanges(next, photo.size, faces.list, layer.faceIndex);
        change({ ...settings, ...recrop }, gesture);
    }

    return (
        <>
            <FaceStrip {...bench} />
            {chosen ? (
                <ShareSlider
                    label="Padding"
                    value={layer.facePadding}
                    onChange={(facePadding, gesture) => adjust({ facePadding }, gesture)}
                />
            ) : (
                <Hint
                    text={`${countOf(faces.list.length, 'face')} found. Tap one to crop to it.`}
                />
            )}
            <View style={common.row}>
                {chosen && (
                    <IconChip
                        label="Level head"
                        selected={layer.faceLevelled}
                        onPress={() => adjust({ faceLevelled: !layer.faceLevelled })}
                        style={look.level}
                    />
                )}
                {faces.list.length > 1 && (
                    <PillButton
                        label="Sticker for every face"
                        tone="soft"
                        onPress={onEveryFace}
                        style={look.every}
                    />
                )}
            </View>
        </>
    );
}

const look = StyleSheet.create({
    search: { alignItems: 'center', gap: 12 },
    level: { paddingHorizontal: 12 },
    every: { flex: 1, minHeight: TOUCH },
});
