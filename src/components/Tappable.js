import { Pressable } from 'react-native';
import common from '../styles/common';

/** The base of every control: a role, and a look for being pressed or disabled. */
export default function Tappable({ role = 'button', disabled, style, ...rest }) {
    return (
        <Pressable
            role={role}
            disabled={disabled}
            style={({ pressed }) => [style, pressed && common.pressed, disabled && common.disabled]}
            {...rest}
        />
    );
}
