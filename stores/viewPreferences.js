import { create } from 'zustand';
import { createUserStore } from './persistedStore';

export const useBrowseFilters = createUserStore('browseFilters', {
    mode: 'nearby',
    radiusKm: 5,
    category: null,
    sort: 'newest',
    isMapShown: false,
});

export const useHomeSegment = createUserStore('homeSegment', { segment: 'tasks' });

/** The position that Nearby measures from, or null for the home area. Task Detail uses it too. */
export const useLastOrigin = create(() => ({ origin: null }));
