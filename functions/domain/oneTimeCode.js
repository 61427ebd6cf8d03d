const { z } = require('zod');
const { normaliseDigits } = require('./text');

const CODE_LENGTH = 6;
const MAX_CODE_TEXT_LENGTH = 40;

/** Creates the schema of a typed code of `digitCount` digits, which fails with `reason`. */
function createDigitCodeSchema(digitCount, reason) {
    return z
        .string()
        .max(MAX_CODE_TEXT_LENGTH, reason)
        .transform((text) => normaliseDigits(text).replace(/[\s-]/g, ''))
        .pipe(z.string().regex(new RegExp(`^\\d{${digitCount}}$`), reason));
}

const oneTimeCodeSchema = createDigitCodeSchema(CODE_LENGTH, 'codeFormat');

module.exports = { CODE_LENGTH, createDigitCodeSchema, oneTimeCodeSchema };
