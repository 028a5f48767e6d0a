import { StyleSheet } from 'react-native';
import { TOUCH } from '../styles/common';
import palette from '../styles/palette';
import IconAction from './IconAction';
import PillButton from './PillButton';

/** An action in the app bar: a white icon, or without one a mint button for the main action. */
export default function BarButton(props) {
    if (props.icon) return <IconAction color={palette.white} {...props} />;
    return <PillButton tone="mint" style={look.main} {...props} />;
}

const look = StyleSheet.create({ main: { minHeight: TOUCH, paddingHorizontal: 16 } });
