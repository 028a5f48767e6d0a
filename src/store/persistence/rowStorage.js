import storageRows from '../../api/storageRows';
import { AppError } from '../../utilities/errors';
import { newId } from '../../utilities/newId';
import { EMPTY_LIBRARY } from '../slices/library';

export const STATE_VERSION = 1;

const INDEX_KEY = 'library';
const TABLES = ['packs', 'drafts'];
const UNTOUCHED = 'Nothing has been changed or deleted.';

const isRowKey = (key) => TABLES.includes(key.split('/')[0]);

const indexText = (preferences, rows) =>
    JSON.stringify({ version: STATE_VERSION, preferences, rows });

function parseIndex(text) {
    const index = JSON.parse(text);
    if (index.version > STATE_VERSION) {
        throw new AppError(
            'newerLibrary',
            'Your packs were saved by a newer version of this app',
            `Update the app to open them. ${UNTOUCHED}`,
        );
    }
    if (index.version !== STATE_VERSION || !index.preferences) throw new Error('Damaged index');
    return index;
}

function parseRow(key, text) {
    const record = JSON.parse(text);
    const isWhole = key.startsWith('packs/')
        ? record.stickerIds.every((id) => record.stickers[id])
        : record.design;
    if (!isWhole) throw new Error(`${key} is damaged`);
    // Immer stops at a frozen object, and would otherwise walk every lasso point of every pack.
    return Object.freeze(record);
}

/**
 * The storage engine under redux-persist. Each pack and draft is a row, and a row is never
 * rewritten: a change is stored under a new key, and takes effect when the one index row that
 * lists the keys is replaced. So a change to any number of packs happens wholly or not at all.
 */
export function createRowStorage() {
    // What storage is known to hold: `records` maps row keys to their contents. Until a read has
    // succeeded it is null and nothing is written.
    let stored = null;
    let failure = null;

    async function readChanges() {
        const [text] = await storageRows.read([INDEX_KEY]);
        if (stored?.text === text) return stored;
        if (text === null) {
            if ((await storageRows.keys()).some(isRowKey)) throw new Error('The index is missing');
            return { text, library: EMPTY_LIBRARY, records: new Map() };
        }

        const { preferences, rows } = parseIndex(text);
        const known = new Map(stored?.records);
        const unread = rows.filter((key) => !known.has(key));
        const texts = unread.length > 0 ? await storageRows.read(unread) : [];
        unread.forEach((key, at) => known.set(key, parseRow(key, texts[at])));

        const library = { packs: {}, drafts: {}, preferences };
        for (const key of rows) {
            const [table, id] = key.split('/');
            library[table][id] = known.get(key);
        }
        return { text, library, records: new Map(rows.map((key) => [key, known.get(key)])) };
    }

    async function read() {
        try {
            stored = await readChanges();
            return stored.library;
        } catch (error) {
            if (error instanceof AppError) throw error;
            throw new AppError('unreadableLibrary', "Couldn't open your packs", UNTOUCHED);
        }
    }

    // A row that is left over does no harm, and goes at the next start.
    async function discard(keys) {
        if (keys.length > 0) await storageRows.remove(keys).catch(() => {});
    }

    async function writeIndex(text) {
        await storageRows.write([[INDEX_KEY, text]]);
        stored = { ...stored, text };
    }

    async function write(library) {
        const before = stored.records;
        const keyOf = new Map([...before].map(([key, record]) => [record, key]));
        const records = new Map(
            TABLES.flatMap((table) =>
                Object.entries(library[table]).map(([id, record]) => [
                    keyOf.get(record) ?? `${table}/${id}/${newId()}`,
                    record,
                ]),
            ),
        );
        const added = [...records.keys()].filter((key) => !before.has(key));

        try {
            // With an index from the very first, rows without one can only mean damage.
            if (stored.text === null) await writeIndex(indexText(EMPTY_LIBRARY.preferences, []));
            if (added.length > 0) {
                await storageRows.write(
                    added.map((key) => [key, JSON.stringify(records.get(key))]),
                );
            }
            await writeIndex(indexText(library.preferences, [...records.keys()]));
        } catch (error) {
            await discard(added);
            throw error;
        }
        stored = { ...stored, library, records };
        await discard([...before.keys()].filter((key) => !records.has(key)));
    }

    return {
        read,

        getItem: async () => ({ library: await read() }),

        async setItem(key, { library }) {
            if (!stored || !library || library === stored.library) return;
            await write(library).catch((error) => (failure = error));
        },

        /** Throws unless `library` is what storage holds: a flush resolves either way. */
        confirm(library) {
            if (stored.library !== library) throw failure;
        },

        async clearStrayRows() {
            const keys = await storageRows.keys();
            await discard(keys.filter((key) => isRowKey(key) && !stored.records.has(key)));
        },
    };
}
