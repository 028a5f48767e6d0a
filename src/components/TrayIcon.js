import Sticker from 'lucide-react-native/icons/sticker';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectTrayUri } from '../store/selectors';
import common from '../styles/common';
import palette from '../styles/palette';
import StoredImage from './StoredImage';

export default function TrayIcon({ packId }) {
    const name = useSelector((state) => selectTrayUri(state, packId));
    return (
        <View style={look.frame}>
            {name ? (
                <StoredImage name={name} size={56} />
            ) : (
                <Sticker size={28} color={palette.softInk} aria-hidden />
            )}
        </View>
    );
}

const look = StyleSheet.create({
    frame: {
        ...common.centered,
        width: 64,
        height: 64,
        borderRadius: 16,
        backgroundColor: palette.mintWash,
    },
});
