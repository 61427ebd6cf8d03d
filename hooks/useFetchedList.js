import { useEffect, useRef } from 'react';
import { getRetryDelayMs } from '../helpers/backoff';
import { toRequestError } from '../helpers/errors';
import { useIsOffline } from '../stores/connection';
import useRequestState from './useRequestState';

function createPageLoader(fetchNextPage, onChange) {
    let loaded = { items: [], cursor: undefined };
    let failureCount = 0;
    let isLoading = false;
    let isStopped = false;
    let timeoutId;

    function handlePage(page) {
        // An item whose sort value changed between two fetches is in both pages.
        const knownIds = new Set(loaded.items.map(({ id }) => id));
        const newItems = page.items.filter(({ id }) => !knownIds.has(id));
        loaded = { items: [...loaded.items, ...newItems], cursor: page.cursor };
        failureCount = 0;
        onChange({ items: loaded.items, hasMore: page.cursor !== null, error: null });
    }

    function handleError(error) {
        onChange({ error });
        if (error.reason === 'network') {
            failureCount += 1;
            timeoutId = setTimeout(loadMore, getRetryDelayMs(failureCount));
        }
    }

    async function loadMore() {
        if (isLoading || loaded.cursor === null) {
            return;
        }
        clearTimeout(timeoutId);
        isLoading = true;
        await fetchNextPage(loaded.cursor).then(
            (page) => !isStopped && handlePage(page),
            (error) => !isStopped && handleError(toRequestError(error)),
        );
        isLoading = false;
    }

    return {
        loadMore,
        resume: () => failureCount > 0 && loadMore(),
        stop() {
            isStopped = true;
            clearTimeout(timeoutId);
        },
    };
}

/**
 * Loads pages with `fetchPage(input, cursor)`, a stable function that returns `{ items, cursor }`.
 * Loads nothing while `input` is null. Network failures are retried with exponential backoff.
 */
export default function useFetchedList(fetchPage, input) {
    const { request, state, updateState, retry } = useRequestState(input);
    const isOffline = useIsOffline();
    const loaderRef = useRef(null);

    useEffect(() => {
        if (!request.input) {
            return undefined;
        }
        loaderRef.current = createPageLoader(
            (cursor) => fetchPage(request.input, cursor),
            updateState,
        );
        loaderRef.current.loadMore();
        return loaderRef.current.stop;
    }, [fetchPage, request, updateState]);

    useEffect(() => {
        if (!isOffline) {
            loaderRef.current?.resume();
        }
    }, [isOffline]);

    return { ...state, loadMore: () => loaderRef.current?.loadMore(), retry };
}
