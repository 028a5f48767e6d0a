import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { uniqueName } from '../pack/names';
import { styleOf } from '../sticker/record';
import { packHolding, packNames, stickersOf, traySticker } from './packRecord';
import { firstDesign } from './stickerRecord';

export const selectLibrary = (state) => state.library.stored;

export const selectLibraryStatus = (state) => state.library.status;

export const selectLibraryProblem = (state) => state.library.problem;

export const selectPreferences = (state) => selectLibrary(state).preferences;

export const selectDraft = (state) => state.draft;

/** Newest first. */
export const selectPacks = createSelector([(state) => selectLibrary(state).packs], (packs) =>
    sortBy(Object.values(packs), 'createdAt').reverse(),
);

export const selectPack = (state, packId) => selectLibrary(state).packs[packId];

export const selectSticker = (state, stickerId) =>
    packHolding(selectLibrary(state), stickerId)?.stickers[stickerId];

export const selectPackStickers = createSelector([selectPack], (pack) =>
    pack ? stickersOf(pack) : [],
);

/** The tray icon to show: for a sticker, its full-size preview. */
export function selectTrayUri(state, packId) {
    const pack = selectPack(state, packId);
    return (pack && (pack.trayImageUri ?? traySticker(pack)?.previewUri)) ?? null;
}

export const selectSuggestedPackName = (state) =>
    uniqueName('My stickers', packNames(selectLibrary(state)));

/** The style of the sticker saved last in the pack; in an empty pack, one that moves. */
export const selectStartingStyle = createSelector([selectPack], (pack) => {
    const model = pack && (pack.stickers[pack.lastSavedId] ?? stickersOf(pack).pop());
    return styleOf(model ?? firstDesign());
});
