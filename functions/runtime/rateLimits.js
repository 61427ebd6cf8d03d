const { RequestError } = require('../domain/RequestError');
const { DAY_MS, HOUR_MS, SECOND_MS } = require('../domain/durations');
const { getRef } = require('./database');
const { addMs, getNow } = require('./time');

// Sliding windows of at most one day.
const RATE_LIMITS = {
    codePerPhone: [
        { maxCount: 1, windowMs: 30 * SECOND_MS },
        { maxCount: 5, windowMs: HOUR_MS },
        { maxCount: 10, windowMs: DAY_MS },
    ],
    // Loose, because carrier-grade NAT puts many phones behind one address.
    codePerIpAddress: [{ maxCount: 200, windowMs: HOUR_MS }],
    codeGuess: [{ maxCount: 20, windowMs: DAY_MS }],
    taskSave: [{ maxCount: 60, windowMs: DAY_MS }],
    taskEvent: [{ maxCount: 120, windowMs: HOUR_MS }],
    startCodeGuess: [
        { maxCount: 5, windowMs: HOUR_MS },
        { maxCount: 10, windowMs: DAY_MS },
    ],
    report: [{ maxCount: 20, windowMs: DAY_MS }],
    review: [{ maxCount: 60, windowMs: HOUR_MS }],
    order: [{ maxCount: 30, windowMs: HOUR_MS }],
    upload: [{ maxCount: 200, windowMs: DAY_MS }],
    payee: [{ maxCount: 10, windowMs: DAY_MS }],
    dataExport: [{ maxCount: 5, windowMs: DAY_MS }],
};

/** Counts one use of limit `name` by `subjectId`, or throws 'rateLimited' with the wait. */
async function consumeRateLimit(transaction, name, subjectId) {
    const now = getNow();
    const ref = getRef('rateLimits', `${name}_${subjectId}`);
    const storedTimes = (await transaction.get(ref))?.useTimes ?? [];
    const windows = RATE_LIMITS[name];
    const useTimes = storedTimes.filter((time) => now - time < windows.at(-1).windowMs);

    const waitMs = Math.max(
        ...windows.map(({ maxCount, windowMs }) =>
            useTimes.length < maxCount ? 0 : useTimes.at(-maxCount) + windowMs - now,
        ),
    );
    if (waitMs > 0) {
        throw new RequestError('rateLimited', { waitSecs: Math.ceil(waitMs / SECOND_MS) });
    }
    transaction.set(ref, { useTimes: [...useTimes, now.getTime()], deleteAt: addMs(now, DAY_MS) });
}

module.exports = { RATE_LIMITS, consumeRateLimit };
