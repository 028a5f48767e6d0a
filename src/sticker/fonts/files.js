const OFL = 'OFL-1.1';
const APACHE = 'Apache-2.0';
const NOTO = 'The Noto Project Authors';

function google(id, name, weight, { licence = OFL, holder = `The ${name} Project Authors` } = {}) {
    const folder = name.toLowerCase().replace(/ /g, '-');
    const file = `${name.replace(/ /g, '')}_${weight}.ttf`;
    return {
        id,
        name,
        licence,
        holder,
        fileAsset: `@expo-google-fonts/${folder}/${weight}/${file}`,
    };
}

/** The fonts on offer. `fileAsset` is the file's place in its npm package. */
export const FONTS = [
    google('lilita', 'Lilita One', '400Regular', { holder: 'Juan Montoreano' }),
    google('bangers', 'Bangers', '400Regular'),
    google('luckiest', 'Luckiest Guy', '400Regular', { holder: 'Astigmatic', licence: APACHE }),
    google('pacifico', 'Pacifico', '400Regular'),
    google('fredoka', 'Fredoka', '700Bold'),
    google('marker', 'Permanent Marker', '400Regular', { holder: 'Font Diner', licence: APACHE }),
    google('lobster', 'Lobster', '400Regular'),
    google('baloo', 'Baloo 2', '800ExtraBold'),
    google('bungee', 'Bungee', '400Regular'),
    google('chewy', 'Chewy', '400Regular', { holder: 'Font Diner', licence: APACHE }),
    google('anton', 'Anton', '400Regular'),
    google('creepster', 'Creepster', '400Regular', { holder: 'Font Diner' }),
    google('pixel', 'Press Start 2P', '400Regular'),
    google('rubik', 'Rubik', '800ExtraBold'),
    google('playpen', 'Playpen Sans', '800ExtraBold'),
    google('abril', 'Abril Fatface', '400Regular', { holder: 'TypeTogether' }),
    google('dancing', 'Dancing Script', '700Bold'),
    google('russo', 'Russo One', '400Regular', { holder: 'Jovanny Lemonad' }),
    google('rye', 'Rye', '400Regular', { holder: 'Sorkin Type Co' }),
    google('comfortaa', 'Comfortaa', '700Bold'),
    google('caveat', 'Caveat', '700Bold'),
    google('audiowide', 'Audiowide', '400Regular', { holder: 'Astigmatic' }),
    google('cinzel', 'Cinzel Decorative', '900Black', { holder: 'Natanael Gama' }),
    google('elite', 'Special Elite', '400Regular', { holder: 'Astigmatic', licence: APACHE }),
    google('marhey', 'Marhey', '700Bold'),
    google('cairo', 'Cairo', '900Black'),
    google('kalam', 'Kalam', '700Bold', { holder: 'Indian Type Foundry' }),
    google('kanit', 'Kanit', '800ExtraBold'),
    google('bengali', 'Noto Sans Bengali', '800ExtraBold', { holder: NOTO }),
    google('tamil', 'Noto Sans Tamil', '800ExtraBold', { holder: NOTO }),
];

export const EMOJI_FONT = {
    id: 'emoji',
    name: 'Twemoji',
    holder: 'Twitter, Inc. and other contributors',
    licence: 'OFL-1.1 AND CC-BY-4.0',
    fileAsset: 'twemoji-colr-font/twemoji.woff2',
    browserOnly: true,
};

/** Never offered, but drawn with. Phones leave out the `browserOnly` ones and use the system's. */
export const FALLBACK_FONTS = [
    google('noto', 'Noto Sans', '800ExtraBold', { holder: NOTO }),
    {
        id: 'symbols',
        name: 'DejaVu Sans',
        holder: 'Bitstream, Inc. and the DejaVu authors',
        licence: 'Bitstream-Vera',
        fileAsset: 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
        browserOnly: true,
    },
    EMOJI_FONT,
];
