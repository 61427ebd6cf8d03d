import { useEffect } from 'react';
import useRequestState from './useRequestState';

/** Returns `{ data, error, retry }` for `fetchValue(input)`. `fetchValue` must be a stable function. */
export default function useAsyncValue(fetchValue, input) {
    const { request, state, updateState, retry } = useRequestState(input);
    useEffect(() => {
        let isCurrent = true;
        fetchValue(request.input).then(
            (data) => isCurrent && updateState({ data }),
            (error) => isCurrent && updateState({ error }),
        );
        return () => {
            isCurrent = false;
        };
    }, [fetchValue, request, updateState]);
    return { ...state, retry };
}
