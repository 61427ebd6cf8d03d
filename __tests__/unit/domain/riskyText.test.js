const {
    containsMobileNumber,
    mentionsCodeOrAdvance,
} = require('../../../functions/domain/riskyText');

test.each([
    ['Call 8123456789', true],
    ['+91 81234-56789', true],
    ['8 1 2 3 4 5 6 7 8 9', true],
    ['फ़ोन ८१२३४५६७८९', true],
    ['౮౧౨౩౪ ౫౬౭౮౯', true],
    ['Budget ₹90,000, PIN code 500081', false],
    ['Come on 09-03-2027', false],
])('containsMobileNumber(%j) is %s', (text, isMatch) => {
    expect(containsMobileNumber(text)).toBe(isMatch);
});

test.each([
    ['Tell me the OTP', true],
    ['Send the code', true],
    ['Enter your UPI PIN', true],
    ['Pay ₹200 advance', true],
    ['पहले एडवांस भेजो', true],
    ['ఓటీపీ చెప్పండి', true],
    ['What is your PIN code?', false],
    ['आपका पिन कोड क्या है?', false],
    ['మీ పిన్ కోడ్ ఏమిటి?', false],
    ['Scan the barcode', false],
])('mentionsCodeOrAdvance(%j) is %s', (text, isMatch) => {
    expect(mentionsCodeOrAdvance(text)).toBe(isMatch);
});
