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
            style={StyleSheet.absoluteFill}
        />
    );
}
