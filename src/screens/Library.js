import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import graphics from '../api/graphics';
import AppBar from '../components/AppBar';
import CrashGuard from '../components/CrashGuard';
import FeedbackProvider from '../components/feedback/FeedbackProvider';
import Message from '../components/Message';
import PillButton from '../components/PillButton';
import { discardDraft } from '../store/actions/draft';
import { openLibrary } from '../store/actions/library';
import { refreshWhatsApp } from '../store/actions/whatsapp';
import { selectLibraryProblem, selectLibraryStatus } from '../store/selectors';
import Navigator from './Navigator';

/** The app once its stored packs have been read, or the reason why they could not be. */
export default function Library() {
    const dispatch = useDispatch();
    const status = useSelector(selectLibraryStatus);
    const problem = useSelector(selectLibraryProblem);

    useEffect(() => {
        if (status !== 'ready') return undefined;
        // A head start for the Editor, which reports a failure when it asks again.
        graphics.load().catch(() => {});
        dispatch(refreshWhatsApp());
        const watch = AppState.addEventListener('change', (state) => {
            if (state === 'active') dispatch(refreshWhatsApp());
        });
        return () => watch.remove();
    }, [status, dispatch]);

    if (status === 'ready') {
        return (
            <CrashGuard onLeave={() => dispatch(discardDraft())}>
                <FeedbackProvider>
                    <Navigator />
                </FeedbackProvider>
            </CrashGuard>
        );
    }
    return (
        <>
            <AppBar title="Packs" />
            {status === 'failed' && (
                <Message title={problem.message} text={problem.detail}>
                    <PillButton label="Try again" onPress={() => dispatch(openLibrary())} />
                </Message>
            )}
        </>
    );
}
