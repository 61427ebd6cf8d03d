const { serverTimestamp } = require('firebase/firestore');
const { HOUR_MS } = require('../../../functions/domain/durations');
const { MAX_QUERY_LIMIT } = require('../../../functions/domain/queryLimit');
const { ACTIVE_STATUSES, TASK_STATUSES } = require('../../../functions/domain/taskStates');
const {
    SERVER_ONLY_COLLECTIONS,
    UNASSIGNED_STATUSES,
    USER_IDS,
    createMessage,
    createOffer,
    getTaskId,
} = require('./fixtures');
const { requests } = require('./requests');
const { setUpRules } = require('./setUpRules');

const { expectAllowedOnlyFor, isAllowed, mergeDocuments, overrideFixtures } = setUpRules();

function listTaskGrants(status) {
    const path = `tasks/${getTaskId(status)}`;
    const parties = UNASSIGNED_STATUSES.includes(status) ? ['poster'] : ['poster', 'helper'];
    return [
        { method: 'get', path, actors: status === 'open' ? USER_IDS : [...parties, 'bidder'] },
        {
            method: 'get',
            path: `${path}/private/contact`,
            actors: ACTIVE_STATUSES.includes(status) ? parties : ['poster'],
        },
    ];
}

const now = serverTimestamp();

// Everything that a client may do. `fields` is the data of a write or the filters of a list.
// prettier-ignore
const GRANTS = [
    { method: 'get',    path: 'users/poster',                     actors: USER_IDS, deletedActors: ['poster'] },
    { method: 'update', path: 'users/poster',                     actors: ['poster'], fields: { name: 'Ravi' }, suspendedActors: [] },
    { method: 'get',    path: 'users/poster/private/account',     actors: ['poster'] },
    { method: 'update', path: 'users/poster/private/account',     actors: ['poster'], fields: { language: 'te' } },
    { method: 'update', path: 'users/poster/private/account',     actors: ['poster'], fields: { homeLat: 18 } },
    { method: 'update', path: 'users/poster/private/account',     actors: ['poster'], fields: { 'alerts.isAvailable': false } },
    { method: 'update', path: 'users/poster/private/account',     actors: ['poster'], fields: { blockedIds: ['bidder'] } },
    { method: 'update', path: 'users/poster/private/account',     actors: ['poster'], fields: { termsVersion: 1, termsAcceptedAt: now } },
    { method: 'get',    path: 'users/poster/private/earnings',    actors: ['poster'] },
    { method: 'list',   path: 'users/poster/notices',             actors: ['poster'] },
    { method: 'get',    path: 'users/poster/readMarkers/notices', actors: ['poster'] },
    { method: 'update', path: 'users/poster/readMarkers/notices', actors: ['poster'], fields: { readAt: now } },
    { method: 'set',    path: 'users/helper/readMarkers/notices', actors: ['helper'], fields: { readAt: now } },
    { method: 'set',    path: 'users/poster/readMarkers/assigned_helper',  actors: ['poster'], fields: { readAt: now } },
    { method: 'set',    path: 'users/helper/readMarkers/assigned_helper',  actors: ['helper'], fields: { readAt: now } },
    { method: 'get',    path: 'users/poster/sanctions/sanction1',          actors: ['poster'] },
    { method: 'set',    path: 'users/poster/pushTokens/hash1',             actors: ['poster'], fields: { token: 'token1', updatedAt: now } },
    { method: 'set',    path: 'users/poster/pushTokens/hash2',             actors: ['poster'], fields: { token: 'token2', updatedAt: now } },
    { method: 'delete', path: 'users/poster/pushTokens/hash1',             actors: ['poster'] },
    { method: 'get',    path: 'threads/assigned_helper',                   actors: ['poster', 'helper'] },
    { method: 'get',    path: 'threads/open_bidder',                       actors: ['poster', 'bidder'] },
    { method: 'list',   path: 'threads',                                   actors: ['helper'], fields: { members: ['helper'] } },
    { method: 'list',   path: 'threads',                                   actors: ['poster'], fields: { unreadBy: ['poster'] } },
    { method: 'list',   path: 'threads/assigned_helper/messages',          actors: ['poster', 'helper'] },
    { method: 'get',    path: 'threads/assigned_helper/messages/message1', actors: ['poster', 'helper'] },
    { method: 'set',    path: 'threads/assigned_helper/messages/message2', actors: ['poster'], fields: createMessage('poster'), suspendedActors: [] },
    { method: 'set',    path: 'threads/assigned_helper/messages/message2', actors: ['helper'], fields: createMessage('helper'), suspendedActors: [] },
    { method: 'get',    path: 'tasks/assigned/private/start',              actors: ['poster'] },
    ...TASK_STATUSES.flatMap(listTaskGrants),
    { method: 'list',   path: 'tasks',                    actors: USER_IDS,   fields: { status: 'open' } },
    { method: 'list',   path: 'tasks',                    actors: ['poster'], fields: { posterId: 'poster' } },
    { method: 'list',   path: 'tasks',                    actors: ['helper'], fields: { helperId: 'helper' } },
    { method: 'list',   path: 'tasks/open/events',        actors: ['poster'] },
    { method: 'list',   path: 'tasks/completed/events',   actors: ['poster', 'helper'] },
    { method: 'get',    path: 'offers/open_bidder',       actors: ['poster', 'bidder'] },
    { method: 'get',    path: 'offers/open_helper',       actors: ['helper'] },
    { method: 'list',   path: 'offers',                   actors: ['bidder'], fields: { helperId: 'bidder' } },
    { method: 'list',   path: 'offers',                   actors: ['poster'], fields: { posterId: 'poster' } },
    { method: 'set',    path: 'offers/open_helper',       actors: ['helper'], fields: createOffer('helper'), suspendedActors: [] },
    { method: 'update', path: 'offers/open_bidder',       actors: ['bidder'], fields: { amountPaise: 70000, updatedAt: now }, suspendedActors: [] },
    { method: 'update', path: 'offers/open_bidder',       actors: ['bidder'], fields: { status: 'withdrawn', updatedAt: now } },
    { method: 'get',    path: 'reviews/completed_poster', actors: USER_IDS },
    { method: 'list',   path: 'reviews',                  actors: USER_IDS,   fields: { toId: 'helper', isHidden: false } },
    { method: 'get',    path: 'reviews/completed_helper', actors: ['helper'] },
    { method: 'get',    path: 'reviews/assigned_poster',  actors: ['poster'] },
    { method: 'get',    path: 'reports/report1',          actors: ['poster'] },
    { method: 'get',    path: 'payments/payment1',        actors: ['poster'] },
    { method: 'list',   path: 'payments',                 actors: ['poster'], fields: { posterId: 'poster' } },
    { method: 'list',   path: 'transfers',                actors: ['helper'], fields: { userId: 'helper' } },
    { method: 'list',   path: 'creditEntries',            actors: ['poster'], fields: { userId: 'poster' } },
    { method: 'list',   path: 'referrals',                actors: ['poster'], fields: { referrerId: 'poster' } },
];

