import { pictureOf, writeAnimation } from '../../sticker/encode/container';
import { STICKER_SIDE } from '../../sticker/record';
import { throwIfCancelled } from '../../utilities/errors';

const fromBase64 = (text) => Uint8Array.from(Buffer.from(text, 'base64'));

// Plain crimson: a 512×512 WebP and a 96×96 PNG.
const WEBP = 'UklGRi4AAABXRUJQVlA4TCIAAAAv/8F/AAfQiZLXrP8BgUCyv/cMRfQ/4z//+c9//vOf//wf';
const PNG =
    'iVBORw0KGgoAAAANSUhEUgAAAGAAAABgAQMAAADYVuV7AAAAA1BMVEXkE2bMr8BZAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEklEQVQ4jWNgGAWjYBSMguEJAATgAAEohTyIAAAAAElFTkSuQmCC';

function fileFor({ animation }) {
    if (!animation) return fromBase64(WEBP);
    const frame = { picture: pictureOf(fromBase64(WEBP)), durationMs: 500 };
    return writeAnimation([frame, frame], { side: STICKER_SIDE, loop: true, opaque: true });
}

/** For a sticker that is too heavy: `renderer.render.mockResolvedValueOnce({ status: 'renderFailed' })`. */
const renderer = {
    render: jest.fn(async (design, { onProgress, signal } = {}) => {
        throwIfCancelled(signal);
        onProgress?.(1);
        const fps = design.animation ? 24 : 0;
        return { status: 'rendered', webp: fileFor(design), preview: fromBase64(PNG), fps };
    }),
    estimate: jest.fn(async ({ animation }) => ({
        bytes: (animation ? 310 : 31) * 1024,
        fps: animation ? 24 : 0,
        fits: true,
    })),
    trayIcon: jest.fn(async () => fromBase64(PNG)),
};

export default renderer;
