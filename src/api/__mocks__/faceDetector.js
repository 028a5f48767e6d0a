import { GROUP_FACES } from '../../../testing/groupPhoto';

/** Finds the group photo's three faces; `detect.mockResolvedValueOnce([])` finds none. */
const faceDetector = { detect: jest.fn(async () => GROUP_FACES) };

export default faceDetector;
