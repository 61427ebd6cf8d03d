import { httpsCallable } from 'firebase/functions';
import { SECOND_MS } from '../functions/domain/durations';
import { getService } from '../services';
import { toRequestError } from './errors';

const CALL_TIMEOUT_MS = 30 * SECOND_MS;

/** Calls `action` of the callable `functionName`. Rejects with a RequestError. */
export async function callAction(functionName, action, input = {}) {
    const callable = httpsCallable(getService('firebase').functions, functionName, {
        timeout: CALL_TIMEOUT_MS,
    });
    try {
        return (await callable({ action, input })).data;
    } catch (error) {
        throw toRequestError(error);
    }
}
