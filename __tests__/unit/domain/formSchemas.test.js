const { DAY_MS } = require('../../../functions/domain/durations');
const {
    MAX_STATEMENT_LENGTH,
    createEventSchemas,
} = require('../../../functions/domain/eventSchemas');
const { amountTextSchema } = require('../../../functions/domain/fieldSchemas');
const { createOfferFormSchema } = require('../../../functions/domain/offerSchema');
const { MAX_NAME_LENGTH, profileSchema } = require('../../../functions/domain/profileSchema');
const { reportSchema } = require('../../../functions/domain/reportSchema');
const { isReviewEditable, reviewSchema } = require('../../../functions/domain/reviewSchema');

const NOW_MS = Date.UTC(2027, 2, 1);
const EVENT_SCHEMAS = createEventSchemas(() => NOW_MS);
const offerFormSchema = createOfferFormSchema(() => NOW_MS);

function listReasons(schema, input) {
    return schema.safeParse(input).error.issues.map(({ message }) => message);
}

describe('an offer', () => {
    const offer = { amountPaise: '₹800', message: 'a'.repeat(300), availableAt: null };

    test('parses its amount to paise', () => {
        expect(offerFormSchema.parse(offer).amountPaise).toBe(80000);
    });

    test.each([
        ['amountTooLow', { amountPaise: '49' }],
        ['timeInPast', { availableAt: NOW_MS }],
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

describe('a job event', () => {
    test.each([
        ['proposeTime', 'timeRequired', { time: null }],
        ['proposeTime', 'timeInPast', { time: NOW_MS }],
        ['proposeTime', 'timeTooFar', { time: NOW_MS + 90 * DAY_MS + 1 }],
        ['start', 'startCodeFormat', { code: '042' }],
        ['start', 'startCodeFormat', { code: '04271' }],
        ['requestExtra', 'extraReasonRequired', { amountPaise: 35000, text: '  ' }],
        ['requestExtra', 'amountTooLow', { amountPaise: 4999, text: 'Valve' }],
        ['requestChanges', 'statementTooShort', { text: 'Redo' }],
    ])('%s reports %s for %j', (event, expectedReason, details) => {
        expect(listReasons(EVENT_SCHEMAS[event], details)).toEqual([expectedReason]);
    });

    test('accepts a time 90 days ahead', () => {
        expect(EVENT_SCHEMAS.proposeTime.safeParse({ time: NOW_MS + 90 * DAY_MS }).success).toBe(
            true,
        );
    });

    test.each(['04 27', '०४२७', '౦౪౨౭'])('reads the start code %s as 0427', (code) => {
        expect(EVENT_SCHEMAS.start.parse({ code })).toEqual({ code: '0427' });
    });

    test("parses a typed extra with the form's amount schema", () => {
        const { requestExtra } = createEventSchemas(() => NOW_MS, amountTextSchema);
        expect(requestExtra.parse({ amountPaise: '₹350', text: 'Valve' }).amountPaise).toBe(35000);
    });
});

describe('a report', () => {
    test('needs a reason', () => {
        expect(listReasons(reportSchema, { text: 'Rude' })).toEqual(['reasonRequired']);
    });

    test('needs no text', () => {
        expect(reportSchema.parse({ reason: 'scam' })).toEqual({ reason: 'scam', text: '' });
    });
});
