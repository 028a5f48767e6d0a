import SliderField from '../../../components/SliderField';
import { PHOTO_LIMITS } from '../../../photo/layer';

export default function PixelSlider({ label, field, layer, change }) {
    return (
        <SliderField
            label={label}
            value={layer[field]}
            {...PHOTO_LIMITS[field]}
            format={(pixels) => `${pixels} px`}
            onChange={(pixels, gesture) => change({ [field]: pixels }, gesture)}
        />
    );
}
