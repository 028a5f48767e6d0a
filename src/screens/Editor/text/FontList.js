import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import Label from '../../../components/Label';
import { fontsFor } from '../../../sticker/fonts/catalogue';
import common from '../../../styles/common';
import FontChip, { FONT_CHIP_WIDTH } from './FontChip';

const layoutOf = (fonts, index) => ({
    length: FONT_CHIP_WIDTH,
    offset: FONT_CHIP_WIDTH * index,
    index,
});

/** Each font shows the user's text. Only those near the screen are mounted, and so loaded. */
export default function FontList({ text, value, onChange }) {
    const settledText = useDeferredValue(text);
    const fonts = useMemo(() => fontsFor(settledText), [settledText]);
    const [startAt] = useState(() => Math.max(0, fonts.findIndex(({ id }) => id === value) - 1));

    return (
        <View role="group" aria-label="Font" style={common.field}>
            <Label kind="caption">Font</Label>
            <FlatList
                horizontal
                data={fonts}
                extraData={value}
                getItemLayout={layoutOf}
                initialScrollIndex={startAt}
                initialNumToRender={5}
                windowSize={3}
                keyboardShouldPersistTaps="handled"
                style={common.offTheEdge}
                showsHorizontalScrollIndicator={false}
                renderItem={({ item: { id, name, sample } }) => (
                    <FontChip
                        {...{ id, name, sample }}
                        selected={id === value}
                        onChoose={onChange}
                    />
                )}
            />
        </View>
    );
}
