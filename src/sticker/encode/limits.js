const KB = 1024;

/** What WhatsApp accepts. Every bound is inclusive. */
export const FILE_LIMITS = {
    stillBytes: 100 * KB,
    animatedBytes: 500 * KB,
    trayBytes: 50 * KB,
    traySide: 96,
    minFrameMs: 8,
    maxClipMs: 10000,
};

export const FRAME_RATES = { best: 24, lowest: 10 };

export const TOO_HEAVY = 'Too heavy — shorten or simplify';
