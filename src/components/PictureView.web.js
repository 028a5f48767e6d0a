import { useLayoutEffect, useRef } from 'react';
import paintPicture from './canvas/paintPicture.web';

export default function PictureView({ picture, size }) {
    const element = useRef(null);
    useLayoutEffect(() => paintPicture(element.current, picture, size), [picture, size]);
    return <canvas ref={element} style={{ width: size, height: size }} />;
}
