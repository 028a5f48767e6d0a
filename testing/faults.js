import AsyncStorage from '@react-native-async-storage/async-storage';
import files from '../src/api/files';
import { writeFailure } from '../src/api/storageFailure';
import whatsAppModule from '../src/api/whatsAppModule';

const never = () => new Promise(() => {});
const DISK_FULL = new Error('database or disk is full (code 13 SQLITE_FULL)');

/**
 * Makes the `at`th write or removal from now on go wrong, whether of a row, a file or WhatsApp's
 * index. `kind` is 'failure' (that one fails), 'full disk' (no write succeeds from then on) or
 * 'kill' (nothing happens from then on, and a file is left half written).
 */
export function injectFault(kind, at = 1) {
    const fault = { hit: false, killed: null, remove: null };
    let onKill;
    fault.killed = new Promise((resolve) => (onKill = resolve));
    let count = 0;

    async function step({ needsSpace, onTorn }) {
        count += 1;
        if (count < at) return;
        fault.hit = true;
        if (kind === 'kill') {
            if (count === at) await onTorn?.();
            onKill();
            await never();
        }
        if (kind === 'failure' && count === at) throw new Error('Input/output error');
        if (kind === 'full disk' && needsSpace) throw DISK_FULL;
    }

    const undo = [];
    function intercept(api, method, replacement) {
        const original = api[method];
        api[method] = (...args) => replacement(original, ...args);
        undo.push(() => (api[method] = original));
    }
    const asOneStep =
        (needsSpace) =>
        async (original, ...args) => {
            await step({ needsSpace });
            return original(...args);
        };
    // One row at a time, as on iOS.
    const rowByRow = (needsSpace) => async (original, rows) => {
        for (const row of rows) await asOneStep(needsSpace)(original, [row]);
    };

    intercept(AsyncStorage, 'multiSet', rowByRow(true));
    intercept(AsyncStorage, 'multiRemove', rowByRow(false));
    intercept(files, 'remove', asOneStep(false));
    intercept(files, 'write', async (original, extension, bytes) => {
        const onTorn = () => original(extension, bytes.slice(0, 1));
        await step({ needsSpace: true, onTorn }).catch((error) => {
            throw writeFailure(error);
        });
        return original(extension, bytes);
    });
    intercept(whatsAppModule, 'writeEntry', asOneStep(true));
    intercept(whatsAppModule, 'removeEntry', asOneStep(false));

    fault.remove = () => undo.forEach((restore) => restore());
    return fault;
}

export const storedRows = async () =>
    Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** Everything that the app has stored, as plain data. */
export const captureDevice = async () => ({
    rows: await storedRows(),
    files: new Map(files.contents),
    served: new Map(whatsAppModule.phone.entries),
});

export async function restoreDevice(device) {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(Object.entries(device.rows));
    files.contents.clear();
    device.files.forEach((bytes, name) => files.contents.set(name, bytes));
    whatsAppModule.phone.entries = new Map(device.served);
}
