import { Skia } from '@shopify/react-native-skia';
import pick from 'lodash/pick';
import { useMemo } from 'react';
import GradientTile from '../../../components/GradientTile';
import { CUT_FIELDS } from '../../../photo/cut';
import { FILTERS } from '../../../photo/filters';
import { filterThumbnail } from '../../../photo/thumbnails';
import Hint from './Hint';
import ShareSlider from './ShareSlider';
import Strip from './Strip';
import Thumbnail from './Thumbnail';
import useThumbnails from './useThumbnails';

const TILE = 76;
const CHOICES = [{ id: null, name: 'Original' }, ...FILTERS];

export default function FiltersTool({ photo, layer, change }) {
    // The tiles are drawn again only when the cut changes, never as the intensity slides.
    const cutKey = JSON.stringify({ ...pick(layer, CUT_FIELDS), cutOut: photo.isCutOut(layer) });
    const makers = useMemo(() => {
        const cut = () => photo.cut(JSON.parse(cutKey));
        return CHOICES.map(
            ({ id }) =>
                () =>
                    filterThumbnail(Skia, cut(), id),
        );
    }, [photo, cutKey]);
    const uris = useThumbnails(makers);
    const chosen = CHOICES.findIndex(({ id }) => id === layer.filterId);

    const choose = (filterId) => change({ filterId, filterIntensity: layer.filterIntensity || 1 });

    return (
        <>
            <Strip label="Filter presets" tileWidth={TILE} startAt={chosen}>
                {CHOICES.map(({ id, name }, index) => (
                    <GradientTile
                        key={name}
                        label={name}
                        size={TILE}
                        hue={index}
                        selected={index === chosen}
                        onPress={() => choose(id)}
                    >
                        <Thumbnail uri={uris[index]} size={TILE - 16} fit="contain" />
                    </GradientTile>
                ))}
            </Strip>
            {layer.filterId ? (
                <ShareSlider
                    label="Intensity"
                    value={layer.filterIntensity}
                    onChange={(filterIntensity, gesture) => change({ filterIntensity }, gesture)}
                />
            ) : (
                <Hint text="Choose a filter, then set how strong it is." />
            )}
        </>
    );
}
