import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import useFeedback from './feedback/useFeedback';

/** Asks before a changed screen is left. Returns `leave(go)`, which navigates without asking. */
export default function useLeaveGuard(changed) {
    const navigation = useNavigation();
    const { ask } = useFeedback();
    const leaving = useRef(false);

    usePreventRemove(changed, async ({ data: { action } }) => {
        // Only going back is the user's own leaving; the app removes screens once their work is saved.
        const mustAsk = !leaving.current && ['GO_BACK', 'POP'].includes(action.type);
        if (mustAsk) {
            const answer = await ask({
                title: 'Discard your changes?',
                choices: [{ id: 'discard', label: 'Discard' }, { label: 'Keep editing' }],
            });
            if (!answer) return;
        }
        navigation.dispatch(action);
    });

    return (go = () => navigation.goBack()) => {
        leaving.current = true;
        go();
    };
}
