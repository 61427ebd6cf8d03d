const { serverTimestamp } = require('firebase/firestore');
const { DEFAULT_ALERT_SETTINGS } = require('../../../functions/domain/alertSettings');
const { DAY_MS } = require('../../../functions/domain/durations');
const { EMPTY_MESSAGE } = require('../../../functions/domain/messages');
const { TASK_STATUSES } = require('../../../functions/domain/taskStates');

// The bidder has an offer on every task; the helper is assigned wherever the status has a helper.
// The agent is a stranger with the support claim, and has no account document.
const USER_IDS = ['poster', 'helper', 'bidder', 'stranger', 'agent'];
const UNASSIGNED_STATUSES = ['open', 'expired'];
const SERVER_ONLY_COLLECTIONS = [
    'alertSubscriptions',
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
        voiceUrl: null,
        voiceSecs: null,
        availableAt: null,
        status: 'pending',
        createdAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
        ...fields,
    };
}

/** Returns the message that the app writes for `senderId`. */
function createMessage(senderId, fields = {}) {
    return { ...EMPTY_MESSAGE, text: 'Hello', senderId, createdAt: serverTimestamp(), ...fields };
}

/** The poster and the helper each have one upload of each extension. */
function getUploadUrl(ownerId, extension) {
    return `https://media.example/${ownerId}/${ownerId}${extension}.${extension}`;
}

function createUploadDocuments(ownerId) {
    return Object.fromEntries(
        ['jpg', 'm4a', 'webm'].map((extension) => [
            `uploads/${ownerId}${extension}`,
            { ownerId, url: getUploadUrl(ownerId, extension), isRemoving: false },
        ]),
    );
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
    const account = {
        ...HOME,
        language: 'en',
        credits: 0,
        alerts: DEFAULT_ALERT_SETTINGS,
        blockedIds: [],
        termsVersion: 0,
    };
    const review = { fromId: 'poster', toId: 'helper', stars: 1, isHidden: false };
    return Object.assign(
        {
            'users/poster/private/earnings': { paidPaise: 0 },
            'users/poster/notices/notice1': { type: 'offerMade' },
            'users/poster/readMarkers/notices': { readAt: new Date(0) },
            'users/poster/pushTokens/hash1': { token: 'token1', updatedAt: new Date(0) },
            'users/poster/sanctions/sanction1': { action: 'warn', status: 'active' },
            'tasks/assigned/private/start': { code: '0427' },
            'threads/assigned_helper': {
                taskId: 'assigned',
                members: ['poster', 'helper'],
                unreadBy: ['poster'],
            },
            'threads/assigned_helper/messages/message1': createMessage('helper'),
            'reports/report1': { reporterId: 'poster', targetId: 'helper' },
            'reviews/completed_poster': review,
            'reviews/completed_helper': {
                ...review,
                fromId: 'helper',
                toId: 'poster',
                isHidden: true,
            },
            'payments/payment1': { posterId: 'poster', helperId: 'helper', status: 'created' },
            'transfers/transfer1': { userId: 'helper', partyIds: ['poster', 'helper'] },
            'creditEntries/entry1': { userId: 'poster', delta: 2 },
            'referrals/helper': { referrerId: 'poster', refereeId: 'helper', status: 'pending' },
        },
        ...USER_IDS.map((userId) => ({ [`users/${userId}`]: profile })),
        ...USER_IDS.filter((userId) => userId !== 'agent').map((userId) => ({
            [`users/${userId}/private/account`]: account,
        })),
        ...['poster', 'helper'].map(createUploadDocuments),
        ...TASK_STATUSES.map(createTaskDocuments),
        ...SERVER_ONLY_COLLECTIONS.map((name) => ({
            [`${name}/poster`]: { userId: 'poster', ownerId: 'poster' },
        })),
    );
}

module.exports = {
    SERVER_ONLY_COLLECTIONS,
    UNASSIGNED_STATUSES,
    USER_IDS,
    createDocuments,
    createMessage,
    createOffer,
    getTaskId,
    getUploadUrl,
};
