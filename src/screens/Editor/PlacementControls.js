import isEqual from 'lodash/isEqual';
import PillButton from '../../components/PillButton';
import SliderField from '../../components/SliderField';
import { UNMOVED } from '../../photo/layer';
import { STICKER_LIMITS } from '../../sticker/record';
import { placing } from './stage/placement';

const percent = (scale) => `${Math.round(scale * 100)}%`;
const degrees = (rotation) => `${Math.round(rotation)}°`;

/** Pinch and turn for one finger, a mouse or a screen reader. */
export default function PlacementControls({ name, design, scene, change }) {
    const chosen = name === 'text' ? design.textTransform : design.photo.transform;
    const automatic = isEqual(chosen, UNMOVED);
    const transform = (automatic && scene?.layers[name]?.transform) || chosen;
    const place = (changes, gesture) =>
        change(placing(design, name, { ...transform, ...changes }), gesture);

    return (
        <>
            <SliderField
                label="Size"
                {...STICKER_LIMITS.transform.scale}
                step={0.05}
                value={transform.scale}
                format={percent}
                onChange={(scale, gesture) => place({ scale }, gesture)}
            />
            <SliderField
                label="Turn"
                min={-180}
                max={180}
                step={5}
                value={transform.rotation}
                format={degrees}
                onChange={(rotation, gesture) => place({ rotation }, gesture)}
            />
            <PillButton
                label="Reset position"
                tone="plain"
                disabled={automatic}
                onPress={() => place(UNMOVED)}
            />
        </>
    );
}
