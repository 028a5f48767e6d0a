const OFL = 'OFL-1.1';
const APACHE = 'Apache-2.0';

function google(id, name, weight, licence = OFL) {
    const folder = name.toLowerCase().replace(/ /g, '-');
    const file = `${name.replace(/ /g, '')}_${weight}.ttf`;
    return { id, name, licence, fileAsset: `@expo-google-fonts/${folder}/${weight}/${file}` };
}

/** The fonts on offer. `fileAsset` is the file's place in its npm package. */
export const FONTS = [
    google('lilita', 'Lilita One', '400Regular'),
    google('bangers', 'Bangers', '400Regular'),
    google('luckiest', 'Luckiest Guy', '400Regular', APACHE),
    google('pacifico', 'Pacifico', '400Regular'),
    google('fredoka', 'Fredoka', '700Bold'),
    google('marker', 'Permanent Marker', '400Regular', APACHE),
    google('lobster', 'Lobster', '400Regular'),
    google('baloo', 'Baloo 2', '800ExtraBold'),
    google('bungee', 'Bungee', '400Regular'),
    google('chewy', 'Chewy', '400Regular', APACHE),
    google('anton', 'Anton', '400Regular'),
    google('creepster', 'Creepster', '400Regular'),
    google('pixel', 'Press Start 2P', '400Regular'),
    google('rubik', 'Rubik', '800ExtraBold'),
    google('playpen', 'Playpen Sans', '800ExtraBold'),
    google('abril', 'Abril Fatface', '400Regular'),
    google('dancing', 'Dancing Script', '700Bold'),
    google('russo', 'Russo One', '400Regular'),
    google('rye', 'Rye', '400Regular'),
    google('comfortaa', 'Comfortaa', '700Bold'),
    google('caveat', 'Caveat', '700Bold'),
    google('audiowide', 'Audiowide', '400Regular'),
    google('cinzel', 'Cinzel Decorative', '900Black'),
    google('elite', 'Special Elite', '400Regular', APACHE),
    google('marhey', 'Marhey', '700Bold'),
    google('cairo', 'Cairo', '900Black'),
    google('kalam', 'Kalam', '700Bold'),
    google('kanit', 'Kanit', '800ExtraBold'),
    google('bengali', 'Noto Sans Bengali', '800ExtraBold'),
    google('tamil', 'Noto Sans Tamil', '800ExtraBold'),
];

export const EMOJI_FONT = {
    id: 'emoji',
    name: 'Twemoji',
    licence: 'OFL-1.1 AND CC-BY-4.0',
    fileAsset: 'twemoji-colr-font/twemoji.woff2',
    browserOnly: true,
};

/** Never offered, but drawn with. Phones leave out the `browserOnly` ones and use the system's. */
export const FALLBACK_FONTS = [
    google('noto', 'Noto Sans', '800ExtraBold'),
    {
        id: 'symbols',
        name: 'DejaVu Sans',
        licence: 'Bitstream-Vera',
        fileAsset: 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
        browserOnly: true,
    },
    EMOJI_FONT,
];
