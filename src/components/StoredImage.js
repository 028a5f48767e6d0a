import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import files from '../api/files';

/** Shows a file from the document folder. It is decoration: its control carries the name. */
export default function StoredImage({ name, size, style }) {
    const [uri, setUri] = useState(null);

    useEffect(() => {
        let wanted = true;
        const show = (found) => wanted && setUri(found);
        // A file may be replaced while it is being looked up; the newer name follows.
        files.uri(name).then(show, () => show(null));
        return () => {
            wanted = false;
        };
    }, [name]);

    return (
        <Image
            source={uri}
            accessibilityLabel=""
            contentFit="contain"
            // Apple's own decoder gets the blending and speed of animated WebP wrong.
            useAppleWebpCodec={false}
            cachePolicy="memory"
            draggable={false}
            style={[{ width: size, height: size }, style]}
        />
    );
}
