import { normaliseDigits } from '../../functions/domain/text';
import { entries, toArea } from './areaList';
import { rankMatches } from './rankMatches';
import { splitWords } from './searchKeys';
import { findEntryAtPoint, listEntriesInBounds, listNearestNeighbours } from './spatialSearch';
import { loadTextIndex } from './textIndex';
import { findMatches } from './textSearch';

const DEFAULT_LIMIT = 10;
// Fuzzy matching allocates memory quadratic in the query's length.
const MAX_QUERY_LENGTH = 100;

function listSuggestedEntries(near, limit) {
    return near
        ? listNearestNeighbours(near, limit).map(({ entry }) => entry)
        : entries.slice(0, limit);
}

export async function searchAreas(query, { near, limit = DEFAULT_LIMIT } = {}) {
    const text = normaliseDigits(query).slice(0, MAX_QUERY_LENGTH);
    // A picker opens with a blank query, so the index is built before the first keystroke.
    const indexPromise = loadTextIndex();
    if (text === '') {
        return listSuggestedEntries(near, limit).map(toArea);
    }
    const words = splitWords(text);
    if (words.length === 0) {
        return [];
    }
    const matches = findMatches(await indexPromise, words);
    return rankMatches(matches, near).slice(0, limit).map(toArea);
}

export function findNearestArea(point) {
    return toArea(findEntryAtPoint(point));
}

export function listAreasInBounds(bounds, limit) {
    return listEntriesInBounds(bounds).slice(0, limit).map(toArea);
}
