import uniq from 'lodash/uniq';
import { commit } from './library';

const RECENT_COLORS = 8;

// A preference that cannot be stored is not worth interrupting the user for.
const changePreferences = (change) => (dispatch) =>
    dispatch(commit((library) => change(library.preferences))).catch(() => {});

export const rememberColor = (hex) =>
    changePreferences((preferences) => {
        const colors = uniq([hex.toUpperCase(), ...preferences.recentColors]);
        preferences.recentColors = colors.slice(0, RECENT_COLORS);
    });

export const setBackdrop = (backdrop) =>
    changePreferences((preferences) => {
        preferences.backdrop = backdrop;
    });
