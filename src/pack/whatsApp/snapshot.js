import { defaultEmojis, STICKER_LIMITS } from '../../sticker/record';
import { cutToUnits, emojisIn } from '../../utilities/text';
import { isRendered, PACK_LIMITS, packReadiness } from '../rules';

// WhatsApp refuses a pack without a publisher.
const DEFAULT_PUBLISHER = 'Animated Sticker Maker';

export const accessibilityUnits = (animated) => (animated ? 255 : 125);

// Half a surrogate pair has no UTF-8 form, so neither phone could be handed it.
const oneLine = (text, maxUnits) =>
    cutToUnits(text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim(), maxUnits).trim();

function tagsOf(sticker) {
    const tags = emojisIn(sticker.emojis.join(' ')).slice(0, STICKER_LIMITS.emojis);
    return tags.length > 0 ? tags : defaultEmojis(sticker.text);
}

/** Everything WhatsApp sees of a pack, on any platform. Files are named, not held. */
export function snapshotOf(pack, stickers) {
    const { animated } = packReadiness(stickers);
    return {
        identifier: pack.whatsappIdentifier,
        name: oneLine(pack.name, PACK_LIMITS.nameUnits) || 'Stickers',
        publisher: oneLine(pack.author, PACK_LIMITS.authorUnits) || DEFAULT_PUBLISHER,
        version: pack.publishedVersion,
        animated,
        trayFile: pack.trayIconUri,
        stickers: stickers.filter(isRendered).map((sticker) => ({
            file: sticker.renderedUri,
            emojis: tagsOf(sticker),
            accessibilityText: oneLine(sticker.text, accessibilityUnits(animated)) || null,
        })),
    };
}

export const filesOfSnapshot = ({ trayFile, stickers }) => [
    trayFile,
    ...stickers.map((sticker) => sticker.file),
];
