const { DAY_MS, HOUR_MS, MINUTE_MS } = require('../domain/durations');
const { getRef, runTransaction } = require('./database');
const { addMs } = require('./time');

const WRITE_LIMITS = {
    message: { maxCount: 60, windowMs: MINUTE_MS },
    offer: { maxCount: 60, windowMs: HOUR_MS },
};
const MUTE_DURATION_MS = 10 * MINUTE_MS;

/**
 * Counts a write that the app made directly, which rules cannot count. Past the limit it sets
 * `mutedUntil`, which rules read. `writtenAt` identifies the write, so a repeat counts once.
 */
function countDirectWrite(name, userId, writtenAt) {
    const { maxCount, windowMs } = WRITE_LIMITS[name];
    const counterRef = getRef('rateLimits', `${name}_${userId}`);
    return runTransaction(async (transaction) => {
        const storedTimes = (await transaction.get(counterRef))?.useTimes ?? [];
        const knownTimes = [...new Set([...storedTimes, writtenAt.getTime()])];
        // The window ends at the newest write, because a trigger can arrive late.
        const newestWriteAt = new Date(Math.max(...knownTimes));
        const useTimes = knownTimes.filter((time) => newestWriteAt - time < windowMs);
        transaction.set(counterRef, { useTimes, deleteAt: addMs(newestWriteAt, DAY_MS) });
        if (useTimes.length > maxCount) {
            transaction.update(getRef('users', userId), {
                mutedUntil: addMs(newestWriteAt, MUTE_DURATION_MS),
            });
        }
    });
}

module.exports = { WRITE_LIMITS, countDirectWrite };
