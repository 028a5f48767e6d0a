import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectDraft } from '../../store/selectors';
import Workspace from './Workspace';

export default function EditorScreen({ route }) {
    const open = useSelector(selectDraft);
    // Saving closes the draft a moment before the screen leaves.
    const [last, setLast] = useState(open);
    if (open && open !== last) setLast(open);

    return <Workspace draft={open ?? last} {...route.params} />;
}
