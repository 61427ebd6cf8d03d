import { createUserStore } from './persistedStore';

const MAX_RECENT_ENTRIES = 60;

// Firestore's cache ends with the process, so the last results are copied here. A source's
// `retention` selects the store: 'pinned' entries stay, and the oldest 'recent' ones are evicted.
const STORES = {
    pinned: createUserStore('pinnedData', { entries: {} }),
    recent: createUserStore('recentData', { entries: {} }),
};

export function getSavedData(retention, key) {
    return STORES[retention]?.getState().entries[key];
}

export function saveData(retention, key, value) {
    const store = STORES[retention];
    if (!store || JSON.stringify(getSavedData(retention, key)) === JSON.stringify(value)) {
        return;
    }
    const otherEntries = Object.entries(store.getState().entries).filter(
        ([otherKey]) => otherKey !== key,
    );
    const keptEntries =
        retention === 'recent' ? otherEntries.slice(1 - MAX_RECENT_ENTRIES) : otherEntries;
    store.setState({ entries: Object.fromEntries([...keptEntries, [key, value]]) });
}

export function clearSavedData() {
    Object.values(STORES).forEach((store) => store.setState({ entries: {} }));
}
