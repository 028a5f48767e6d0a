import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Tabs from '../../../components/Tabs';
import { EFFECT_GROUPS } from '../../../sticker/effects/catalogue';
import { GUTTER } from '../../../styles/common';
import { EFFECT_COLUMNS } from './effectColumns';
import EffectTile from './EffectTile';

const GAP = 8;
const LARGEST_PITCH = 110;
const GROUP_TABS = EFFECT_GROUPS.map(({ id, name }) => ({ id, label: name }));

const columnOf = (effectId) =>
    EFFECT_COLUMNS.findIndex(({ effects }) => effects.some(({ id }) => id === effectId));

/** Scrolls sideways, so that the chosen effect's controls stay in view beneath it. */
export default function EffectGrid({ scene, width, playing, value, onChange }) {
    const scroller = useRef(null);
    // Part of a column shows at the edge, to say that there are more.
    const across = Math.max(4, Math.ceil(width / LARGEST_PITCH)) + 0.4;
    const pitch = Math.floor((width - GUTTER) / across);
    const [opening] = useState(() => Math.max(0, columnOf(value) - 2));
    const [first, setFirst] = useState(opening);

    useEffect(() => {
        scroller.current.scrollTo({ x: opening * pitch, animated: false });
    }, [opening, pitch]);

    function showGroup(id) {
        const x = EFFECT_COLUMNS.findIndex(({ group }) => group === id) * pitch;
        scroller.current.scrollTo({ x, animated: false });
    }

    const inSight = (column) => column >= first && column < first + across + 1;
    const { group } = EFFECT_COLUMNS[Math.min(first + 2, EFFECT_COLUMNS.length - 1)];

    return (
        <View style={look.grid}>
            <Tabs tabs={GROUP_TABS} value={group} onChange={showGroup} />
            <ScrollView
                ref={scroller}
                horizontal
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={50}
                onScroll={({ nativeEvent }) =>
                    setFirst(
                        Math.max(0, Math.floor((nativeEvent.contentOffset.x - GUTTER) / pitch)),
                    )
                }
                contentContainerStyle={look.columns}
            >
                {EFFECT_COLUMNS.map(({ effects, groupIndex }, column) => (
                    <View key={column} style={look.column}>
                        {effects.map((effect, row) => (
                            <EffectTile
                                key={effect.id}
                                effect={effect}
                                scene={inSight(column) ? scene : null}
                                size={pitch - GAP}
                                hue={groupIndex}
                                order={2 * column + row}
                                playing={playing}
                                selected={effect.id === value}
                                onPress={() => onChange(effect.id)}
                            />
                        ))}
                    </View>
                ))}
            </ScrollView>
        </View>
    );
}

const look = StyleSheet.create({
    grid: { gap: 8, marginHorizontal: -GUTTER, marginTop: -12 },
    columns: { gap: GAP, paddingHorizontal: GUTTER },
    column: { gap: 4 },
});
