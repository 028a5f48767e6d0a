/** Lets taps and drawing through in the middle of long work. */
export const breathe = () => new Promise((resolve) => setTimeout(resolve, 0));
