import { SECOND_MS } from '../functions/domain/durations';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Returns 1 s after the first failure, and twice as long after each further one. */
export function getRetryDelayMs(failureCount) {
    return Math.min(SECOND_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
