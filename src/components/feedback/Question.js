import { StyleSheet, View } from 'react-native';
import Label from '../Label';
import PillButton from '../PillButton';
import Popup from '../Popup';

export default function Question({ title, message, choices, onAnswer }) {
    return (
        <Popup title={title} onDismiss={() => onAnswer(null)}>
            {message ? <Label>{message}</Label> : null}
            <View style={look.choices}>
                {choices.map(({ id = null, label, tone }) => (
                    <PillButton
                        key={label}
                        label={label}
                        tone={tone ?? (id === null ? 'plain' : 'solid')}
                        onPress={() => onAnswer(id)}
                    />
                ))}
            </View>
        </Popup>
    );
}

const look = StyleSheet.create({ choices: { gap: 8 } });
