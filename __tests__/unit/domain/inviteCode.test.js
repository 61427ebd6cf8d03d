const fc = require('fast-check');
const {
    INVITE_CODE_LENGTH,
    createInviteCode,
    formatInviteCode,
    inviteCodeSchema,
} = require('../../../functions/domain/inviteCode');

test('every created code parses from its displayed form', () => {
    const bytes = fc.uint8Array({ minLength: INVITE_CODE_LENGTH, maxLength: INVITE_CODE_LENGTH });
    fc.assert(
        fc.property(bytes.map(createInviteCode), (code) => {
            expect(inviteCodeSchema.parse(formatInviteCode(code))).toBe(code);
        }),
        { seed: 1 },
    );
});

test('no byte maps to a vowel, a zero or a one', () => {
    const codes = Array.from({ length: 256 }, (_, byte) =>
        createInviteCode(Array(INVITE_CODE_LENGTH).fill(byte)),
    );
    expect(codes.join('')).not.toMatch(/[AEIOU01]/);
});

test.each(['krst2468', ' KRST-2468 ', 'KRST २४६८'])('parses %j', (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('KRST2468');
});

test.each(['', 'KRST246', '2468KRST', 'KRST/2468'])('rejects %j', (text) => {
    expect(inviteCodeSchema.safeParse(text).error.issues[0].message).toBe('inviteCodeFormat');
});
