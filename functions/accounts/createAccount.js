const { DEFAULT_ALERT_SETTINGS } = require('../domain/alertSettings');
const { createEarnings } = require('../ledger/earnings');
const { getAccountRef, getRef } = require('../runtime/database');
const { createRandomId } = require('../runtime/randomId');
const { getNow } = require('../runtime/time');
const { getKeyedHash } = require('./oneTimeCodes');

const BLANK_PROFILE = { name: '', photoUrl: null, skills: [] };
const BLANK_ACCOUNT = {
    homeLat: null,
    homeLng: null,
    homeLabel: null,
    homeNames: null,
    inviteCode: null,
    payoutAccountId: null,
    payoutLabel: null,
    alerts: DEFAULT_ALERT_SETTINGS,
    blockedIds: [],
};

/** The document outlives its account with `userId: null`, which marks the number as reused. */
function getPhoneHashRef(phone) {
    return getRef('phoneHashes', getKeyedHash(phone));
}

/** Creates the documents of a new user and returns the user id. */
function createAccount(transaction, { phone, language, referrerId }) {
    const userId = createRandomId();
    const createdAt = getNow();
    transaction.set(getPhoneHashRef(phone), { userId });
    transaction.set(getRef('users', userId), {
        ...BLANK_PROFILE,
        ratingAvg: 0,
        ratingCount: 0,
        ratingSum: 0,
        jobsDone: 0,
        tasksCompleted: 0,
        cancellationCount: 0,
        lateCancellationCount: 0,
        deleted: false,
        suspended: false,
        createdAt,
    });
    transaction.set(getAccountRef(userId), {
        ...BLANK_ACCOUNT,
        phone,
        language,
        credits: 0,
        termsVersion: 0,
        referredBy: referrerId,
    });
    createEarnings(transaction, userId);
    if (referrerId) {
        transaction.set(getRef('referrals', userId), {
            referrerId,
            refereeId: userId,
            status: 'pending',
            rewardedAt: null,
            createdAt,
        });
    }
    return userId;
}

module.exports = { BLANK_ACCOUNT, BLANK_PROFILE, createAccount, getPhoneHashRef };
