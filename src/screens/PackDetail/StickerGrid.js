import Sortable from 'react-native-sortables';
import StickerTile, { DRAG_DELAY_MS } from './StickerTile';

const GAP = 8;
const LARGEST_TILE = 170;

export default function StickerGrid({ stickers, oddIds, width, scrollRef, onOpen, onReorder }) {
    const columns = Math.max(3, Math.ceil(width / LARGEST_TILE));

    return (
        <Sortable.Grid
            data={stickers}
            columns={columns}
            rowGap={GAP}
            columnGap={GAP}
            dragActivationDelay={DRAG_DELAY_MS}
            scrollableRef={scrollRef}
            itemEntering={null}
            itemExiting={null}
            onDragEnd={({ data }) => onReorder(data.map(({ id }) => id))}
            renderItem={({ item, index }) => (
                <StickerTile
                    sticker={item}
                    index={index}
                    odd={oddIds.includes(item.id)}
                    onPress={() => onOpen(item.id)}
                />
            )}
        />
    );
}
