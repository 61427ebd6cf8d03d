const { oneTimeCodeSchema } = require('../../../functions/domain/oneTimeCode');

test.each(['012345', '012 345', '012-345', '౦౧౨౩౪౫'])('parses %j as six digits', (text) => {
    expect(oneTimeCodeSchema.parse(text)).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a'])('rejects %j', (text) => {
    expect(oneTimeCodeSchema.safeParse(text).error.issues[0].message).toBe('codeFormat');
});
