// These modules load native code, and no request below uses them.
jest.doMock('expo-crypto', () => ({}));
jest.doMock('../../../helpers/callable', () => ({ callAction: jest.fn() }));
jest.doMock('../../../helpers/sharing', () => ({}));

const { AREAS } = require('../../../dev/sample/areas');
const account = require('../../../helpers/account');
const browse = require('../../../helpers/browse');
const chat = require('../../../helpers/chat');
const checkout = require('../../../helpers/checkout');
const { fetchPage, fetchRecord } = require('../../../helpers/database');
const ledger = require('../../../helpers/ledger');
const notices = require('../../../helpers/notices');
const offers = require('../../../helpers/offers');
const reviews = require('../../../helpers/reviews');
const safety = require('../../../helpers/safety');
const tasks = require('../../../helpers/tasks');
const { provideServices } = require('../../../services');
const { APP_QUERIES_PROJECT_ID } = require('../harness/projectIds');
const { setUpRules } = require('./setUpRules');

const HELPERS = {
    ...account,
    ...chat,
    ...ledger,
    ...notices,
    ...offers,
    ...reviews,
    ...safety,
    ...tasks,
};
const OPEN_TASK = { id: 'open', posterId: 'poster', status: 'open', revision: 1 };
// The arguments with which the poster calls each function that describes a read.
const SOURCE_CALLS = [
    ['getCreditEntriesSource', ['poster']],
    ['getContactSource', ['assigned']],
    ['getEarningsSource', ['poster']],
    ['getMadeOffersSource', ['poster', 'pending']],
    ['getMadeOffersSource', ['poster', 'declined']],
    ['getMessagesSource', ['assigned_helper']],
    ['getMessagesSource', ['open_bidder']],
    ['getNoticesSource', ['poster']],
    ['getOfferSource', ['open', 'bidder']],
    ['getOwnTasksSource', ['poster', 'poster']],
    ['getOwnTasksSource', ['poster', 'helper']],
    ['getPaymentSource', ['payment1']],
    ['getPaymentsSource', ['poster']],
    ['getPayoutsSource', ['poster']],
    ['getProfileSource', ['helper']],
    ['getReadMarkerSource', ['poster', 'assigned_helper']],
    ['getReceivedOffersSource', [OPEN_TASK]],
    ['getReceivedOffersSource', [{ ...OPEN_TASK, id: 'assigned', status: 'assigned' }]],
    ['getReceivedReviewsSource', ['helper']],
    ['getReferralsSource', ['poster']],
    ['getRefundsSource', ['poster', 'payment1']],
    ['getReviewSource', ['completed', 'poster']],
    ['getSanctionSource', ['poster', 'sanction1']],
    ['getStartCodeSource', ['assigned']],
    ['getTaskSource', ['assigned']],
    ['getThreadSource', ['assigned_helper']],
    ['getThreadsSource', ['poster']],
    ['getTimelineSource', ['assigned']],
    ['getUnreadThreadsSource', ['poster']],
];
const SEARCHES = ['nearby', 'online'].flatMap((mode) =>
    [null, 'plumber'].flatMap((category) =>
        Object.keys(browse.SORT_ORDERS).map((sort) => ({ mode, category, sort })),
    ),
);

const { isAllowed } = setUpRules(APP_QUERIES_PROJECT_ID);

function canCall(actor, callHelper) {
    return isAllowed(actor, (database) => {
        provideServices({ firebase: { database }, clock: Date });
        return callHelper();
    });
}

test('SOURCE_CALLS names every source function', () => {
    const sourceNames = Object.keys(HELPERS).filter((name) => /^get\w+Source$/.test(name));
    expect(new Set(SOURCE_CALLS.map(([name]) => name))).toEqual(new Set(sourceNames));
});

test.each(SOURCE_CALLS)('the rules allow %s with %j', async (name, args) => {
    const source = HELPERS[name](...args);
    const readSource = () => (source.pageSize ? fetchPage(source) : fetchRecord(source.path));
    expect(await canCall('poster', readSource)).toBe(true);
});

test.each(SEARCHES)(
    'the rules allow browsing $mode in category $category by $sort',
    async (search) => {
        const fetchTasks = () =>
            browse.fetchBrowsePage({ ...search, origin: AREAS.madhapur, radiusKm: 25 });
        expect(await canCall('stranger', fetchTasks)).toBe(true);
    },
);

test.each([
    ['checkLiveOrders', () => checkout.checkLiveOrders('bidder')],
    ['acceptTerms', () => account.acceptTerms('bidder')],
    ['blockUser', () => safety.blockUser('bidder', 'poster')],
    ['saveReadMarker', () => notices.saveReadMarker('bidder', 'open_bidder', 1000.5)],
    [
        'saveOffer',
        () =>
            offers.saveOffer(
                { task: OPEN_TASK, helperId: 'bidder', isEdit: true },
                { amountPaise: 70000 },
            ),
    ],
    ['withdrawOffer', () => offers.withdrawOffer({ taskId: 'open', helperId: 'bidder' })],
])('the rules allow %s', async (_, callHelper) => {
    expect(await canCall('bidder', callHelper)).toBe(true);
});

test('sendMessage stores one copy when it is repeated', async () => {
    const ids = { threadId: 'open_helper', messageId: 'message1', senderId: 'helper' };
    const sendMessage = () => chat.sendMessage(ids, { text: 'Hello' });
    expect(await canCall('helper', sendMessage)).toBe(true);
    expect(await canCall('helper', sendMessage)).toBe(true);
    expect((await fetchPage(chat.getMessagesSource(ids.threadId))).items).toHaveLength(1);
});
