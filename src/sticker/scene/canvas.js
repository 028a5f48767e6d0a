export const STICKER_SIDE = 512;
export const CENTRE = STICKER_SIDE / 2;

const inset = (by) => ({ x: by, y: by, w: STICKER_SIDE - 2 * by, h: STICKER_SIDE - 2 * by });

export const CANVAS = inset(0);
/** What the automatic layout fills, motion included. */
export const STAGE = inset(12);
/** What no frame may cross. The gap to STAGE absorbs what sampling a motion misses. */
export const FENCE = inset(3);
