import { useRef, useState } from 'react';
import { toRequestError } from '../helpers/errors';

/**
 * Tracks an async user action. `run` ignores calls while one is in progress, never rejects, and
 * resolves with whether `action` succeeded.
 */
export default function useAction(action) {
    const [state, setState] = useState({ isRunning: false, error: null });
    // State updates too late to stop the second tap of a double tap.
    const isRunningRef = useRef(false);

    async function run(...args) {
        if (isRunningRef.current) {
            return false;
        }
        isRunningRef.current = true;
        setState({ isRunning: true, error: null });
        try {
            await action(...args);
            setState({ isRunning: false, error: null });
            return true;
        } catch (error) {
            setState({ isRunning: false, error: toRequestError(error) });
            return false;
        } finally {
            isRunningRef.current = false;
        }
    }

    return { ...state, run, getIsRunning: () => isRunningRef.current };
}
