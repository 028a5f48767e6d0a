import { requireNativeModule } from 'expo';
import { sizeWithin } from '../photo/skia';

const SIDE = 1024;

// iOS, whose Vision framework has the model. Android and browsers have files of their own.
const subjectModel = {
    /** The size in which the model wants a picture of `size`. */
    sizeFor: (size) => sizeWithin(size, SIDE),

    /** One byte a pixel, from 0 for background to 255 for subject. */
    segment: ({ rgba, width, height }) =>
        requireNativeModule('SubjectCutout').segment(rgba, width, height),
};

export default subjectModel;
