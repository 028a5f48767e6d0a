import { holdsSubject, maskPng, regionPixels } from '../photo/subject/mask';
import { AppError } from '../utilities/errors';
import files from './files';
import graphics from './graphics';
import subjectModel from './subjectModel';

const backgroundRemover = {
    /**
     * A PNG whose alpha is the subject's mask, to be stretched over `region` of the stored photo
     * (all of it by default), or null if there is no subject.
     */
    remove: async (name, region) => {
        try {
            const [Skia, photo] = await Promise.all([graphics.load(), files.read(name)]);
            const pixels = regionPixels(Skia, photo, region, subjectModel.sizeFor);
            const coverage = await subjectModel.segment(pixels);
            return holdsSubject(coverage, pixels) ? maskPng(Skia, coverage, pixels) : null;
        } catch {
            throw new AppError(
                'removerFailed',
                "Couldn't remove the background",
                'The cut-out model failed. Try again, or draw around the subject with the lasso.',
            );
        }
    },
};

export default backgroundRemover;
