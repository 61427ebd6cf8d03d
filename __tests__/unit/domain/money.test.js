const fc = require('fast-check');
const { amountTextSchema } = require('../../../functions/domain/fieldSchemas');
const {
    MAX_AMOUNT_PAISE,
    feeFor,
    formatRupees,
    getCheckoutTotals,
    listNearbyAmounts,
    parseRupees,
} = require('../../../functions/domain/money');

describe('feeFor', () => {
    test.each([
        ['is 5% of the amount', 80000, 4000],
        ['is at least ₹10', 5000, 1000],
        ['rounds half a paisa up', 102430, 5122],
        ['rounds less than half a paisa down', 102429, 5121],
    ])('%s', (_, amountPaise, expectedPaise) => {
        expect(feeFor(amountPaise)).toBe(expectedPaise);
    });
});

describe('getCheckoutTotals', () => {
    test('adds the fee to the amount', () => {
        expect(getCheckoutTotals(80000, false).totalPaise).toBe(84000);
    });

    test('waives the whole fee for a credit', () => {
        expect(getCheckoutTotals(80000, true)).toMatchObject({
            waivedPaise: 4000,
            totalPaise: 80000,
        });
    });

    test.each([
        [35000, 80000, 1750],
        [5000, 10000, 0],
        [20000, 10000, 500],
    ])('charges an extra of %i on %i a fee of %i', (extraPaise, earlierPaise, expectedPaise) => {
        expect(getCheckoutTotals(extraPaise, false, earlierPaise).feePaise).toBe(expectedPaise);
    });
});

test.each([
    [80000, [70000, 80000, 90000, 100000]],
    [5000, [5000, 6000, 7000]],
    [MAX_AMOUNT_PAISE, [9500000, MAX_AMOUNT_PAISE]],
])('listNearbyAmounts(%i) is %j', (basePaise, expectedAmounts) => {
    expect(listNearbyAmounts(basePaise)).toEqual(expectedAmounts);
});

describe('parseRupees', () => {
    test.each([
        ['800', 80000],
        ['₹800', 80000],
        ['Rs. 800/-', 80000],
        ['800 rupees', 80000],
        ['८००', 80000],
        ['౮౦౦', 80000],
        ['\u202a800\u202c', 80000],
        ['1,00,000', 10000000],
        ['100,000', 10000000],
        ['1024.35', 102435],
        ['1024.3', 102430],
    ])('parses %j as %i paise', (text, expectedPaise) => {
        expect(parseRupees(text)).toBe(expectedPaise);
    });

    test('inverts formatRupees', () => {
        fc.assert(
            fc.property(fc.integer({ min: 0, max: 100 * MAX_AMOUNT_PAISE }), (paise) => {
                expect(parseRupees(formatRupees(paise))).toBe(paise);
            }),
            { seed: 1 },
        );
    });
});

describe('amountTextSchema', () => {
    test.each([
        ['', 'amountRequired'],
        ['8,00', 'amountCommaMisplaced'],
        ['1e3', 'amountNotNumeric'],
        ['-800', 'amountNegative'],
        ['800.555', 'amountTooManyDecimals'],
        ['500-800', 'amountIsRange'],
        ['49.99', 'amountTooLow'],
        ['100000.01', 'amountTooHigh'],
        ['9'.repeat(30), 'amountTooHigh'],
    ])('rejects %j with %s', (text, expectedReason) => {
        expect(amountTextSchema.safeParse(text).error.issues[0].message).toBe(expectedReason);
    });

    test.each(['50', '100000'])('accepts the limit %s', (text) => {
        expect(amountTextSchema.safeParse(text).success).toBe(true);
    });
});

describe('formatRupees', () => {
    test.each([
        [10500000, '₹1,05,000'],
        [80000, '₹800'],
        [102430, '₹1,024.30'],
        [-4000, '−₹40'],
    ])('formats %i paise as %s', (paise, expectedText) => {
        expect(formatRupees(paise)).toBe(expectedText);
    });
});
