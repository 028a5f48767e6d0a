const palette = {
    crimson: '#E41366',
    // Crimson itself falls short of WCAG AA as text on anything but white.
    crimsonText: '#B80E52',
    blush: '#FDE7F0',
    mint: '#94FEEC',
    mintWash: '#DDFFF9',
    ink: '#342E37',
    softInk: '#665F6A',
    offWhite: '#F5F5F5',
    grey: '#DDDDDD',
    white: '#FFFFFF',
    dim: 'rgba(52, 46, 55, 0.6)',
};

export default palette;
