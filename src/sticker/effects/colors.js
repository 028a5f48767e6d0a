export const RED = '#FF3B4E';
export const ORANGE = '#FF8A1F';
export const GOLD = '#FFD21F';
export const GREEN = '#3DDC68';
export const CYAN = '#22D3F5';
export const BLUE = '#3F7BFF';
export const VIOLET = '#B05CFF';
export const PINK = '#FF4FA3';
export const WHITE = '#FFFFFF';

export const SPECTRUM = [RED, ORANGE, GOLD, GREEN, CYAN, VIOLET];
export const PARTY = [PINK, GOLD, CYAN, GREEN, VIOLET, ORANGE];

/** The colour at any whole number, going round the list. */
export const colorAt = (colors, at) =>
    colors[((at % colors.length) + colors.length) % colors.length];
