const { serverTimestamp } = require('firebase/firestore');
const { DAY_MS } = require('../../../functions/domain/durations');
const { TASK_STATUSES } = require('../../../functions/domain/taskStates');

// The bidder has an offer on every task; the helper is assigned wherever the status has a helper.
// The agent is a stranger with the support claim.
const USER_IDS = ['poster', 'helper', 'bidder', 'stranger', 'agent'];
const UNASSIGNED_STATUSES = ['open', 'expired'];
const SERVER_ONLY_COLLECTIONS = [
    'auditLog',
    'deletions',
    'inviteCodes',
    'oneTimeCodes',
    'phoneHashes',
    'rateLimits',
    'supportCases',
    'supportMail',
    'uploads',
];
const HOME = { homeLat: 17.4, homeLng: 78.4, homeLabel: 'Madhapur', homeNames: { en: 'Madhapur' } };

/** Returns the offer that the app writes for `helperId` on the open task. */
function createOffer(helperId, fields = {}) {
    return {
        taskId: 'open',
        helperId,
        posterId: 'poster',
        taskRevision: 1,
        amountPaise: 80000,
        message: '',
        status: 'pending',
        createdAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
        ...fields,
    };
}

function getTaskId(status) {
    return status.replace('_', '');
}

function createTaskDocuments(status) {
    const taskId = getTaskId(status);
    return {
        [`tasks/${taskId}`]: {
            status,
            posterId: 'poster',
            helperId: UNASSIGNED_STATUSES.includes(status) ? null : 'helper',
            revision: 1,
            offerCount: 1,
            budgetPaise: 80000,
            negotiable: true,
            deadline: new Date(Date.now() + DAY_MS),
        },
        [`tasks/${taskId}/private/contact`]: { addressText: 'Flat 402' },
        [`tasks/${taskId}/events/event1`]: { event: 'post' },
        [`offers/${taskId}_bidder`]: createOffer('bidder', {
            taskId,
            status: status === 'open' ? 'pending' : 'declined',
            createdAt: new Date(0),
            updatedAt: new Date(0),
        }),
    };
}

/** Returns the documents that every rules test starts with, by path. */
function createDocuments() {
    const profile = { name: 'Asha', photoUrl: null, skills: [], deleted: false, suspended: false };
    return Object.assign(
        {
            'users/poster/private/account': { ...HOME, language: 'en', credits: 0 },
            'users/poster/private/earnings': { paidPaise: 0 },
            'users/poster/notices/notice1': { type: 'offerMade' },
            'users/poster/readMarkers/notices': { readAt: new Date(0) },
            'reviews/completed_poster': { fromId: 'poster', toId: 'helper', stars: 1 },
            'payments/payment1': { posterId: 'poster', helperId: 'helper', status: 'created' },
            'transfers/transfer1': { userId: 'helper', partyIds: ['poster', 'helper'] },
            'creditEntries/entry1': { userId: 'poster', delta: 2 },
            'referrals/helper': { referrerId: 'poster', refereeId: 'helper', status: 'pending' },
        },
        ...USER_IDS.map((userId) => ({ [`users/${userId}`]: profile })),
        ...TASK_STATUSES.map(createTaskDocuments),
        ...SERVER_ONLY_COLLECTIONS.map((name) => ({
            [`${name}/poster`]: { userId: 'poster', ownerId: 'poster' },
        })),
    );
}

module.exports = {
    HOME,
    SERVER_ONLY_COLLECTIONS,
    UNASSIGNED_STATUSES,
    USER_IDS,
    createDocuments,
    createOffer,
    getTaskId,
};
