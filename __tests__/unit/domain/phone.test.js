const { oneTimeCodeSchema } = require('../../../functions/domain/oneTimeCode');
const { parseMobile } = require('../../../functions/domain/phone');

describe('parseMobile', () => {
    test.each([
        '8123456789',
        '081234 56789',
        '+91-81234-56789',
        '918123456789',
        '८१२३४५६७८९',
        '\u202a+91 81234 56789\u202c',
    ])('normalises %j', (text) => {
        expect(parseMobile(text)).toBe('+918123456789');
    });

    test.each(['9123456789', '6000123456'])('keeps all ten digits of %s', (text) => {
        expect(parseMobile(text)).toBe(`+91${text}`);
    });

    test.each(['1800123456', '+14155550123', '81234', '04023456789', ''])('rejects %j', (text) => {
        expect(parseMobile(text)).toBeNull();
    });
});

describe('oneTimeCodeSchema', () => {
    test.each(['123 456', '123-456', '౧౨౩౪౫౬'])('reads %j as six digits', (text) => {
        expect(oneTimeCodeSchema.parse(text)).toBe('123456');
    });

    test.each(['12345', '1234567', '12345a'])('rejects %j', (text) => {
        expect(oneTimeCodeSchema.safeParse(text).error.issues[0].message).toBe('codeFormat');
    });
});
