const { parsePhoneNumberFromString } = require('libphonenumber-js/mobile');
const { z } = require('zod');
const { normaliseDigits } = require('./text');

const MAX_PHONE_TEXT_LENGTH = 40;

/** Returns the E.164 form of a typed Indian mobile number, or null for any other `text`. */
function parseMobile(text) {
    const phoneNumber = parsePhoneNumberFromString(normaliseDigits(text), 'IN');
    const isIndianMobile = phoneNumber?.country === 'IN' && phoneNumber.isValid();
    return isIndianMobile && !phoneNumber.ext ? phoneNumber.number : null;
}

function formatMobile(e164Number) {
    return parsePhoneNumberFromString(e164Number).formatInternational();
}

const mobileSchema = z
    .string()
    .max(MAX_PHONE_TEXT_LENGTH, 'phoneInvalid')
    .transform(parseMobile)
    .pipe(z.string('phoneInvalid'));

module.exports = { formatMobile, mobileSchema, parseMobile };
