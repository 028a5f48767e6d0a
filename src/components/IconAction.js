import { StyleSheet } from 'react-native';
import common, { TOUCH } from '../styles/common';
import palette from '../styles/palette';
import Tappable from './Tappable';

/** A button that shows only an icon; `label` is its accessible name. */
export default function IconAction({ label, icon: Icon, color = palette.ink, style, ...rest }) {
    return (
        <Tappable aria-label={label} style={[look.target, style]} {...rest}>
            <Icon size={24} color={color} aria-hidden />
        </Tappable>
    );
}

const look = StyleSheet.create({
    target: { ...common.centered, width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2 },
});
