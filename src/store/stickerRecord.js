import isEqual from 'lodash/isEqual';
import { newAnimation } from '../sticker/effects/catalogue';
import { defaultEmojis, designOf, newDesign } from '../sticker/record';
import { newId } from '../utilities/newId';
import { now } from './packRecord';

/** What a sticker follows when its pack has none to follow. */
export const firstDesign = () => newDesign({ animation: newAnimation('bounce') });

/** `rendered` holds the fields that come from rendering the design. */
export function newSticker(design, rendered) {
    const createdAt = now();
    return {
        id: newId(),
        ...designOf(design),
        emojis: design.emojis ?? defaultEmojis(design.text),
        ...rendered,
        createdAt,
        updatedAt: createdAt,
    };
}

export function redesigned(sticker, design, rendered) {
    const tagsFollowText = isEqual(sticker.emojis, defaultEmojis(sticker.text));
    return {
        ...sticker,
        ...designOf(design),
        emojis: tagsFollowText ? defaultEmojis(design.text) : sticker.emojis,
        ...rendered,
        updatedAt: now(),
    };
}
