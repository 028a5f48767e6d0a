import SliderField from '../../../components/SliderField';

/** A value from 0 to 1, shown as a percentage. */
export default function ShareSlider({ label, value, onChange }) {
    return (
        <SliderField
            label={label}
            value={Math.round(value * 100)}
            min={0}
            max={100}
            format={(percent) => `${percent}%`}
            onChange={(percent, gesture) => onChange(percent / 100, gesture)}
        />
    );
}
