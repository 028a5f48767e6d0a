import AlignCenter from 'lucide-react-native/icons/text-align-center';
import AlignRight from 'lucide-react-native/icons/text-align-end';
import AlignLeft from 'lucide-react-native/icons/text-align-start';
import Chips from '../../../components/Chips';
import ColorField from '../../../components/ColorField';
import SliderField from '../../../components/SliderField';
import { STICKER_LIMITS } from '../../../sticker/record';
import FontList from './FontList';

const ALIGNMENTS = [
    { value: 'left', label: 'Align left', icon: AlignLeft },
    { value: 'center', label: 'Align centre', icon: AlignCenter },
    { value: 'right', label: 'Align right', icon: AlignRight },
];

export default function StyleControls({ design, sampleText, change }) {
    const bound = (field) => ({
        value: design[field],
        onChange: (value, gesture) => change({ [field]: value }, gesture),
    });
    return (
        <>
            <FontList text={sampleText} {...bound('fontId')} />
            <ColorField label="Font colour" {...bound('fontColor')} />
            <ColorField label="Outline colour" {...bound('outlineColor')} />
            <SliderField
                label="Outline width"
                {...STICKER_LIMITS.outlineWidth}
                format={(width) => `${width} px`}
                {...bound('outlineWidth')}
            />
            <Chips label="Alignment" options={ALIGNMENTS} {...bound('textAlign')} />
        </>
    );
}
