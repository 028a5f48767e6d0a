import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import permissions from '../../api/permissions';
import useFeedback from '../../components/feedback/useFeedback';
import Notice from '../../components/Notice';
import PillButton from '../../components/PillButton';
import { denialOf } from '../../components/usePickPhoto';

/** Explains an earlier refusal of photo access, until the user comes back having allowed it. */
export default function LibraryRefusal() {
    const { attempt } = useFeedback();
    const [refused, setRefused] = useState(false);

    useEffect(() => {
        // If it cannot be told, tapping Library asks and explains.
        const check = () => permissions.isLibraryRefused().then(setRefused, () => {});
        check();
        const watch = AppState.addEventListener('change', check);
        return () => watch.remove();
    }, []);

    if (!refused) return null;
    return (
        <Notice text={denialOf('library')}>
            <PillButton label="Open Settings" onPress={() => attempt(permissions.openSettings)} />
        </Notice>
    );
}
