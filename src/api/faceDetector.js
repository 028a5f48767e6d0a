import FaceDetection from '@react-native-ml-kit/face-detection';
import { arrangeFaces, detectionFailure } from '../photo/faces/arrange';
import files from './files';

// The defaults skip any face narrower than a tenth of the photo, which is most of a group.
const OPTIONS = { performanceMode: 'accurate', minFaceSize: 0.02 };

// ML Kit counts roll anticlockwise, and on iOS leaves it out when it has none.
const toFace = ({ frame, rotationZ = 0 }) => ({
    x: frame.left,
    y: frame.top,
    w: frame.width,
    h: frame.height,
    roll: 0 - rotationZ,
});

const faceDetector = {
    /** Boxes in the stored photo's pixels, each with the head's `roll` in degrees clockwise. */
    detect: async (name) => {
        try {
            const found = await FaceDetection.detect(await files.uri(name), OPTIONS);
            return arrangeFaces(found.map(toFace));
        } catch {
            throw detectionFailure();
        }
    },
};

export default faceDetector;
