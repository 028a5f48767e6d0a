import { Skia } from '@shopify/react-native-skia';
import Users from 'lucide-react-native/icons/users';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Chip from '../../../components/Chip';
import { nearestQuarter } from '../../../photo/geometry';
import { faceThumbnail } from '../../../photo/thumbnails';
import palette from '../../../styles/palette';
import FaceNumber from '../FaceNumber';
import Strip from './Strip';
import Thumbnail from './Thumbnail';
import useThumbnails from './useThumbnails';

const TILE = 60;

export default function FaceStrip({ photo, layer, faces, chooseFace, view, setMode }) {
    const rotation = nearestQuarter(layer.crop.rotation);
    const makers = useMemo(
        () => faces.list.map((face) => () => faceThumbnail(Skia, photo.source, face, rotation)),
        [photo, faces.list, rotation],
    );
    const uris = useThumbnails(makers);

    return (
        <Strip label="People found" tileWidth={TILE} startAt={(layer.faceIndex ?? 0) + 1}>
            <Chip
                aria-label="Show everyone"
                selected={view === 'boxes'}
                onPress={() => setMode('boxes')}
                style={look.tile}
            >
                <Users size={26} color={palette.ink} aria-hidden />
            </Chip>
            {faces.list.map((face, index) => (
                <Chip
                    key={index}
                    aria-label={`Person ${index + 1}`}
                    selected={view !== 'boxes' && index === layer.faceIndex}
                    onPress={() => chooseFace(index)}
                    style={look.tile}
                >
                    <Thumbnail uri={uris[index]} size={TILE - 6} fit="cover" />
                    <FaceNumber index={index} style={look.number} />
                </Chip>
            ))}
        </Strip>
    );
}

const look = StyleSheet.create({
    tile: { width: TILE, height: TILE, paddingHorizontal: 0, borderWidth: 3, overflow: 'hidden' },
    number: { left: 0, bottom: 0 },
});
