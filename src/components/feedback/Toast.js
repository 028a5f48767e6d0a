import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { TOUCH } from '../../styles/common';

const NEWS_MS = 3000;
const OFFER_MS = 8000;

export default function Toast({ text, actionLabel, replaced, onEnd }) {
    const end = useEffectEvent(() => onEnd(false));
    useEffect(() => {
        const timer = setTimeout(() => end(), replaced ? 0 : actionLabel ? OFFER_MS : NEWS_MS);
        return () => clearTimeout(timer);
    }, [replaced, actionLabel]);

    return (
        <Portal>
            <Snackbar
                visible
                duration={Number.POSITIVE_INFINITY}
                onDismiss={() => onEnd(false)}
                action={
                    actionLabel && {
                        label: actionLabel,
                        onPress: () => onEnd(true),
                        contentStyle: look.action,
                    }
                }
                wrapperStyle={look.place}
            >
                {text}
            </Snackbar>
        </Portal>
    );
}

const look = StyleSheet.create({
    // Above the bottom bar, whose buttons stay in reach.
    place: { bottom: 104 },
    action: { minHeight: TOUCH },
});
