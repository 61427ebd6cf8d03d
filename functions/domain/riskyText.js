const { normaliseDigits } = require('./text');

const MOBILE_NUMBER = /[6-9](?:[\s.-]?\d){9}/;
// In English, Hindi, Telugu and their usual Latin spellings. "PIN code" is a postal code.
const CODE_OR_ADVANCE =
    /\b(?:otp|o\.t\.p|cvv|upi pin|(?<!pin ?)code|advance|deposit|bayana)\b|ओटीपी|(?<!पिन ?)कोड|एडवांस|अग्रिम|पेशगी|बयाना|ఓటీపీ|ఓటిపి|(?<!పిన్ ?)కోడ్|అడ్వాన్స్|అడ్వాన్సు|బయానా/i;

function containsMobileNumber(text) {
    return MOBILE_NUMBER.test(normaliseDigits(text));
}

function mentionsCodeOrAdvance(text) {
    return CODE_OR_ADVANCE.test(normaliseDigits(text));
}

module.exports = { containsMobileNumber, mentionsCodeOrAdvance };
