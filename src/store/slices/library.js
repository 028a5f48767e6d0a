import { createSlice } from '@reduxjs/toolkit';

/** All that is stored. `drafts` holds the saved copy of each tab's draft. */
export const EMPTY_LIBRARY = Object.freeze({
    packs: {},
    drafts: {},
    preferences: { recentColors: [], backdrop: 'checker', author: '' },
});

const slice = createSlice({
    name: 'library',
    initialState: { status: 'loading', problem: null, draftSlot: null, stored: EMPTY_LIBRARY },
    reducers: {
        libraryOpening(state) {
            state.status = 'loading';
            state.problem = null;
        },
        libraryOpened(state, { payload }) {
            state.status = 'ready';
            state.draftSlot = payload.draftSlot;
            state.stored = payload.library;
        },
        libraryFailed(state, { payload }) {
            state.status = 'failed';
            state.problem = payload;
        },
        libraryStored(state, { payload }) {
            state.stored = payload;
        },
    },
});

export const { libraryOpening, libraryOpened, libraryFailed, libraryStored } = slice.actions;
export default slice.reducer;
