const { MAX_MESSAGE_LENGTH } = require('../../../functions/domain/messages');
const {
    MAX_OFFER_MESSAGE_LENGTH,
    createOfferFormSchema,
} = require('../../../functions/domain/offerSchema');
const {
    MAX_NAME_LENGTH,
    MIN_NAME_LENGTH,
    profileSchema,
} = require('../../../functions/domain/profileSchema');
const { createMessage, createOffer } = require('./fixtures');
const { requests } = require('./requests');
const { setUpRules } = require('./setUpRules');

const { isAllowed } = setUpRules();

describe.each([
    ['Hindi', 'प्रिया'],
    ['Telugu', 'శ్రీనివాస్'],
    ['emoji', '😀🙏🏽'],
])('in %s', (_, sample) => {
    const codePoints = Array.from(sample);
    const createText = (length) =>
        Array.from({ length }, (value, index) => codePoints[index % codePoints.length]).join('');

    test.each([
        [MIN_NAME_LENGTH - 1, false],
        [MIN_NAME_LENGTH, true],
        [MAX_NAME_LENGTH, true],
        [MAX_NAME_LENGTH + 1, false],
    ])('the form and the rules agree on a name of %i code points', async (length, isValid) => {
        const name = createText(length);
        expect(profileSchema.shape.name.safeParse(name).success).toBe(isValid);
        expect(await isAllowed('poster', requests.update('users/poster', { name }))).toBe(isValid);
    });

    test.each([
        [MAX_OFFER_MESSAGE_LENGTH, true],
        [MAX_OFFER_MESSAGE_LENGTH + 1, false],
    ])('the form and the rules agree on an offer of %i code points', async (length, isValid) => {
        const message = createText(length);
        const request = requests.set('offers/open_helper', createOffer('helper', { message }));
        expect(createOfferFormSchema(Date.now).shape.message.safeParse(message).success).toBe(
            isValid,
        );
        expect(await isAllowed('helper', request)).toBe(isValid);
    });

    test.each([
        ['accept', MAX_MESSAGE_LENGTH, true],
        ['refuse', MAX_MESSAGE_LENGTH + 1, false],
    ])('the rules %s a message of %i code points', async (verb, length, isValid) => {
        const message = createMessage('helper', { text: createText(length) });
        const request = requests.set('threads/assigned_helper/messages/message2', message);
        expect(await isAllowed('helper', request)).toBe(isValid);
    });
});
