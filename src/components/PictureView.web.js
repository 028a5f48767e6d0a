import { useLayoutEffect, useRef } from 'react';
import { imageOf, showImage } from './canvas/painting.web';

export default function PictureView({ picture, size }) {
    const element = useRef(null);
    useLayoutEffect(() => showImage(element.current, imageOf(picture, size)), [picture, size]);
    return <canvas ref={element} style={{ width: size, height: size }} />;
}
