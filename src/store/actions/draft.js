import isEqual from 'lodash/isEqual';
import { designOf, newDesign } from '../../sticker/record';
import { AppError, throwIfCancelled } from '../../utilities/errors';
import { newId } from '../../utilities/newId';
import {
    destination,
    insertSticker,
    now,
    packHolding,
    requireRoom,
    requireSticker,
} from '../packRecord';
import { renderDesigns } from '../renderDesigns';
import {
    selectDraft,
    selectLibrary,
    selectPack,
    selectPreferences,
    selectStartingStyle,
    selectSticker,
    selectSuggestedPackName,
} from '../selectors';
import {
    draftClosed,
    draftEdited,
    draftOpened,
    draftTooHeavy,
    phrasesTyped,
} from '../slices/draft';
import { newSticker, redesigned } from '../stickerRecord';
import { commit, sweepFiles, withFiles } from './library';

// A second tap on Save joins the first.
const savesUnderWay = new WeakMap();

/**
 * Stores the draft as it is now, which every commit does. It never rejects: on a full disk the
 * draft is still in the Editor, and Save says what is wrong.
 */
export const flushDraft = () => (dispatch) => dispatch(commit(() => {})).catch(() => {});

const changeDraft =
    (action) =>
    (dispatch, getState, { saveDraftSoon }) => {
        dispatch(action);
        saveDraftSoon();
    };

export const editDraft = (designChanges) => changeDraft(draftEdited(designChanges));

export const setDraftPhrases = (text) => changeDraft(phrasesTyped(text));

/** Unsaved work on the same sticker is resumed. */
export const openDraft = ({ packId, stickerId = null }) =>
    async function open(dispatch, getState) {
        const state = getState();
        const draft = selectDraft(state);
        const isSame = draft?.packId === packId && draft.stickerId === stickerId;
        if (isSame && (draft.phrases || !isEqual(draft.design, draft.original))) return;

        const design = stickerId
            ? designOf(requireSticker(selectLibrary(state), stickerId))
            : newDesign(selectStartingStyle(state, packId));
        const opened = { id: newId(), packId, stickerId, design, original: design };
        dispatch(
            changeDraft(draftOpened({ ...opened, phrases: '', status: 'draft', openedAt: now() })),
        );
    };

export const discardDraft = () => async (dispatch) => {
    dispatch(draftClosed());
    await Promise.all([dispatch(flushDraft()), dispatch(sweepFiles())]);
};

/** Where a new sticker goes. If its pack has been deleted, the work is kept in a new one. */
export function homeOf(state, to) {
    if (to.newPack || selectPack(state, to.packId)) return to;
    const { author } = selectPreferences(state);
    return { newPack: { name: selectSuggestedPackName(state), author } };
}

/** An edit whose sticker has been deleted meanwhile is saved as a new sticker. */
function placeDraft(library, { stickerId, design }, to, rendered) {
    const holder = packHolding(library, stickerId);
    const pack = holder ?? destination(library, to, 1);
    const sticker = holder
        ? redesigned(holder.stickers[stickerId], design, rendered)
        : newSticker(design, rendered);
    if (holder) pack.stickers[stickerId] = sticker;
    else insertSticker(pack, sticker);
    pack.lastSavedId = sticker.id;
    return { packId: pack.id, stickerId: sticker.id };
}

const renderAndStore = (draft, to, progress) => (dispatch, getState) => {
    /** What remains of the Editor's draft: anything typed or opened since Save was tapped. */
    function remainder(saved) {
        const live = selectDraft(getState());
        if (live?.id !== draft.id) return live;
        return live.design === draft.design ? null : { ...live, ...saved, original: draft.design };
    }

    return dispatch(
        withFiles(async (write) => {
            const [rendered] = await renderDesigns([draft.design], write, progress);
            function store(library, draftSlot) {
                throwIfCancelled(progress?.signal);
                const saved = placeDraft(library, draft, homeOf(getState(), to), rendered);
                const rest = remainder(saved);
                if (rest) library.drafts[draftSlot] = rest;
                else delete library.drafts[draftSlot];
                return saved;
            }
            const close = (saved) => dispatch(draftOpened(remainder(saved)));
            return (await dispatch(commit(store, close))).packId;
        }),
    );
};

const save = (draft, to, progress) => async (dispatch, getState) => {
    const sticker = selectSticker(getState(), draft.stickerId);
    if (sticker && isEqual(designOf(sticker), draft.design)) {
        await dispatch(discardDraft());
        return sticker.packId;
    }
    if (!sticker) requireRoom(selectLibrary(getState()), homeOf(getState(), to), 1);

    try {
        const packId = await dispatch(renderAndStore(draft, to, progress));
        // Not awaited: it lists every file, and a save must cost the same however many there are.
        if (!selectDraft(getState())) dispatch(sweepFiles());
        return packId;
    } catch (error) {
        const isCurrent = selectDraft(getState())?.design === draft.design;
        if (error.code === 'tooHeavy' && isCurrent) dispatch(changeDraft(draftTooHeavy()));
        throw error;
    }
};

/** Resolves to the id of the sticker's pack. After a failure the draft and the old sticker stay. */
export const saveDraft = ({ to } = {}, progress) =>
    async function saveOnce(dispatch, getState) {
        const draft = selectDraft(getState());
        if (!draft) throw new AppError('noDraft', 'There is nothing to save');
        const { original } = draft;
        if (!savesUnderWay.has(original)) {
            const saving = dispatch(save(draft, to ?? { packId: draft.packId }, progress));
            savesUnderWay.set(
                original,
                saving.finally(() => savesUnderWay.delete(original)),
            );
        }
        return savesUnderWay.get(original);
    };
