import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { STICKER_SIDE } from '../../sticker/record';

/** `picture` is a picture, or a shared value that holds one. */
export default function PictureCanvas({ picture, size }) {
    return (
        <Canvas colorSpace="srgb" style={{ width: size, height: size }}>
            <Group transform={[{ scale: size / STICKER_SIDE }]}>
                <Picture picture={picture} />
            </Group>
        </Canvas>
    );
}
