import { createPicture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import PictureCanvas from './canvas/PictureCanvas';

/** Shows a sticker-sized picture in a square of `size`. The caller may dispose of it afterwards. */
export default function PictureView({ picture, size }) {
    // The canvas draws later and on another thread, so it gets a reference of its own.
    const held = useMemo(() => createPicture((canvas) => canvas.drawPicture(picture)), [picture]);
    return <PictureCanvas picture={held} size={size} />;
}
