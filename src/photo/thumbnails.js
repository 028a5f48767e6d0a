import { drawSource } from './cut';
import { faceCrop } from './faceCrop';
import { filterMatrix } from './filters';
import { enterSource } from './geometry';
import { drawnImage, drawStretched, matrixPaint, scoped, sizeOf, sizeWithin } from './skia';

const SIDE = 144;

const dataUri = (Skia, size, draw) =>
    scoped((own) => `data:image/png;base64,${own(drawnImage(Skia, size, draw)).encodeToBase64()}`);

export function faceThumbnail(Skia, source, face, rotation) {
    const crop = faceCrop(face, sizeOf(source), { padding: 0, rotation });
    const size = sizeWithin({ width: crop.w, height: crop.h }, SIDE);
    return dataUri(Skia, size, (canvas) => {
        canvas.scale(size.width / crop.w, size.height / crop.h);
        enterSource(canvas, crop);
        drawSource(canvas, source);
    });
}

export function filterThumbnail(Skia, cut, filterId) {
    const size = sizeWithin(sizeOf(cut), SIDE);
    const matrix = filterMatrix({ filterId, filterIntensity: 1 });
    return dataUri(Skia, size, (canvas, own) =>
        drawStretched(canvas, cut, size, matrix && matrixPaint(Skia, own, matrix)),
    );
}
