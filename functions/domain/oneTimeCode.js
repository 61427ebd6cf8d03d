const { z } = require('zod');
const { normaliseDigits } = require('./text');

const CODE_LENGTH = 6;
const MAX_CODE_TEXT_LENGTH = 40;

const oneTimeCodeSchema = z
    .string()
    .max(MAX_CODE_TEXT_LENGTH, 'codeFormat')
    .transform((text) => normaliseDigits(text).replace(/[\s-]/g, ''))
    .pipe(z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'codeFormat'));

module.exports = { CODE_LENGTH, oneTimeCodeSchema };
