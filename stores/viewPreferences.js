import { createUserStore } from './persistedStore';

export const useBrowseFilters = createUserStore('browseFilters', {
    mode: 'nearby',
    radiusKm: 5,
    category: null,
    sort: 'newest',
    isMapShown: false,
});

export const useHomeSegment = createUserStore('homeSegment', { segment: 'tasks' });
