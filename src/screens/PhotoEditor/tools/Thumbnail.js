import { Image } from 'expo-image';

export default function Thumbnail({ uri, size, fit }) {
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
