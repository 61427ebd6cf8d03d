const { DAY_MS } = require('../../../functions/domain/durations');
const { EVENT_SCHEMAS, MAX_STATEMENT_LENGTH } = require('../../../functions/domain/eventSchemas');
const { offerFormSchema } = require('../../../functions/domain/offerSchema');
const { MAX_NAME_LENGTH, profileSchema } = require('../../../functions/domain/profileSchema');
const { isReviewEditable, reviewSchema } = require('../../../functions/domain/reviewSchema');

function listReasons(schema, input) {
    return schema.safeParse(input).error.issues.map(({ message }) => message);
}

describe('an offer', () => {
    const offer = { amountPaise: '₹800', message: 'a'.repeat(300) };

    test('parses its amount to paise', () => {
        expect(offerFormSchema.parse(offer).amountPaise).toBe(80000);
    });

    test.each([
        ['amountTooLow', { amountPaise: '49' }],
        ['offerMessageTooLong', { message: 'a'.repeat(301) }],
    ])('reports %s', (expectedReason, fields) => {
        expect(listReasons(offerFormSchema, { ...offer, ...fields })).toEqual([expectedReason]);
    });
});

describe('a profile', () => {
    const profile = {
        name: ' Ravi\n Kumar ',
        skills: ['cook'],
        home: { lat: 17.44, lng: 78.39, areaNames: { en: 'Madhapur' } },
    };

    test('collapses the whitespace in its name', () => {
        expect(profileSchema.parse(profile).name).toBe('Ravi Kumar');
    });

    test.each([
        ['nameTooShort', { name: 'R' }],
        ['nameTooLong', { name: 'a'.repeat(MAX_NAME_LENGTH + 1) }],
        ['homeRequired', { home: null }],
    ])('reports %s', (expectedReason, fields) => {
        expect(listReasons(profileSchema, { ...profile, ...fields })).toEqual([expectedReason]);
    });
});

describe('a review', () => {
    test.each([
        ['starsRequired', { stars: 0 }],
        ['starsRequired', { stars: 6 }],
        ['commentTooLong', { comment: 'a'.repeat(501) }],
    ])('reports %s for case %#', (expectedReason, fields) => {
        expect(
            listReasons(reviewSchema, { stars: 5, comment: 'a'.repeat(500), ...fields }),
        ).toEqual([expectedReason]);
    });

    test('is editable for seven days', () => {
        expect(isReviewEditable(0, 7 * DAY_MS - 1)).toBe(true);
        expect(isReviewEditable(0, 7 * DAY_MS)).toBe(false);
    });
});

describe('a raised issue', () => {
    test.each([
        ['reasonRequired', { issueReason: 'unknown' }],
        ['statementTooShort', { text: '   Bad    ' }],
        ['statementTooLong', { text: 'a'.repeat(MAX_STATEMENT_LENGTH + 1) }],
    ])('reports %s', (expectedReason, fields) => {
        const details = { issueReason: 'damage', text: 'The basin is cracked.', ...fields };
        expect(listReasons(EVENT_SCHEMAS.raiseIssue, details)).toEqual([expectedReason]);
    });
});
