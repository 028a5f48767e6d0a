import { createSlice } from '@reduxjs/toolkit';
import { libraryOpened } from './library';

/** The Editor's draft as it is now. Its stored copy, in the library, follows a moment later. */
const slice = createSlice({
    name: 'draft',
    initialState: null,
    reducers: {
        draftOpened: (draft, { payload }) => payload,
        draftEdited: (draft, { payload }) =>
            draft && { ...draft, design: { ...draft.design, ...payload }, status: 'draft' },
        phrasesTyped: (draft, { payload }) => draft && { ...draft, phrases: payload },
        draftTooHeavy: (draft) => draft && { ...draft, status: 'renderFailed' },
        draftClosed: () => null,
    },
    extraReducers: (builder) =>
        builder.addCase(
            libraryOpened,
            (draft, { payload }) => payload.library.drafts[payload.draftSlot] ?? null,
        ),
});

export const { draftOpened, draftEdited, phrasesTyped, draftTooHeavy, draftClosed } = slice.actions;
export default slice.reducer;
