import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import { injectFault } from '../../../testing/faults';
import { makePack, moving, storedPhoto } from '../../../testing/library';
import { freshStore, restartStore, stopStores } from '../../../testing/store';
import { phone, servedSnapshot, waitAWhile } from '../../../testing/whatsAppSide';
import files from '../../api/files';
import whatsAppModule from '../../api/whatsAppModule';
import whatsAppPublisher from '../../api/whatsAppPublisher';
import { snapshotOf } from '../../pack/whatsApp/snapshot';
import { snapshotProblem } from '../../pack/whatsApp/validator';
import { AppError } from '../../utilities/errors';
import { selectPacks, selectPackStickers } from '../selectors';
import { editDraft, openDraft, saveDraft } from './draft';
import * as packs from './packs';
import * as stickers from './stickers';
import { addToWhatsApp, refreshWhatsApp, selectWhatsAppBadge } from './whatsapp';

jest.mock('../../api/files');
jest.mock('../../api/renderer');

let store;
let problems;
const run = (action) => store.dispatch(action);
const design = ({ text, flag }) => moving(text, flag ? {} : { animation: null });

// Each is given a pack, one of its stickers, another pack, some text, and a flag.
const ACTIONS = {
    newPack: ({ text }) => makePack(store, text, ['a', 'b', 'c']),
    add: (pick) => run(stickers.addStickers({ to: pick.own, designs: [design(pick)] })),
    fill: ({ own }) => run(stickers.addStickers({ to: own, designs: Array(26).fill(moving('x')) })),
    async edit({ packId, stickerId, ...pick }) {
        await run(openDraft({ packId, stickerId }));
        run(editDraft(design(pick)));
        await run(saveDraft());
    },
    duplicate: ({ stickerId, own }) => run(stickers.duplicateSticker({ stickerId, to: own })),
    move: ({ stickerId, to }) => run(stickers.moveStickers({ stickerIds: [stickerId], to })),
    async remove({ stickerId, flag }) {
        const ticket = await run(stickers.deleteSticker(stickerId));
        await run(flag ? stickers.settleDelete(ticket) : stickers.undoDelete(ticket));
    },
    match: ({ pack, flag }) =>
        run(stickers.matchStickers({ stickerIds: pack.stickerIds, animated: flag })),
    tag: ({ stickerId, flag }) =>
        run(stickers.setStickerEmojis({ stickerId, emojis: flag ? ['❤️', '🇧🇷'] : [] })),
    reorder: ({ packId, stickerId }) =>
        run(packs.reorderStickers({ packId, stickerIds: [stickerId] })),
    traySticker: ({ packId, stickerId }) => run(packs.setTraySticker({ packId, stickerId })),
    trayPhoto: async ({ packId }) =>
        run(packs.setTrayPhoto({ packId, sourceUri: (await storedPhoto()).sourceUri })),
    rename: ({ packId, text, flag }) =>
        run(packs.renamePack({ packId, name: text, author: flag ? '' : text })),
    deletePack: ({ packId }) => run(packs.deletePack(packId)),
    handOver({ packId, flag }) {
        phone.dialog = flag ? 'add' : 'cancel';
        return run(addToWhatsApp(packId));
    },
    removeInWhatsApp: ({ pack }) =>
        phone.apps['com.whatsapp'].packs.delete(pack.whatsappIdentifier),
    restart: async () => (store = await restartStore()),
};

const step = fc.record({
    action: fc.constantFrom('handOver', 'edit', 'remove', ...Object.keys(ACTIONS)),
    picks: fc.tuple(fc.nat(9), fc.nat(29), fc.nat(9)),
    text: fc.oneof(
        fc.string({ unit: 'grapheme', minLength: 1 }),
        fc.constantFrom('👨‍👩‍👧'.repeat(100), '😀'.repeat(64), 'a,b\tc\n', '\ud83d'),
    ),
    flag: fc.integer({ min: 0, max: 3 }).map(Boolean),
    fault: fc.option(fc.tuple(fc.constantFrom('failure', 'full disk'), fc.nat(6)), { freq: 2 }),
    returns: fc.boolean(),
});

