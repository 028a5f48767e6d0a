import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import Root from '../src/screens/Root';
import { createPack } from '../src/store/actions/packs';
import { addStickers } from '../src/store/actions/stickers';
import { newAnimation } from '../src/sticker/effects/catalogue';
import { newDesign } from '../src/sticker/record';
import { freshStore, settle } from './store';

// For screen tests, which mock src/api/files and src/api/renderer.

// With no native views here, Reanimated would warn about every scroll view that it cannot find.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/** Lets effects, stored writes and timers of no delay finish. */
export const idle = () =>
    act(async () => {
        await settle();
        await new Promise((resolve) => setTimeout(resolve, 20));
    });

/** Mounts the whole app on `store`, or as a fresh install. Resolves to the store. */
export async function renderApp(store) {
    const running = store ?? (await freshStore());
    render(<Root store={running} />);
    await idle();
    return running;
}

export const find = (role, name) => screen.findByRole(role, { name }, { timeout: 8000 });

export async function press(name, role = 'button') {
    fireEvent.press(await find(role, name));
    await idle();
}

export async function type(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label, {}, { timeout: 8000 }), text);
    await idle();
}

/** Stores a pack with a sticker for each of `texts`. Resolves to its id. */
export async function seedPack(store, name, texts, { still = [] } = {}) {
    const packId = await store.dispatch(createPack({ name, author: '' }));
    const designs = texts.map((text) =>
        newDesign({ text, animation: still.includes(text) ? null : newAnimation('bounce') }),
    );
    await store.dispatch(addStickers({ to: { packId }, designs }));
    return packId;
}

/** Mounts the app and opens a pack made by `seedPack`. */
export async function renderPack(name, texts, options) {
    const store = await freshStore();
    const packId = await seedPack(store, name, texts, options);
    await renderApp(store);
    await press(new RegExp(`^${name}`));
    return { store, packId };
}
