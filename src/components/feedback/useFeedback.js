import { createContext, use } from 'react';

export const FeedbackContext = createContext(null);

/** `{ ask, tell, toast, attempt, run }`, as createFeedback describes them. */
export default function useFeedback() {
    return use(FeedbackContext);
}
