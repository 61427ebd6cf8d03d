const { serverTimestamp } = require('firebase/firestore');
const { HOUR_MS } = require('../../../functions/domain/durations');
const { createMessage, createOffer } = require('./fixtures');
const { requests } = require('./requests');
const { setUpRules } = require('./setUpRules');

const { expectAllowedOnlyFor, isAllowed, mergeDocuments } = setUpRules();

function createMessageRequest(threadId, senderId) {
    return requests.set(`threads/${threadId}/messages/message2`, createMessage(senderId));
}

function createOfferUpdate(fields) {
    return requests.update('offers/open_bidder', { ...fields, updatedAt: serverTimestamp() });
}

function blockUser(userId, targetId) {
    return mergeDocuments({ [`users/${userId}/private/account`]: { blockedIds: [targetId] } });
}

function muteUser(userId, remainingMs) {
    return mergeDocuments({
        [`users/${userId}`]: { mutedUntil: new Date(Date.now() + remainingMs) },
    });
}

describe.each([
    ['a first message', 'helper', 'poster', createMessageRequest('open_helper', 'helper')],
    ["the helper's message", 'helper', 'poster', createMessageRequest('assigned_helper', 'helper')],
    ["the poster's message", 'poster', 'helper', createMessageRequest('assigned_helper', 'poster')],
    ['a new offer', 'helper', 'poster', requests.set('offers/open_helper', createOffer('helper'))],
    ['an edited offer', 'bidder', 'poster', createOfferUpdate({ amountPaise: 70000 })],
])('%s', (_, senderId, recipientId, request) => {
    test('is refused when the recipient has blocked the sender', async () => {
        await blockUser(recipientId, senderId);
        expect(await isAllowed(senderId, request)).toBe(false);
    });

    test('is refused when the sender has blocked the recipient', async () => {
        await blockUser(senderId, recipientId);
        expect(await isAllowed(senderId, request)).toBe(false);
    });

    test('is allowed when the recipient has blocked another user', async () => {
        await blockUser(recipientId, 'stranger');
        expect(await isAllowed(senderId, request)).toBe(true);
    });

    test('is refused during a mute', async () => {
        await muteUser(senderId, HOUR_MS);
        expect(await isAllowed(senderId, request)).toBe(false);
    });

    test('is allowed after a mute', async () => {
        await muteUser(senderId, -HOUR_MS);
        expect(await isAllowed(senderId, request)).toBe(true);
    });
});

test('a muted user can block', async () => {
    await muteUser('poster', HOUR_MS);
    const request = requests.update('users/poster/private/account', { blockedIds: ['helper'] });
    expect(await isAllowed('poster', request)).toBe(true);
});

test('a blocked and muted bidder can withdraw', async () => {
    await blockUser('poster', 'bidder');
    await muteUser('bidder', HOUR_MS);
    expect(await isAllowed('bidder', createOfferUpdate({ status: 'withdrawn' }))).toBe(true);
});

test.each(['tasks/assigned', 'tasks/assigned/private/contact', 'threads/assigned_helper'])(
    'a block leaves %s readable',
    async (path) => {
        await blockUser('poster', 'helper');
        expect(await isAllowed('helper', requests.get(path))).toBe(true);
    },
);

test('only its owner lifts a block', async () => {
    await blockUser('poster', 'helper');
    await expectAllowedOnlyFor(
        ['poster'],
        requests.update('users/poster/private/account', { blockedIds: [] }),
    );
});
