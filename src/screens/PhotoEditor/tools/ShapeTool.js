import chunk from 'lodash/chunk';
import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Chip from '../../../components/Chip';
import { SHAPES } from '../../../photo/shapes';
import palette from '../../../styles/palette';
import Strip from './Strip';

const TILE = 68;
const ROWS = 2;
const CHOICES = [{ id: null, name: 'No shape' }, ...SHAPES];

export default function ShapeTool({ layer, change }) {
    const chosen = CHOICES.findIndex(({ id }) => id === layer.shapeId);

    const tile = ({ id, name, path }) => {
        const selected = id === layer.shapeId && !layer.lassoPath;
        const color = selected ? palette.crimson : palette.softInk;
        return (
            <Chip
                key={name}
                aria-label={name}
                selected={selected}
                onPress={() => change({ shapeId: id, lassoPath: null })}
                style={look.tile}
            >
                {path ? (
                    <Svg width={40} height={40} viewBox="0 0 100 100" aria-hidden>
                        <Path d={path} fill={color} />
                    </Svg>
                ) : (
                    <Ban size={32} color={color} aria-hidden />
                )}
            </Chip>
        );
    };

    return (
        <Strip label="Shapes" tileWidth={TILE} startAt={Math.floor(chosen / ROWS)}>
            {chunk(CHOICES, ROWS).map((column) => (
                <View key={column[0].name} style={look.column}>
                    {column.map(tile)}
                </View>
            ))}
        </Strip>
    );
}

const look = StyleSheet.create({
    column: { gap: 8 },
    tile: { width: TILE, height: TILE, paddingHorizontal: 0, borderRadius: 20 },
});
