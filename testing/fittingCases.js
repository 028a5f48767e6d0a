import { LONGEST_PHRASE } from './phrases';

/** What every effect must fit into 500 KB at its defaults. `photo` is an untouched layer. */
export const fittingCases = (photo) => ({
    'Hi 😀': { text: 'Hi 😀' },
    '100 characters': { text: LONGEST_PHRASE },
    'a captioned photo': { text: 'Good morning', photo },
});
