const logger = require('firebase-functions/logger');
const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { MINUTE_MS } = require('../domain/durations');
const { ACTIVE_STATUSES } = require('../domain/taskStates');
const { getAccountRef, getCollection, getRef, runTransaction } = require('../runtime/database');
const { addMs, getNow } = require('../runtime/time');
const { BLANK_PROFILE, getPhoneHashRef } = require('./createAccount');
const { eraseAccount } = require('./eraseAccount');

const RESUME_DELAY_MS = 5 * MINUTE_MS;

async function markAccountDeleted(transaction, userId) {
    // A concurrent request may already have erased the phone number.
    if ((await transaction.get(getRef('users', userId))).deleted) {
        return;
    }
    for (const partyField of ['posterId', 'helperId']) {
        const activeTasks = getCollection('tasks')
            .where(partyField, '==', userId)
            .where('status', 'in', ACTIVE_STATUSES);
        if ((await transaction.list(activeTasks.limit(1))).length > 0) {
            throw new RequestError('deletionBlocked');
        }
    }
    const { phone } = await transaction.get(getAccountRef(userId));
    transaction.update(getRef('users', userId), { ...BLANK_PROFILE, deleted: true });
    transaction.delete(getRef('alertSubscriptions', userId));
    transaction.set(getPhoneHashRef(phone), { userId: null });
    transaction.set(getRef('deletions', userId), { resumeAt: addMs(getNow(), RESUME_DELAY_MS) });
}

async function deleteAccount(input, { userId }) {
    await runTransaction((transaction) => markAccountDeleted(transaction, userId));
    try {
        await eraseAccount(userId);
    } catch (error) {
        // The account is already unusable, and resumeDeletions completes the erasure.
        logger.error('Account erasure interrupted', { userId, cause: error.message });
    }
}

const deletionActions = {
    deleteAccount: { access: 'signedIn', schema: z.object({}), run: deleteAccount },
};

module.exports = { deletionActions };