async function perform({ action, picks, text, flag, fault }) {
    const all = selectPacks(store.getState());
    if (all.length === 0) return ACTIONS.newPack({ text: 'Again' });
    const pack = all[picks[0] % all.length];
    const stickerId = pack.stickerIds[picks[1] % pack.stickerIds.length];
    const targets = { own: { packId: pack.id }, to: { packId: all[picks[2] % all.length].id } };
    const injected = fault && action !== 'restart' ? injectFault(...fault) : null;
    try {
        await ACTIONS[action]({ pack, packId: pack.id, stickerId, ...targets, text, flag });
    } catch (error) {
        if (!(error instanceof AppError)) throw error;
    } finally {
        injected?.remove();
    }
    return injected?.hit;
}

async function judge(snapshot) {
    const problem = await snapshotProblem(snapshot, files.read);
    if (problem) problems.push(problem);
}

async function judgeServed() {
    if (!whatsAppPublisher.keepsReading) return;
    for (const { snapshot } of await whatsAppPublisher.served()) await judge(snapshot);
}

const currentSnapshots = () =>
    selectPacks(store.getState()).map((pack) => ({
        pack,
        snapshot: snapshotOf(pack, selectPackStickers(store.getState(), pack.id)),
    }));

function expectChangesRaiseVersions(before) {
    for (const { pack, snapshot } of currentSnapshots()) {
        const earlier = before.find((each) => each.pack.id === pack.id)?.snapshot;
        if (earlier && !isEqual(earlier, snapshot)) {
            expect(snapshot.version).toBeGreaterThan(earlier.version);
        }
    }
}

async function expectWhatsAppUpToDate({ badges }) {
    for (const { pack, snapshot } of currentSnapshots()) {
        const listed = phone.apps['com.whatsapp'].packs.has(pack.whatsappIdentifier);
        const valid = !(await snapshotProblem(snapshot, files.read));
        if (listed)
            expect(await servedSnapshot(pack)).toEqual(valid ? snapshot : expect.anything());
        const truth = listed ? (valid ? 'added' : 'outdated') : null;
        if (badges) expect(selectWhatsAppBadge(store.getState(), pack.id)).toBe(truth);
    }
}

/** Runs `check` right after each call of `api[method]`, so also in the middle of an action. */
function watch(api, method, check) {
    const original = api[method];
    api[method] = async (...args) => {
        const result = await original(...args);
        await check(...args);
        return result;
    };
}

afterAll(stopStores);

test('whatever the user does, WhatsApp is given only valid packs, and the latest', async () => {
    let handOvers = 0;
    watch(files, 'remove', judgeServed);
    watch(whatsAppModule, 'writeEntry', judgeServed);
    watch(whatsAppPublisher, 'add', (snapshot) => judge(snapshot).then(() => handOvers++));

    async function play(steps) {
        problems = [];
        whatsAppModule.reset();
        store = await freshStore();
        await run(addToWhatsApp((await makePack(store, 'First', [...'abcd'])).id));
        await makePack(store, 'Second', [...'abc']);

        for (const each of steps) {
            const before = currentSnapshots();
            const faulted = await perform(each);
            const returns = each.returns || faulted === true;
            waitAWhile();
            if (returns) await run(refreshWhatsApp());
            expect(problems).toEqual([]);
            expectChangesRaiseVersions(before);
            if (whatsAppPublisher.keepsReading) await expectWhatsAppUpToDate({ badges: returns });
        }
    }

    const sequences = fc.array(step, { minLength: 10, maxLength: 25, size: 'max' });
    await fc.assert(fc.asyncProperty(sequences, play), { seed: 5, numRuns: 40 });
    expect(handOvers).toBeGreaterThan(60);
});
