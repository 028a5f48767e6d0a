import Lasso from 'lucide-react-native/icons/lasso';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scan from 'lucide-react-native/icons/scan';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import SliderField from '../../../components/SliderField';
import { wholeCrop } from '../../../photo/geometry';
import { cropChanges, quarterTurned, tilted, tiltOf, withRatio } from '../../../photo/manualCrop';
import common from '../../../styles/common';
import Hint from './Hint';
import IconChip from './IconChip';

const RATIOS = [
    { label: 'Free', ratio: null },
    { label: '1:1', ratio: 1 },
    { label: '4:3', ratio: 4 / 3 },
    { label: '3:4', ratio: 3 / 4 },
    { label: '16:9', ratio: 16 / 9 },
    { label: '9:16', ratio: 9 / 16 },
];
// At 45 degrees a crop would belong to the next quarter turn.
const STEEPEST = 44;

function Framing({ photo, layer, recrop }) {
    const { crop, cropRatio } = layer;
    const drag = useRef(null);

    // A tilt shrinks the crop to fit, so a drag works from its start and can grow it back.
    function straighten(tilt, gesture) {
        if (!gesture || drag.current?.gesture !== gesture) drag.current = { gesture, crop };
        recrop(tilted(drag.current.crop, photo.size, tilt), cropRatio, gesture);
    }

    return (
        <>
            <View role="group" aria-label="Ratio" style={look.buttons}>
                {RATIOS.map(({ label, ratio }) => (
                    <IconChip
                        key={label}
                        label={label}
                        selected={ratio === cropRatio}
                        onPress={() =>
                            recrop(ratio ? withRatio(crop, photo.size, ratio) : crop, ratio)
                        }
                        style={look.button}
                    />
                ))}
            </View>
            <SliderField
                label="Straighten"
                value={Math.round(tiltOf(crop))}
                min={-STEEPEST}
                max={STEEPEST}
                format={(degrees) => `${degrees}°`}
                onChange={straighten}
            />
        </>
    );
}

export default function CropTool({ photo, layer, change, view, setMode }) {
    const lassoing = view === 'lasso';
    const recrop = (crop, cropRatio, gesture) =>
        change({ ...(crop !== layer.crop && cropChanges(layer, crop)), cropRatio }, gesture);
    const rotate = () => recrop(quarterTurned(layer.crop), layer.cropRatio && 1 / layer.cropRatio);
    const reset = () =>
        change({ crop: wholeCrop(photo.size), cropRatio: null, faceIndex: null, lassoPath: null });

    return (
        <>
            {lassoing ? (
                <>
                    <Hint text="Draw round the part that you want to keep." />
                    <IconChip
                        label="Clear lasso"
                        disabled={!layer.lassoPath}
                        onPress={() => change({ lassoPath: null })}
                        style={look.clear}
                    />
                </>
            ) : (
                <Framing photo={photo} layer={layer} recrop={recrop} />
            )}
            <View style={look.buttons}>
                <IconChip label="Rotate" icon={RotateCw} onPress={rotate} style={look.button} />
                <IconChip
                    label="Lasso"
                    icon={Lasso}
                    selected={lassoing}
                    onPress={() => setMode(lassoing ? 'frame' : 'lasso')}
                    style={look.button}
                />
                <IconChip label="Reset" icon={Scan} onPress={reset} style={look.button} />
            </View>
        </>
    );
}

const look = StyleSheet.create({
    buttons: { ...common.row, gap: 6, marginVertical: 2 },
    button: { flexGrow: 1, flexShrink: 1 },
    clear: { alignSelf: 'center', marginVertical: 2, paddingHorizontal: 12 },
});
