import Label from '../../../components/Label';
import ChatChoice from './ChatChoice';
import PixelSlider from './PixelSlider';

export default function FeatherTool({ layer, change }) {
    return (
        <>
            <PixelSlider
                label="Feather radius"
                field="featherRadius"
                layer={layer}
                change={change}
            />
            <Label kind="note">
                {layer.outlineWidth > 0
                    ? 'The outline stays solid, and fades outward.'
                    : 'The photo’s edge fades into the chat.'}
            </Label>
            <ChatChoice />
        </>
    );
}
