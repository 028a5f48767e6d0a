import ColorField from '../../../components/ColorField';
import ChatChoice from './ChatChoice';
import PixelSlider from './PixelSlider';

const FIRST_WIDTH = 10;

export default function OutlineTool({ layer, change }) {
    // A colour chosen for no outline would seem to do nothing.
    const colorIn = (outlineColor) =>
        change({ outlineColor, outlineWidth: layer.outlineWidth || FIRST_WIDTH });

    return (
        <>
            <PixelSlider label="Outline width" field="outlineWidth" layer={layer} change={change} />
            <ColorField label="Outline colour" value={layer.outlineColor} onChange={colorIn} />
            <ChatChoice />
        </>
    );
}
