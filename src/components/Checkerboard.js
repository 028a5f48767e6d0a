import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import squares from '../../assets/checkerboard.png';

/** Fills its parent, to show what is transparent. */
export default function Checkerboard() {
    return (
        <Image
            source={squares}
            accessibilityLabel=""
            contentFit="cover"
            // A browser would drag the picture instead of what is drawn on it.
            draggable={false}
            style={StyleSheet.absoluteFill}
        />
    );
}
