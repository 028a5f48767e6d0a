import { Image } from 'expo-image';
import { memo } from 'react';

function Thumbnail({ uri, size, fit }) {
    return (
        <Image
            source={uri ? { uri } : null}
            accessibilityLabel=""
            contentFit={fit}
            cachePolicy="none"
            draggable={false}
            style={{ width: size, height: size }}
        />
    );
}

// A new `source` object makes the image load again, at every step of a slider.
export default memo(Thumbnail);
