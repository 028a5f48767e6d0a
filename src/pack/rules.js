export const PACK_LIMITS = { minStickers: 3, maxStickers: 30, nameUnits: 128, authorUnits: 128 };

export const isRendered = (sticker) => sticker.status === 'rendered';

const isAnimated = (sticker) => sticker.animation != null;

/**
 * What stands between these stickers and WhatsApp. The pack's kind is its majority's, or on a tie
 * its first sticker's; `oddIds` are the stickers of the other kind.
 */
export function packReadiness(stickers) {
    const rendered = stickers.filter(isRendered);
    const lead = 2 * rendered.filter(isAnimated).length - rendered.length;
    const animated = lead === 0 ? rendered.slice(0, 1).some(isAnimated) : lead > 0;
    const oddIds = rendered
        .filter((sticker) => isAnimated(sticker) !== animated)
        .map((sticker) => sticker.id);
    return {
        missing: Math.max(0, PACK_LIMITS.minStickers - rendered.length),
        mixed: oddIds.length > 0,
        oddIds,
        animated,
    };
}
