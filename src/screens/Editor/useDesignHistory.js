import { useIsFocused } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import useUndoHistory from '../../components/useUndoHistory';
import { editDraft } from '../../store/actions/draft';

/** Undo for the draft's design. A visit to the Photo editor, which edits it directly, is one step. */
export default function useDesignHistory(design) {
    const dispatch = useDispatch();
    const history = useUndoHistory(design, (next) => dispatch(editDraft(next)));
    const focused = useIsFocused();
    const [beforeVisit, setBeforeVisit] = useState(null);

    if (!focused && !beforeVisit) setBeforeVisit(design);
    if (focused && beforeVisit) {
        setBeforeVisit(null);
        if (!isEqual(beforeVisit, design)) history.remember(beforeVisit);
    }
    return history;
}
