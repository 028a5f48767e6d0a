import { Skia } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useState } from 'react';
import PictureView from '../../../components/PictureView';
import { recorded } from '../../../photo/skia';
import { STICKER_SIDE } from '../../../sticker/record';

const SQUARE = { width: STICKER_SIDE, height: STICKER_SIDE };

/**
 * Shows what `draw(canvas, own)` draws on a sticker-sized canvas, again whenever `version` changes.
 * It draws after the touches that are waiting, so a fast drag skips steps instead of falling behind.
 */
export default function Drawing({ draw, version, size }) {
    const [picture, setPicture] = useState(null);
    const redraw = useEffectEvent(() => setPicture(recorded(Skia, SQUARE, draw)));

    useEffect(() => {
        const timer = setTimeout(() => redraw());
        return () => clearTimeout(timer);
    }, [version]);
    useEffect(() => () => picture?.dispose(), [picture]);

    return picture && <PictureView picture={picture} size={size} />;
}
