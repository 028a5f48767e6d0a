import { useState } from 'react';
import { useDispatch } from 'react-redux';
import useFeedback from '../../components/feedback/useFeedback';
import TextField from '../../components/TextField';
import { STICKER_LIMITS } from '../../sticker/record';
import { setStickerEmojis } from '../../store/actions/stickers';
import { emojisIn } from '../../utilities/text';

const areTags = (emojis) => emojis.length > 0 && emojis.length <= STICKER_LIMITS.emojis;

/** Saves as it is typed, whenever what is typed makes valid tags. */
export default function EmojiTags({ sticker }) {
    const dispatch = useDispatch();
    const { attempt } = useFeedback();
    const [typed, setTyped] = useState(sticker.emojis.join(' '));

    function type(text) {
        setTyped(text);
        const emojis = emojisIn(text);
        if (areTags(emojis)) {
            attempt(() => dispatch(setStickerEmojis({ stickerId: sticker.id, emojis })));
        }
    }

    return (
        <TextField
            label="Emoji tags"
            value={typed}
            onChangeText={type}
            autoCorrect={false}
            problem={
                areTags(emojisIn(typed))
                    ? null
                    : `Use 1 to ${STICKER_LIMITS.emojis} emoji. WhatsApp finds the sticker by them.`
            }
        />
    );
}
