import { useEffect } from 'react';
import { listenToDocument } from '../helpers/listeners';
import { getSavedData, saveData } from '../stores/savedData';
import useRequestState from './useRequestState';

/**
 * Listens to the document of `source` ({ path, retention? }), or to nothing if it is null.
 * `data` is undefined until it is known, and null if the document is missing or not readable.
 */
export default function useDocument(source) {
    const { request, state, updateState, retry } = useRequestState(source);

    useEffect(() => {
        if (!request.input) {
            return undefined;
        }
        const { path, retention } = request.input;
        return listenToDocument(
            path,
            (data) => {
                saveData(retention, path, data);
                updateState({ data });
            },
            (error) => updateState({ error }),
        );
    }, [request, updateState]);

    const isFromCache = state.data === undefined;
    const data = isFromCache && source ? getSavedData(source.retention, source.path) : state.data;
    return { data, isFromCache, error: state.error, retry };
}
