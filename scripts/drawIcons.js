// Draws the app's pictures into assets/: node scripts/drawIcons.js
const sharp = require('sharp');

const CRIMSON = '#E41366';
const MINT = '#94FEEC';
const INK = '#342E37';

// A winking sticker with a peeling corner, in a 100-unit square.
const BODY = 'M34 14H66A22 22 0 0 1 88 36V60L62 86H34A22 22 0 0 1 12 64V36A22 22 0 0 1 34 14Z';
const mascot = (edge) => `
    <g transform="rotate(-8 50 50)" stroke-linecap="round" stroke-linejoin="round">
        <path d="${BODY}" fill="${MINT}" stroke="${edge}" stroke-width="6"/>
        <path d="M88 60L62 86V76A16 16 0 0 1 78 60Z" fill="#FFF" stroke="${edge}" stroke-width="6"/>
        <ellipse cx="37" cy="41" rx="4.5" ry="6.5" fill="${INK}"/>
        <path d="M67 36L57 41L67 46" fill="none" stroke="${INK}" stroke-width="4.5"/>
        <path d="M33 55H59A13 13 0 0 1 33 55Z" fill="${INK}" stroke="${INK}" stroke-width="2"/>
        <path d="M39 65A8 6 0 0 1 53 65A12 12 0 0 1 39 65Z" fill="${CRIMSON}"/>
    </g>`;

const scaled = (scale, art) =>
    `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${art}</g>`;
const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${CRIMSON}"/>`;

const checkerboard = `
    <pattern id="squares" width="12.5" height="12.5" patternUnits="userSpaceOnUse">
        <rect width="12.5" height="12.5" fill="#FFF"/>
        <path d="M6.25 0h6.25v6.25H0v6.25h6.25z" fill="#E4E2E5"/>
    </pattern>
    <rect width="100" height="100" fill="url(#squares)"/>`;

const PICTURES = [
    ['icons/icon', 1024, ground(0) + scaled(0.8, mascot('#FFF'))],
    ['icons/adaptive-icon', 1024, scaled(0.56, mascot('#FFF'))],
    ['icons/splash', 1024, scaled(0.7, mascot('#FFF'))],
    ['icons/favicon', 96, ground(22) + scaled(0.86, mascot('#FFF'))],
    ['mascot', 400, mascot(CRIMSON)],
    ['checkerboard', 1024, checkerboard],
];

for (const [name, side, art] of PICTURES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100">${art}</svg>`;
    sharp(Buffer.from(svg)).png().toFile(`${__dirname}/../assets/${name}.png`);
}
