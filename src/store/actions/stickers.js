import uniq from 'lodash/uniq';
import renderer from '../../api/renderer';
import { defaultEmojis, designOf, STICKER_LIMITS } from '../../sticker/record';
import { AppError, throwIfCancelled } from '../../utilities/errors';
import { newId } from '../../utilities/newId';
import { emojisIn } from '../../utilities/text';
import {
    destination,
    insertSticker,
    now,
    packHolding,
    removeSticker,
    requireRoom,
    requireSticker,
} from '../packRecord';
import { renderDesigns } from '../renderDesigns';
import { selectLibrary, selectPackStickers } from '../selectors';
import { firstDesign, newSticker, redesigned } from '../stickerRecord';
import { catchUp, commit, tidyFiles, withFiles } from './library';

/** Adds every design or none. `tray` is `{index}` of a design, or `{png}`. */
export const addStickers = ({ to, designs, tray }, progress) =>
    async function add(dispatch, getState) {
        requireRoom(selectLibrary(getState()), to, designs.length);
        return dispatch(
            withFiles(async (write) => {
                const rendered = await renderDesigns(designs, write, progress);
                const stickers = designs.map((design, at) => newSticker(design, rendered[at]));
                const chosenTray = tray && {
                    trayStickerId: stickers[tray.index]?.id ?? null,
                    trayImageUri: tray.png
                        ? await write('png', await renderer.trayIcon(tray.png))
                        : null,
                };
                return dispatch(
                    commit((library) => {
                        throwIfCancelled(progress?.signal);
                        const pack = destination(library, to, stickers.length);
                        for (const sticker of stickers) {
                            insertSticker(pack, sticker);
                            pack.lastSavedId = sticker.id;
                        }
                        Object.assign(pack, chosenTray);
                        return pack.id;
                    }),
                );
            }),
        );
    };

/** The copy shares the original's files, and in the same pack sits next to it. */
export const duplicateSticker = ({ stickerId, to }) =>
    commit((library) => {
        const sticker = requireSticker(library, stickerId);
        const pack = destination(library, to, 1);
        const copy = { ...sticker, id: newId(), createdAt: now(), updatedAt: now() };
        const isBeside = pack.id === sticker.packId;
        insertSticker(pack, copy, isBeside ? pack.stickerIds.indexOf(stickerId) + 1 : undefined);
        return pack.id;
    });

export const moveStickers = ({ stickerIds, to }) =>
    commit((library) => {
        const moving = uniq(stickerIds)
            .map((id) => requireSticker(library, id))
            .filter((sticker) => sticker.packId !== to.packId);
        const pack = destination(library, to, moving.length);
        for (const sticker of moving) {
            removeSticker(library.packs[sticker.packId], sticker.id);
            insertSticker(pack, sticker);
        }
        return pack.id;
    });

/** Resolves to a ticket for `undoDelete`. The files stay until `settleDelete`, or the next start. */
export const deleteSticker =
    (stickerId) =>
    (dispatch, getState, { keeper }) => {
        function remove(library) {
            // Taken from the store, since the ticket outlives the recipe's draft.
            const sticker = requireSticker(selectLibrary(getState()), stickerId);
            const pack = library.packs[sticker.packId];
            const index = pack.stickerIds.indexOf(stickerId);
            const wasTray = pack.trayStickerId === stickerId;
            removeSticker(pack, stickerId);
            return { sticker, index, wasTray };
        }
        return dispatch(commit(remove, (ticket) => keeper.undoable.add(ticket.sticker)));
    };

/** `to` is for a sticker whose pack has filled up or gone meanwhile. */
export const undoDelete =
    ({ sticker, index, wasTray }, to = { packId: sticker.packId }) =>
    (dispatch, getState, { keeper }) => {
        function restore(library) {
            if (packHolding(library, sticker.id)) return;
            const pack = destination(library, to, 1);
            insertSticker(pack, sticker, index);
            if (wasTray && !pack.trayImageUri) pack.trayStickerId ??= sticker.id;
        }
        return dispatch(commit(restore, () => keeper.undoable.delete(sticker)));
    };

export const settleDelete =
    ({ sticker }) =>
    async (dispatch, getState, { keeper }) => {
        // After the commits already waiting, one of which may be this ticket's Undo.
        await dispatch(catchUp());
        keeper.undoable.delete(sticker);
        await dispatch(tidyFiles());
    };

/** With no emoji, the tags go back to following the text. */
export const setStickerEmojis = ({ stickerId, emojis }) =>
    commit((library) => {
        const tags = uniq(emojis);
        const isEmoji = (tag) => emojisIn(tag)[0] === tag;
        if (tags.length > STICKER_LIMITS.emojis || !tags.every(isEmoji)) {
            throw new AppError('badEmojis', `Use 1 to ${STICKER_LIMITS.emojis} emoji`);
        }
        const sticker = requireSticker(library, stickerId);
        sticker.emojis = tags.length > 0 ? tags : defaultEmojis(sticker.text);
        sticker.updatedAt = now();
    });

/** Makes the stickers still, or gives them the effect of an animated sticker in their pack. */
export const matchStickers = ({ stickerIds, animated }, progress) =>
    async function match(dispatch, getState) {
        const state = getState();
        const effectIn = (packId) =>
            [...selectPackStickers(state, packId), firstDesign()].find((each) => each.animation)
                .animation;
        const odd = uniq(stickerIds)
            .map((id) => requireSticker(selectLibrary(state), id))
            .filter((sticker) => Boolean(sticker.animation) !== animated);
        const designs = odd.map((sticker) => ({
            ...designOf(sticker),
            animation: animated ? effectIn(sticker.packId) : null,
        }));

        function replace(library, rendered) {
            throwIfCancelled(progress?.signal);
            odd.forEach(({ id, renderedUri }, at) => {
                const pack = packHolding(library, id);
                // One that was edited or deleted meanwhile stays as the user left it.
                if (pack?.stickers[id].renderedUri !== renderedUri) return;
                pack.stickers[id] = redesigned(pack.stickers[id], designs[at], rendered[at]);
            });
        }
        await dispatch(
            withFiles(async (write) => {
                const rendered = await renderDesigns(designs, write, progress);
                await dispatch(commit((library) => replace(library, rendered)));
            }),
        );
    };
