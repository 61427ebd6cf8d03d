const { MAX_VOICE_SECS } = require('../../../functions/domain/media');
const { EMPTY_MESSAGE } = require('../../../functions/domain/messages');
const { MAX_AMOUNT_PAISE } = require('../../../functions/domain/money');
const { PHRASES } = require('../../../functions/domain/phrases');
const { createMessage, getUploadUrl } = require('./fixtures');
const { requests } = require('./requests');
const { setUpRules } = require('./setUpRules');

const IMAGE_URL = getUploadUrl('helper', 'jpg');
const VOICE_URL = getUploadUrl('helper', 'm4a');
const { expectAllowedOnlyFor, isAllowed, mergeDocuments } = setUpRules();

function canWriteMessage(actor, threadId, message) {
    return isAllowed(actor, requests.set(`threads/${threadId}/messages/message2`, message));
}

describe('the content of a message', () => {
    const canSend = (fields) =>
        canWriteMessage('helper', 'assigned_helper', createMessage('helper', fields));

    test.each([
        ['a photo', { imageUrl: IMAGE_URL }],
        ['the longest voice note', { voiceUrl: VOICE_URL, voiceSecs: MAX_VOICE_SECS }],
        ["a browser's voice note", { voiceUrl: getUploadUrl('helper', 'webm'), voiceSecs: 1 }],
        ['a phrase with an amount', { phraseKey: 'myPrice', phraseValue: MAX_AMOUNT_PAISE }],
        ['a phrase with a time', { phraseKey: 'canComeAt', phraseValue: Date.now() }],
    ])('can be only %s', async (_, fields) => {
        expect(await canSend({ text: '', ...fields })).toBe(true);
    });

    test('can be any key of PHRASES', async () => {
        for (const phraseKey of Object.keys(PHRASES)) {
            const request = requests.set(
                `threads/assigned_helper/messages/${phraseKey}`,
                createMessage('helper', { text: '', phraseKey }),
            );
            expect([phraseKey, await isAllowed('helper', request)]).toEqual([phraseKey, true]);
        }
    });

    test.each([
        ['nothing', { text: '' }],
        ['only whitespace', { text: ' \n ' }],
        ['a number as text', { text: 7 }],
        ["another user's photo", { imageUrl: getUploadUrl('poster', 'jpg') }],
        ['a photo on another host', { imageUrl: IMAGE_URL.replace('media', 'other') }],
        ['a voice note as the photo', { imageUrl: VOICE_URL }],
        ['a photo as the voice note', { voiceUrl: IMAGE_URL, voiceSecs: 7 }],
        ['a longer voice note', { voiceUrl: VOICE_URL, voiceSecs: MAX_VOICE_SECS + 1 }],
        ['a fractional duration', { voiceUrl: VOICE_URL, voiceSecs: 7.5 }],
        ['a voice note with no duration', { voiceUrl: VOICE_URL }],
        ['a duration with no voice note', { voiceSecs: 7 }],
        ['a phrase key in another namespace', { phraseKey: 'notices:confirm' }],
        ['a string as the phrase value', { phraseKey: 'myPrice', phraseValue: '800' }],
        ['a negative phrase value', { phraseKey: 'myPrice', phraseValue: -1 }],
        ['a phrase value beyond any date', { phraseKey: 'canComeAt', phraseValue: 9e15 }],
        ["the client's createdAt", { createdAt: new Date() }],
        ['an extra field', { isFromSupport: true }],
    ])('cannot hold %s', async (_, fields) => {
        expect(await canSend(fields)).toBe(false);
    });

    test.each(Object.keys(EMPTY_MESSAGE))(
        'cannot have another field in place of %s',
        async (fieldName) => {
            const { [fieldName]: value, ...otherFields } = createMessage('helper');
            expect(
                await canWriteMessage('helper', 'assigned_helper', {
                    ...otherFields,
                    other: value,
                }),
            ).toBe(false);
        },
    );
});

describe('the sender of a message', () => {
    test.each([
        ['a helper with no offer on an open task', 'helper', 'open_helper'],
        ['the poster, to a bidder', 'poster', 'open_bidder'],
        ['a bidder on a closed task', 'bidder', 'cancelled_bidder'],
    ])('can be %s', async (_, actor, threadId) => {
        expect(await canWriteMessage(actor, threadId, createMessage(actor))).toBe(true);
    });

    test('can be the poster once a helper has started the thread', async () => {
        await mergeDocuments({ 'threads/open_helper': { taskId: 'open' } });
        expect(await canWriteMessage('poster', 'open_helper', createMessage('poster'))).toBe(true);
    });

    test.each([
        ['a stranger to the thread', 'stranger', 'assigned_helper'],
        ['a support agent', 'agent', 'assigned_helper'],
        ['the poster, to a user with no offer or thread', 'poster', 'open_stranger'],
        ['the poster, to themselves', 'poster', 'open_poster'],
        ['a new helper on a closed task', 'stranger', 'assigned_stranger'],
        ['a helper on no task', 'helper', 'unknown_helper'],
        ['a helper in a second thread on one task', 'helper', 'open_helper_2'],
    ])('cannot be %s', async (_, actor, threadId) => {
        expect(await canWriteMessage(actor, threadId, createMessage(actor))).toBe(false);
    });

    test('cannot be forged as the other member', async () => {
        expect(await canWriteMessage('helper', 'assigned_helper', createMessage('poster'))).toBe(
            false,
        );
    });
});

test.each(['set', 'update'])('nobody alters a message with %s', async (method) => {
    const message = createMessage('helper', { text: 'Altered' });
    await expectAllowedOnlyFor(
        [],
        requests[method]('threads/assigned_helper/messages/message1', message),
    );
});
