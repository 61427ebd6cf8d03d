import { useEffect, useMemo } from 'react';
import { fetchBrowsePage, listenToNewTasks } from '../helpers/browse';
import { getSavedData, saveData } from '../stores/savedData';
import { useAccount } from '../stores/session';
import { useBrowseFilters } from '../stores/viewPreferences';
import useFetchedList from './useFetchedList';
import useRequestState from './useRequestState';

const SAVED_TASK_COUNT = 20;

function useNewTaskSignal(search) {
    const { request, state, updateState, retry } = useRequestState(search);
    useEffect(
        () =>
            request.input
                ? listenToNewTasks(request.input, () => updateState({ hasNewTasks: true }))
                : undefined,
        [request, updateState],
    );
    return { hasNewTasks: Boolean(state.hasNewTasks), reset: retry };
}

/** The Browse list for the saved filters. It shows the last saved page until `origin` is known. */
export default function useBrowseFeed(origin) {
    const { mode, radiusKm, category, sort } = useBrowseFilters();
    const filters =
        mode === 'online' ? { mode, category, sort } : { mode, category, sort, radiusKm };
    const search = mode === 'online' ? filters : origin && { ...filters, origin };
    const list = useFetchedList(fetchBrowsePage, search);
    const newTaskSignal = useNewTaskSignal(search);

    const storageKey = `browse ${mode}`;
    const filterKey = JSON.stringify(filters);
    const { items } = list;
    useEffect(() => {
        if (items) {
            saveData('pinned', storageKey, {
                filterKey,
                origin,
                items: items.slice(0, SAVED_TASK_COUNT),
            });
        }
    }, [storageKey, filterKey, origin, items]);

    const savedPage = getSavedData('pinned', storageKey);
    const shownPage = !items && savedPage?.filterKey === filterKey ? savedPage : { items, origin };
    const { blockedIds } = useAccount();
    const shownItems = shownPage.items;
    const unblockedItems = useMemo(
        () => shownItems?.filter((task) => !blockedIds.includes(task.posterId)),
        [shownItems, blockedIds],
    );
    return {
        ...list,
        items: unblockedItems,
        origin: shownPage.origin,
        filterKey,
        hasNewTasks: newTaskSignal.hasNewTasks,
        retry() {
            list.retry();
            newTaskSignal.reset();
        },
    };
}
