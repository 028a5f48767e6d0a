import uniqueId from 'lodash/uniqueId';
import { useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';
import common from '../../styles/common';
import { coveredProps, useAnyPopupOpen } from '../popupStack';
import createFeedback from './createFeedback';
import Progress from './Progress';
import Question from './Question';
import Toast from './Toast';
import { FeedbackContext } from './useFeedback';

const VIEWS = { question: Question, progress: Progress, toast: Toast };

export default function FeedbackProvider({ children }) {
    const [shown, setShown] = useState([]);
    const covered = useAnyPopupOpen();

    const feedback = useMemo(
        () =>
            createFeedback((kind, props) => {
                const id = uniqueId();
                if (kind !== 'toast') Keyboard.dismiss();
                setShown((all) => [...all, { id, kind, props }]);
                return {
                    update: (changes) =>
                        setShown((all) =>
                            all.map((one) =>
                                one.id === id ? { id, kind, props: { ...props, ...changes } } : one,
                            ),
                        ),
                    close: () => setShown((all) => all.filter((one) => one.id !== id)),
                };
            }),
        [],
    );

    const latestToast = shown.findLast(({ kind }) => kind === 'toast');
    return (
        <FeedbackContext value={feedback}>
            <Portal.Host>
                <View style={common.fill} {...coveredProps(covered)}>
                    {children}
                </View>
                {shown.map(({ id, kind, props }) => {
                    const Shown = VIEWS[kind];
                    return <Shown key={id} replaced={id !== latestToast?.id} {...props} />;
                })}
            </Portal.Host>
        </FeedbackContext>
    );
}
