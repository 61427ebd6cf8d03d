import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const STORAGE_VERSION = 1;
const hydrations = [];
const userStores = [];
let hasStarted = false;

function getTypeName(value) {
    return Object.prototype.toString.call(value);
}

// Drops a stored field whose type differs from its default, so a damaged entry cannot stop the app.
function mergeStoredState(storedState, defaultState) {
    const validEntries = Object.entries(storedState ?? {}).filter(
        ([name, value]) =>
            defaultState[name] === null || getTypeName(value) === getTypeName(defaultState[name]),
    );
    return { ...defaultState, ...Object.fromEntries(validEntries) };
}

/** Creates a zustand store that is saved in AsyncStorage under `sameep.<name>`. */
export function createPersistedStore(name, defaultState) {
    if (hasStarted) {
        throw new Error(`Store "${name}" must be imported by stores/hydration.js`);
    }
    let finishHydration;
    hydrations.push(
        new Promise((resolve) => {
            finishHydration = resolve;
        }),
    );
    return create(
        persist(() => defaultState, {
            name: `sameep.${name}`,
            version: STORAGE_VERSION,
            storage: createJSONStorage(() => AsyncStorage),
            merge: (storedState) => mergeStoredState(storedState, defaultState),
            // Also called after a read or parse error, which leaves the default state.
            onRehydrateStorage: () => finishHydration,
        }),
    );
}

/** Creates a persisted store whose content belongs to the signed-in user. */
export function createUserStore(name, defaultState) {
    const store = createPersistedStore(name, defaultState);
    userStores.push(store);
    return store;
}

export function resetUserStores() {
    userStores.forEach((store) => store.setState(store.getInitialState(), true));
}

export function waitForHydration() {
    hasStarted = true;
    return Promise.all(hydrations);
}
