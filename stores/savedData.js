import { createUserStore } from './persistedStore';

const MAX_ENTRY_COUNTS = { pinned: Infinity, recent: 80, chat: 30 };

// Firestore's cache ends with the process, so the last results are copied here. A source's
// `retention` selects the store: a full store evicts the entry that was saved longest ago.
const STORES = {
    pinned: createUserStore('pinnedData', { entries: {} }),
    recent: createUserStore('recentData', { entries: {} }),
    chat: createUserStore('chatData', { entries: {} }),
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
    const keptEntries = otherEntries.slice(1 - MAX_ENTRY_COUNTS[retention]);
    store.setState({ entries: Object.fromEntries([...keptEntries, [key, value]]) });
}

export function clearSavedData() {
    Object.values(STORES).forEach((store) => store.setState({ entries: {} }));
}