// Each document that only the server writes, with a change that a user would gain from.
const SERVER_WRITTEN_DOCUMENTS = [
    ['users/poster/private/earnings', { paidPaise: 1 }],
    ['users/poster/notices/notice1', { type: 'confirm' }],
    ['users/poster/sanctions/sanction1', { status: 'lifted' }],
    ['threads/assigned_helper', { members: ['poster', 'helper', 'stranger'] }],
    ['tasks/assigned/private/start', { code: '0000' }],
    ['reviews/completed_helper', { isHidden: false }],
    ['reports/report1', { reporterId: 'poster', reason: 'scam' }],
    ['tasks/open', { status: 'assigned', posterId: 'poster' }],
    ['tasks/assigned', { status: 'completed', helperId: 'helper' }],
    ['tasks/assigned/private/contact', { addressText: 'Flat 1' }],
    ['tasks/assigned/events/event1', { event: 'confirm' }],
    ['reviews/completed_poster', { fromId: 'poster', toId: 'helper', stars: 5 }],
    ['payments/payment1', { posterId: 'poster', status: 'paid' }],
    ['transfers/transfer1', { userId: 'helper', amountPaise: 1 }],
    ['creditEntries/entry1', { userId: 'poster', delta: 99 }],
    ['referrals/helper', { referrerId: 'poster', status: 'rewarded' }],
    ...SERVER_ONLY_COLLECTIONS.map((name) => [`${name}/poster`, { userId: 'poster' }]),
];

function flagAllUsers(flags) {
    overrideFixtures(Object.fromEntries(USER_IDS.map((userId) => [`users/${userId}`, flags])));
}

