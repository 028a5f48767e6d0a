import { createNextState, freeze } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import files from '../../api/files';
import storageTabs from '../../api/storageTabs';
import { AppError } from '../../utilities/errors';
import { newId } from '../../utilities/newId';
import { withDerivedFields } from '../packRecord';
import { filesOf } from '../persistence/fileKeeper';
import { selectDraft, selectLibrary, selectLibraryStatus } from '../selectors';
import { libraryFailed, libraryOpened, libraryOpening, libraryStored } from '../slices/library';
import { serveToWhatsApp } from './whatsappServing';

// For housekeeping, which is tried again later and must not fail the user's action.
const ignore = () => {};

const failed = ({ message, detail = null }) => libraryFailed({ message, detail });

/** Runs `work` on the latest library, while nothing else changes it or removes a file. */
export const inTurn =
    (work) =>
    (dispatch, getState, { persistence }) =>
        persistence.inTurn(async () => {
            if (selectLibraryStatus(getState()) !== 'ready') {
                throw new AppError('libraryClosed', "Couldn't open your packs");
            }
            if (storageTabs.shareStorage) {
                const latest = await persistence.load(dispatch).catch((error) => {
                    if (error.code === 'newerLibrary') dispatch(failed(error));
                    throw error;
                });
                dispatch(libraryStored(latest));
            }
            return work();
        });

/** Waits for earlier commits, and shows what another tab has stored. */
export const catchUp = () => (dispatch) => dispatch(inTurn(ignore)).catch(ignore);

// WhatsApp is pointed at the new files before any old one goes.
const serveThenRemove =
    () =>
    async (dispatch, getState, { keeper }) => {
        const served = await dispatch(serveToWhatsApp());
        const { packs, drafts } = selectLibrary(getState());
        const records = [
            ...Object.values(packs),
            ...Object.values(drafts),
            selectDraft(getState()),
        ];
        await keeper.removeUnneeded(records.filter(Boolean), served);
    };

/** Removes the released files that nothing needs any more. */
export const tidyFiles = () => (dispatch) =>
    dispatch(inTurn(() => dispatch(serveThenRemove()))).catch(ignore);

/**
 * Removes every file that nothing needs: what a kill or a closed draft left. It waits for a later
 * chance while another tab is open, whose unsaved work cannot be seen from here.
 */
export const sweepFiles =
    (listing = files.list()) =>
    async (dispatch, getState, { keeper }) => {
        const releaseAll = async (names) => (await storageTabs.isAlone()) && keeper.release(names);
        await listing.then(releaseAll).catch(ignore);
        await dispatch(tidyFiles());
    };

/**
 * Runs `work(write)`, during which no file is removed. What it stores through `write` is removed
 * afterwards unless a record refers to it.
 */
export const withFiles =
    (work) =>
    async (dispatch, getState, { keeper }) => {
        async function write(extension, bytes) {
            const name = await files.write(extension, bytes);
            keeper.release([name]);
            return name;
        }
        try {
            return await keeper.pausedFor(() => work(write));
        } finally {
            await dispatch(tidyFiles());
        }
    };

const changedPackIds = (from, to) =>
    Object.keys(from.packs).filter((id) => from.packs[id] !== to.packs[id]);

function revise(before, recipe, { draftSlot, draft }) {
    let result;
    const changed = createNextState(before, (library) => {
        if (draft) library.drafts[draftSlot] = draft;
        else delete library.drafts[draftSlot];
        result = recipe(library, draftSlot);
    });
    const after = createNextState(changed, (library) => {
        for (const id of changedPackIds(changed, before)) {
            library.packs[id] = freeze(withDerivedFields(changed.packs[id], before.packs[id]));
        }
    });
    return { after, result };
}

async function requireNewFiles(before, after) {
    const names = changedPackIds(after, before).flatMap((id) => {
        const known = filesOf(before.packs[id] ?? {});
        return [...filesOf(after.packs[id])].filter((name) => !known.has(name));
    });
    if ((await Promise.all(names.map((name) => files.exists(name)))).includes(false)) {
        throw new AppError('fileGone', "One of this sticker's pictures has been deleted");
    }
}

/**
 * The one way to change what is stored. `recipe(library, draftSlot)` changes an Immer draft, or
 * throws; the commit resolves to what it returns once the change is stored, and otherwise changes
 * nothing. `onStored` runs before any later commit does.
 */
export const commit =
    (recipe, onStored = ignore) =>
    (dispatch, getState, { persistence, keeper }) =>
        dispatch(
            inTurn(async () => {
                const state = getState();
                const before = selectLibrary(state);
                const { after, result } = revise(before, recipe, {
                    draftSlot: state.library.draftSlot,
                    draft: selectDraft(state),
                });
                if (after !== before) {
                    await requireNewFiles(before, after);
                    await persistence.save(dispatch, after, before);
                    dispatch(libraryStored(after));
                    for (const id of changedPackIds(before, after)) {
                        keeper.release(filesOf(before.packs[id]));
                    }
                }
                onStored(result);
                await dispatch(serveThenRemove()).catch(ignore);
                return result;
            }),
        );

/** The newest stored draft that no open tab is editing, or else a place for a new one. */
async function claimDraftSlot({ drafts }) {
    const newestFirst = sortBy(Object.keys(drafts), (slot) => drafts[slot].openedAt).reverse();
    for (const slot of [...newestFirst, newId()]) {
        if (await storageTabs.claim(slot)) return slot;
    }
}

/** Loads the library, and then clears leftovers. After a failure it can be dispatched again. */
export const openLibrary =
    () =>
    async (dispatch, getState, { persistence }) => {
        const isOpen = () => selectLibraryStatus(getState()) === 'ready';
        if (isOpen()) return;
        dispatch(libraryOpening());
        // Listed before the user can pick a photo, which no record would refer to yet.
        const listing = files.list().catch(() => []);
        try {
            await persistence.inTurn(async () => {
                if (isOpen()) return;
                const library = await persistence.load(dispatch);
                const draftSlot = getState().library.draftSlot ?? (await claimDraftSlot(library));
                dispatch(libraryOpened({ library, draftSlot }));
                await persistence.clearStrayRows().catch(ignore);
            });
        } catch (error) {
            dispatch(failed(error));
            return;
        }
        await dispatch(sweepFiles(listing));
    };
