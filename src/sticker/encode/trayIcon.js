import { AppError } from '../../utilities/errors';
import { FILE_LIMITS } from './limits';
import { pngOf } from './rasterizer';

// Skia's FilterMode and MipmapMode. Without mipmaps, shrinking a photo this far leaves only noise.
const LINEAR = 1;

/** Centres an encoded image in the tray's square. Even uncompressed, that is within its limit. */
export function drawTrayIcon(Skia, imageBytes) {
    const data = Skia.Data.fromBytes(imageBytes);
    const image = Skia.Image.MakeImageFromEncoded(data);
    const side = FILE_LIMITS.traySide;
    const surface = Skia.Surface.Make(side, side);
    try {
        if (!image) throw new AppError('unreadableImage', "Couldn't read this picture");
        const whole = Skia.XYWHRect(0, 0, image.width(), image.height());
        const scale = side / Math.max(whole.width, whole.height);
        const width = Math.max(1, whole.width * scale);
        const height = Math.max(1, whole.height * scale);
        const place = Skia.XYWHRect((side - width) / 2, (side - height) / 2, width, height);
        const canvas = surface.getCanvas();
        canvas.clear(Skia.Color('#00000000'));
        canvas.drawImageRectOptions(image, whole, place, LINEAR, LINEAR);
        return pngOf(surface);
    } finally {
        image?.dispose();
        data.dispose();
        surface.dispose();
    }
}