function testGrants(getExpectedActors) {
    const grants = GRANTS.map((grant) => ({ ...grant, actors: getExpectedActors(grant) }));
    test.each(grants)(
        '$method $path is allowed only for $actors (grant $#)',
        async ({ method, path, fields, actors }) => {
            await expectAllowedOnlyFor(actors, requests[method](path, fields));
        },
    );
}

describe('for active users', () => {
    testGrants(({ actors }) => actors);
});

describe('under suspension', () => {
    flagAllUsers({ suspended: true });
    testGrants(({ actors, suspendedActors = actors }) => suspendedActors);
});

describe('while settings are muted', () => {
    const isSettingWrite = ({ method, path }) =>
        ['set', 'update'].includes(method) && path.startsWith('users/');
    flagAllUsers({ settingsMutedUntil: new Date(Date.now() + HOUR_MS) });

    test.each(GRANTS.filter(isSettingWrite))(
        '$method $path is refused (grant $#)',
        async ({ method, path, fields, actors: [owner] }) => {
            expect(await isAllowed(owner, requests[method](path, fields))).toBe(false);
        },
    );
});

describe('after deletion', () => {
    flagAllUsers({ deleted: true });
    testGrants(({ deletedActors = [] }) => deletedActors);
});

test.each(GRANTS.filter(({ method }) => method === 'list'))(
    'list $path needs a limit of at most MAX_QUERY_LIMIT',
    async ({ path, fields, actors: [actor] }) => {
        expect(await isAllowed(actor, requests.list(path, fields, MAX_QUERY_LIMIT + 1))).toBe(
            false,
        );
        expect(await isAllowed(actor, requests.list(path, fields, null))).toBe(false);
    },
);

test.each([
    ['users', {}],
    ['users/poster/private', {}],
    ['users/poster/readMarkers', {}],
    ['users/poster/pushTokens', {}],
    ['users/poster/sanctions', {}],
    ['threads', {}],
    ['threads', { taskId: 'assigned' }],
    ['reviews', { toId: 'poster' }],
    ['reviews', { isHidden: true }],
    ['reports', { targetId: 'helper' }],
    ['tasks', { status: 'assigned' }],
    ['tasks/open/private', {}],
    ['offers', { taskId: 'open' }],
    ['payments', { helperId: 'helper' }],
    ['transfers', {}],
    ['creditEntries', {}],
    ['referrals', { refereeId: 'helper' }],
    ...SERVER_ONLY_COLLECTIONS.map((name) => [name, { userId: 'poster' }]),
])('nobody lists %s by %j', async (path, filters) => {
    await expectAllowedOnlyFor([], requests.list(path, filters));
});

test.each([
    'users/poster/notices/notice1',
    'users/poster/pushTokens/hash1',
    'threads/assigned_helper_stranger',
    'tasks/assigned/events/event1',
    'transfers/transfer1',
    'creditEntries/entry1',
    'referrals/helper',
    ...SERVER_ONLY_COLLECTIONS.map((name) => `${name}/poster`),
])('nobody gets %s', async (path) => {
    await expectAllowedOnlyFor([], requests.get(path));
});

test.each(SERVER_WRITTEN_DOCUMENTS)('nobody writes %s or a sibling', async (path, fields) => {
    await expectAllowedOnlyFor([], requests.set(`${path}2`, fields));
    await expectAllowedOnlyFor([], requests.update(path, fields));
    await expectAllowedOnlyFor([], requests.delete(path));
});

test.each([
    'users/poster',
    'users/poster/private/account',
    'users/poster/readMarkers/notices',
    'offers/open_bidder',
    'threads/assigned_helper/messages/message1',
])('nobody deletes %s', async (path) => {
    await expectAllowedOnlyFor([], requests.delete(path));
});

test.each([
    ['users/unknown', { name: 'Asha', photoUrl: null, skills: [] }],
    ['users/agent/private/account', { language: 'en' }],
])('nobody creates %s', async (path, fields) => {
    await expectAllowedOnlyFor([], requests.set(path, fields));
});

describe('a task that is no longer open', () => {
    beforeEach(() => mergeDocuments({ 'threads/expired_helper': { taskId: 'expired' } }));

    test('is readable by a helper with a thread on it', async () => {
        await expectAllowedOnlyFor(['poster', 'helper', 'bidder'], requests.get('tasks/expired'));
    });

    test('is readable only by its poster once support has hidden it', async () => {
        await mergeDocuments({ 'tasks/expired': { status: 'cancelled', isHidden: true } });
        await expectAllowedOnlyFor(['poster'], requests.get('tasks/expired'));
    });
});
