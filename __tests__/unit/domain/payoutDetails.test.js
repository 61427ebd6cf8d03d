const {
    maskPayoutDetails,
    payoutDetailsSchema,
} = require('../../../functions/domain/payoutDetails');

const UPI = { method: 'upi', holderName: 'Ravi Kumar', upiId: 'ravi.k@okaxis' };
const BANK = {
    method: 'bank',
    holderName: 'Ravi Kumar',
    accountNumber: '00123456789',
    ifsc: 'SBIN0001234',
};

test.each([
    ['the case and spaces of a UPI id', UPI, { upiId: ' Ravi.K @OkAxis' }],
    ['the digits and separators of an account number', BANK, { accountNumber: '००12-3456 789' }],
    ['a letter O typed for the zero of an IFSC', BANK, { ifsc: 'sbino001234' }],
])('normalises %s', (_, expectedDetails, typedFields) => {
    expect(payoutDetailsSchema.parse({ ...expectedDetails, ...typedFields })).toEqual(
        expectedDetails,
    );
});

test.each([
    ['holderNameInvalid', { ...UPI, holderName: ' R ' }],
    ['upiIdInvalid', { ...UPI, upiId: 'ravi' }],
    ['upiIdInvalid', { ...UPI, upiId: 'ravi@mail.example' }],
    ['accountNumberInvalid', { ...BANK, accountNumber: '1'.repeat(8) }],
    ['accountNumberInvalid', { ...BANK, accountNumber: '1'.repeat(19) }],
    ['ifscInvalid', { ...BANK, ifsc: 'SBIN1001234' }],
])('reports %s for case %#', (expectedReason, details) => {
    expect(payoutDetailsSchema.safeParse(details).error.issues[0].message).toBe(expectedReason);
});

test.each([
    ['ra•••@okaxis', UPI],
    ['r•••@ybl', { ...UPI, upiId: 'rk@ybl' }],
    ['SBIN ••••6789', BANK],
])('masks details as %s', (expectedLabel, details) => {
    expect(maskPayoutDetails(details)).toBe(expectedLabel);
});
