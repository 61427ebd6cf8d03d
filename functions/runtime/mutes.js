const { isDeepStrictEqual } = require('node:util');
const { DAY_MS, HOUR_MS, MINUTE_MS } = require('../domain/durations');
const { getRef, runTransaction } = require('./database');
const { addMs } = require('./time');

// `muteField` is the user's field that firestore.rules reads. A `setting` is any write to the
// user's own profile, account, read markers or push tokens.
const WRITE_LIMITS = {
    message: { maxCount: 60, windowMs: MINUTE_MS, muteField: 'mutedUntil' },
    offer: { maxCount: 60, windowMs: HOUR_MS, muteField: 'mutedUntil' },
    setting: { maxCount: 120, windowMs: MINUTE_MS, muteField: 'settingsMutedUntil' },
};
const MUTE_DURATION_MS = 10 * MINUTE_MS;

/**
 * Counts a write that the app made directly, which rules cannot count, and mutes `userId` past
 * the limit `name`. `documentId` and `writtenAt` identify the write, so a repeat counts once.
 */
function countDirectWrite(name, userId, { documentId, writtenAt }) {
    const { maxCount, windowMs, muteField } = WRITE_LIMITS[name];
    const counterRef = getRef('rateLimits', `${name}_${userId}`);
    const write = { documentId, time: writtenAt.getTime() };
    return runTransaction(async (transaction) => {
        const storedWrites = (await transaction.get(counterRef))?.writes ?? [];
        if (storedWrites.some((stored) => isDeepStrictEqual(stored, write))) {
            return;
        }
        const knownWrites = [...storedWrites, write];
        // The window ends at the newest write, because a trigger can arrive late.
        const newestWriteAt = new Date(Math.max(...knownWrites.map(({ time }) => time)));
        const writes = knownWrites.filter(({ time }) => newestWriteAt - time < windowMs);
        transaction.set(counterRef, {
            writes: writes.slice(-maxCount),
            deleteAt: addMs(newestWriteAt, DAY_MS),
        });
        if (writes.length > maxCount) {
            transaction.update(getRef('users', userId), {
                [muteField]: addMs(newestWriteAt, MUTE_DURATION_MS),
            });
        }
    });
}

/** Takes the trigger event of a document under `users/{userId}` that its owner wrote. */
async function countSettingWrite({ params: { userId }, data: { after } }) {
    if (after.exists) {
        await countDirectWrite('setting', userId, {
            documentId: after.id,
            writtenAt: after.updateTime.toDate(),
        });
    }
}

module.exports = { WRITE_LIMITS, countDirectWrite, countSettingWrite };
