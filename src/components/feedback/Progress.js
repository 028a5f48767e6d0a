import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import palette from '../../styles/palette';
import PillButton from '../PillButton';
import Popup from '../Popup';

/** A bar once `fraction` is known, a spinner until then. */
export default function Progress({ title, fraction, onCancel }) {
    const percent = Math.round(fraction * 100);
    return (
        <Popup title={title}>
            {fraction === null ? (
                <ActivityIndicator aria-label={title} size={32} />
            ) : (
                <View
                    accessible
                    role="progressbar"
                    aria-label={title}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={percent}
                    style={look.track}
                >
                    <View style={[look.done, { width: `${percent}%` }]} />
                </View>
            )}
            {onCancel && <PillButton label="Cancel" tone="plain" onPress={onCancel} />}
        </Popup>
    );
}

const look = StyleSheet.create({
    track: { height: 12, marginVertical: 10, borderRadius: 6, backgroundColor: palette.grey },
    done: { height: 12, borderRadius: 6, backgroundColor: palette.crimson },
});
