import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { DISCARD_QUESTION } from './feedback/questions';
import useFeedback from './feedback/useFeedback';

/** Asks before a changed screen is left. Returns `leave()`, which goes back without asking. */
export default function useLeaveGuard(changed) {
    const navigation = useNavigation();
    const { ask } = useFeedback();
    const leaving = useRef(false);

    usePreventRemove(changed, async ({ data: { action } }) => {
        // Other actions are the app's own, and remove a screen once its work is saved.
        const mustAsk = !leaving.current && ['GO_BACK', 'POP'].includes(action.type);
        if (!mustAsk || (await ask(DISCARD_QUESTION))) navigation.dispatch(action);
    });

    return () => {
        leaving.current = true;
        navigation.goBack();
    };
}
