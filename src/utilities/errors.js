/** A failure told to the user as it stands: `message` is the headline, `detail` the cause. */
export class AppError extends Error {
    constructor(code, message, detail = null) {
        super(message);
        this.name = 'AppError';
        this.code = code;
        this.detail = detail;
    }
}

/** Stops long work once the user has cancelled it. React Native has no `throwIfAborted`. */
export function throwIfCancelled(signal) {
    if (signal?.aborted) throw new AppError('cancelled', 'Cancelled');
}
