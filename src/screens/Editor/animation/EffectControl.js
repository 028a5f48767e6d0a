import Chips from '../../../components/Chips';
import SliderField from '../../../components/SliderField';

const SWITCH = [
    { value: true, label: 'On' },
    { value: false, label: 'Off' },
];

const FORMATS = {
    durationMs: (ms) => `${(ms / 1000).toFixed(1)} s`,
    speed: (cycles) => `${cycles}×`,
    intensity: (share) => `${Math.round(share * 100)}%`,
};

/** The control for one of an effect's paramDefs. */
export default function EffectControl({
    def: { key, type, label, min, max, step, options },
    ...bound
}) {
    if (type === 'number') {
        return <SliderField {...{ label, min, max, step }} format={FORMATS[key]} {...bound} />;
    }
    return <Chips label={label} options={type === 'boolean' ? SWITCH : options} {...bound} />;
}
