const { serverTimestamp } = require('firebase/firestore');
const { MAX_QUERY_LIMIT } = require('../../../functions/domain/queryLimit');
const { ACTIVE_STATUSES, TASK_STATUSES } = require('../../../functions/domain/taskStates');
const {
    SERVER_ONLY_COLLECTIONS,
    UNASSIGNED_STATUSES,
    USER_IDS,
    createOffer,
    getTaskId,
} = require('./fixtures');
const { requests } = require('./requests');
const { setUpRules } = require('./setUpRules');

const { expectAllowedOnlyFor, isAllowed, mergeDocuments } = setUpRules();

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
    { method: 'get',    path: 'users/poster/private/earnings',    actors: ['poster'] },
    { method: 'list',   path: 'users/poster/notices',             actors: ['poster'] },
    { method: 'get',    path: 'users/poster/readMarkers/notices', actors: ['poster'] },
    { method: 'update', path: 'users/poster/readMarkers/notices', actors: ['poster'], fields: { readAt: now } },
    { method: 'set',    path: 'users/helper/readMarkers/notices', actors: ['helper'], fields: { readAt: now } },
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
    { method: 'list',   path: 'reviews',                  actors: USER_IDS,   fields: { toId: 'helper' } },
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
    return mergeDocuments(Object.fromEntries(USER_IDS.map((userId) => [`users/${userId}`, flags])));
}

describe.each(GRANTS)('$method $path (grant $#)', (grant) => {
    const { method, path, fields, actors, suspendedActors = actors, deletedActors = [] } = grant;
    const request = requests[method](path, fields);

    test(`is allowed only for ${actors.join(', ')}`, async () => {
        await expectAllowedOnlyFor(actors, request);
    });

    test(`is ${suspendedActors.length > 0 ? 'allowed' : 'refused'} under suspension`, async () => {
        await flagAllUsers({ suspended: true });
        await expectAllowedOnlyFor(suspendedActors, request);
    });

    test(`is allowed for ${deletedActors.join() || 'nobody'} after deletion`, async () => {
        await flagAllUsers({ deleted: true });
        await expectAllowedOnlyFor(deletedActors, request);
    });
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
])('nobody deletes %s', async (path) => {
    await expectAllowedOnlyFor([], requests.delete(path));
});

test.each([
    ['users/unknown', { name: 'Asha', photoUrl: null, skills: [] }],
    ['users/helper/private/account', { language: 'en' }],
])('nobody creates %s', async (path, fields) => {
    await expectAllowedOnlyFor([], requests.set(path, fields));
});
