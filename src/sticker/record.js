import { UNMOVED } from '../photo/layer';

export const STICKER_SIDE = 512;

export const STICKER_LIMITS = {
    textLength: 100,
    outlineWidth: { min: 0, max: 20 },
    durationMs: { min: 500, max: 8000 },
    emojis: 3,
};

/** What the user chooses about a sticker; the store adds its id, files and dates. */
export function newDesign(choices = {}) {
    return {
        text: '',
        fontId: 'lilita',
        fontColor: '#FFFFFF',
        outlineColor: '#342E37',
        outlineWidth: 12,
        textAlign: 'center',
        textTransform: UNMOVED,
        backgroundColor: null,
        photo: null,
        animation: null,
        ...choices,
    };
}
