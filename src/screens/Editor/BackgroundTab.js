import Chips from '../../components/Chips';
import ColorField from '../../components/ColorField';
import Notice from '../../components/Notice';
import palette from '../../styles/palette';
import Panel from './Panel';

const KINDS = [
    { value: false, label: 'Transparent' },
    { value: true, label: 'Colour' },
];

export default function BackgroundTab({ design: { backgroundColor }, change }) {
    const setColor = (color) => change({ backgroundColor: color });
    return (
        <Panel>
            <Chips
                label="Fill"
                options={KINDS}
                value={backgroundColor !== null}
                onChange={(filled) => setColor(filled ? (backgroundColor ?? palette.mint) : null)}
            />
            <ColorField label="Background colour" value={backgroundColor} onChange={setColor} />
            {backgroundColor && <Notice text="Transparent works best in chats." />}
        </Panel>
    );
}
