import { coverCells, shownKm } from '../functions/domain/geo';
import { getService } from '../services';
import { fetchPage } from './database';
import { listenToPages } from './listeners';

export const SORT_ORDERS = {
    newest: ['createdAt', 'desc'],
    deadline: ['deadline', 'asc'],
    budget: ['budgetPaise', 'desc'],
};
const CARDS_PER_PAGE = 20;
// The cells cover more than the circle, so a query asks for more tasks than the page lacks.
const OVERFETCH_FACTOR = 1.4;
const MIN_QUERY_SIZE = 8;
const NEWEST_TASK_COUNT = 3;

/** `search` is { mode: 'nearby' | 'online', origin, radiusKm, category, sort }. */
function getSearchSource({ mode, origin, radiusKm, category, sort }) {
    const areaFilter =
        mode === 'online'
            ? ['mode', '==', 'online']
            : ['geohashPrefixes', 'array-contains-any', coverCells(origin, radiusKm)];
    const categoryFilters = category ? [['category', '==', category]] : [];
    return {
        path: 'tasks',
        filters: [['status', '==', 'open'], areaFilter, ...categoryFilters],
        order: [SORT_ORDERS[sort]],
    };
}

function matchesSearch(task, { mode, origin, radiusKm }) {
    const isInRange = mode === 'online' || shownKm(origin, task) <= radiusKm;
    return isInRange && task.deadline > getService('clock').now();
}

/** Returns `{ items, cursor, readCount }` with at least 20 tasks, unless the results end. */
export async function fetchBrowsePage(search, startCursor, fetchSourcePage = fetchPage) {
    const source = getSearchSource(search);
    const items = [];
    let cursor = startCursor;
    let readCount = 0;
    do {
        const missingCount = CARDS_PER_PAGE - items.length;
        const pageSize = Math.max(MIN_QUERY_SIZE, Math.ceil(missingCount * OVERFETCH_FACTOR));
        const page = await fetchSourcePage({ ...source, pageSize }, cursor);
        items.push(...page.items.filter((task) => matchesSearch(task, search)));
        readCount += page.items.length;
        cursor = page.cursor;
    } while (cursor && items.length < CARDS_PER_PAGE);
    return { items, cursor, readCount };
}

/** Calls `onNewTask` when a task that matches `search` is posted. Returns the unsubscribe function. */
export function listenToNewTasks(search, onNewTask) {
    let initialNewestTime;
    const { unsubscribe } = listenToPages(
        { ...getSearchSource({ ...search, sort: 'newest' }), pageSize: NEWEST_TASK_COUNT },
        ({ items }) => {
            initialNewestTime ??= items[0]?.createdAt ?? 0;
            if (
                items.some(
                    (task) => task.createdAt > initialNewestTime && matchesSearch(task, search),
                )
            ) {
                onNewTask();
            }
        },
        // The list runs the same query and shows its error.
        () => {},
    );
    return unsubscribe;
}
