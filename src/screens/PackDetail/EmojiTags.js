import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import useFeedback from '../../components/feedback/useFeedback';
import TextField from '../../components/TextField';
import { STICKER_LIMITS } from '../../sticker/record';
import { setStickerEmojis } from '../../store/actions/stickers';
import { emojisIn } from '../../utilities/text';

/** The tags in what was typed, or null if it is neither tags nor blank. */
function tagsIn(typed) {
    const tags = uniq(emojisIn(typed));
    return tags.length <= STICKER_LIMITS.emojis && (tags.length > 0 || !typed.trim()) ? tags : null;
}

/** Saves as it is typed, whenever what is typed makes valid tags. Left blank, they follow the text. */
export default function EmojiTags({ sticker }) {
    const dispatch = useDispatch();
    const { attempt } = useFeedback();
    const [typed, setTyped] = useState(sticker.emojis.join(' '));

    function type(text) {
        setTyped(text);
        const emojis = tagsIn(text);
        if (emojis) {
            attempt(() => dispatch(setStickerEmojis({ stickerId: sticker.id, emojis })));
        }
    }

    return (
        <TextField
            label="Emoji tags"
            value={typed}
            onChangeText={type}
            placeholder={sticker.emojis.join(' ')}
            autoCorrect={false}
            problem={
                tagsIn(typed)
                    ? null
                    : `Use 1 to ${STICKER_LIMITS.emojis} emoji. WhatsApp finds the sticker by them.`
            }
        />
    );
}
