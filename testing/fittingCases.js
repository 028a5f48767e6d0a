export const HUNDRED_CHARACTERS =
    'Whenever you feel like giving up, remember why you started, grab a big coffee and just keep going ok';

/** What every effect must fit into 500 KB at its defaults. `photo` is an untouched layer. */
export const fittingCases = (photo) => ({
    'Hi 😀': { text: 'Hi 😀' },
    '100 characters': { text: HUNDRED_CHARACTERS },
    'a captioned photo': { text: 'Good morning', photo },
});
