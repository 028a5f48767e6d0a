/** Resolves to the worker's answer. A worker is asked one thing at a time. */
export const askWorker = (worker, question) =>
    new Promise((resolve, reject) => {
        worker.onmessage = ({ data }) =>
            'answer' in data ? resolve(data.answer) : reject(new Error(data.failure));
        worker.onerror = () => reject(new Error('A worker could not be loaded.'));
        worker.postMessage(question);
    });

/** The worker's side of `askWorker`. */
export function answerQuestions(answerTo) {
    self.onmessage = async ({ data }) => {
        try {
            self.postMessage({ answer: await answerTo(data) });
        } catch (error) {
            self.postMessage({ failure: String(error) });
        }
    };
}
