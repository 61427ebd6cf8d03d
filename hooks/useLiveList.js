import { useEffect, useRef } from 'react';
import { listenToPages } from '../helpers/listeners';
import { getSavedData, saveData } from '../stores/savedData';
import useRequestState from './useRequestState';

export function getStorageKey({ path, filters = [] }) {
    return [path, ...filters.flat()].join(' ');
}

/**
 * Listens to the pages of `source` (see createPageQuery), or to nothing if it is null.
 * `items` is the saved first page until the server answers, and undefined if there is none.
 */
export default function useLiveList(source) {
    const { request, state, updateState, retry } = useRequestState(source);
    const listenerRef = useRef(null);

    useEffect(() => {
        if (!request.input) {
            return undefined;
        }
        const { retention, pageSize } = request.input;
        listenerRef.current = listenToPages(
            request.input,
            (result) => {
                saveData(retention, getStorageKey(request.input), result.items.slice(0, pageSize));
                updateState(result);
            },
            (error) => updateState({ error }),
        );
        return listenerRef.current.unsubscribe;
    }, [request, updateState]);

    const isFromCache = !state.items;
    return {
        items:
            isFromCache && source
                ? getSavedData(source.retention, getStorageKey(source))
                : state.items,
        hasMore: Boolean(state.hasMore),
        isFromCache,
        error: state.error,
        loadMore: () => listenerRef.current?.loadMore(),
        retry,
    };
}
