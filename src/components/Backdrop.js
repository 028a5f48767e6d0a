import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPreferences } from '../store/selectors';
import Checkerboard from './Checkerboard';

/** The chat colours are WhatsApp's plain wallpapers. */
export const BACKDROPS = [
    { id: 'checker', label: 'Checkerboard' },
    { id: 'light', label: 'Light chat', color: '#EFEAE2' },
    { id: 'dark', label: 'Dark chat', color: '#0B141A' },
];

/** Fills its parent with the ground that the user chose to see stickers on. */
export default function Backdrop() {
    const { backdrop } = useSelector(selectPreferences);
    const { color } = BACKDROPS.find(({ id }) => id === backdrop);
    if (!color) return <Checkerboard />;
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: color }]} />;
}
