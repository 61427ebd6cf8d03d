import { useCallback, useMemo, useReducer, useState } from 'react';
import useStableValue from './useStableValue';

const EMPTY_STATE = {};

/**
 * Holds the state of a request for `input`. A new `input`, or `retry()`, creates a new `request`
 * with empty state, so a result is never shown for another input.
 */
export default function useRequestState(input) {
    const stableInput = useStableValue(input);
    const [attemptCount, retry] = useReducer((count) => count + 1, 0);
    const request = useMemo(
        () => ({ input: stableInput, attemptCount }),
        [stableInput, attemptCount],
    );
    const [stored, setStored] = useState(null);
    const updateState = useCallback(
        (fields) =>
            setStored((previous) => ({
                request,
                state: { ...(previous?.request === request && previous.state), ...fields },
            })),
        [request],
    );
    return {
        request,
        state: stored?.request === request ? stored.state : EMPTY_STATE,
        updateState,
        retry,
    };
}
