import { drawnImage, drawStretched, scoped, sizeOf, sizeWithin } from '../../photo/skia';
import { AppError } from '../../utilities/errors';
import { FILE_LIMITS } from './limits';

const SIDE = FILE_LIMITS.traySide;

/** Centres an encoded image in the tray's square. Even uncompressed, that is within its limit. */
export const drawTrayIcon = (Skia, imageBytes) =>
    scoped((own) => {
        const image = Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(imageBytes)));
        if (!image) throw new AppError('unreadableImage', "Couldn't read this picture");
        const { width, height } = sizeWithin(sizeOf(own(image)), SIDE);
        const [x, y] = [width, height].map((length) => Math.floor((SIDE - length) / 2));
        const icon = drawnImage(Skia, { width: SIDE, height: SIDE }, (canvas) =>
            drawStretched(canvas, image, { x, y, width, height }),
        );
        return own(icon).encodeToBytes();
    });
