import sharp from 'sharp';

export const GROUP_SIZE = { width: 600, height: 400 };

/** Left to right. Each is drawn as an oval of its own colour, so a crop shows which it holds. */
export const GROUP_FACES = [
    { x: 70, y: 150, w: 70, h: 90, roll: 0 },
    { x: 265, y: 100, w: 70, h: 90, roll: 15 },
    { x: 460, y: 160, w: 70, h: 90, roll: -10 },
];
const FACE_COLORS = ['#FF0000', '#00FF00', '#0000FF'];

const pngOf = async (shapes) => {
    const { width, height } = GROUP_SIZE;
    const svg = `<svg width="${width}" height="${height}">${shapes}</svg>`;
    return new Uint8Array(await sharp(Buffer.from(svg)).png().toBuffer());
};

/** Three ovals on grey. */
export function groupPhotoPng() {
    const ovals = GROUP_FACES.map(
        ({ x, y, w, h }, index) =>
            `<ellipse cx="${x + w / 2}" cy="${y + h / 2}" rx="${w / 2}" ry="${h / 2}" fill="${FACE_COLORS[index]}"/>`,
    );
    return pngOf(`<rect width="100%" height="100%" fill="#808080"/>${ovals.join('')}`);
}

/** An oval over the middle 60% of the width and height. */
export const ovalMaskPng = () => pngOf('<ellipse cx="50%" cy="50%" rx="30%" ry="30%"/>');
