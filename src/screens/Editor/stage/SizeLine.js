import { StyleSheet } from 'react-native';
import Label from '../../../components/Label';
import { TOO_HEAVY } from '../../../sticker/encode/limits';
import palette from '../../../styles/palette';
import useEstimate from '../useEstimate';

function wordsFor({ bytes, fps }, animated) {
    const size = `about ${Math.max(1, Math.round(bytes / 1024))} KB`;
    return animated ? `${size} · ${Math.round(fps)} fps` : `${size} · still`;
}

/** The expected size of `design`, or a warning. With no design it only holds its place. */
export default function SizeLine({ design, failed }) {
    const estimate = useEstimate(design);
    const heavy = failed || estimate?.fits === false;
    return (
        <Label
            kind={heavy ? 'caption' : 'note'}
            role={heavy ? 'alert' : undefined}
            color={heavy ? palette.crimsonText : undefined}
            maxFontSizeMultiplier={1.2}
            style={look.line}
        >
            {heavy ? TOO_HEAVY : estimate && wordsFor(estimate, design.animation)}
        </Label>
    );
}

const look = StyleSheet.create({ line: { minHeight: 26, paddingTop: 3, textAlign: 'center' } });
