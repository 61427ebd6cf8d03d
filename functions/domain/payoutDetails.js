const { z } = require('zod');
const { createLineSchema } = require('./fieldSchemas');
const { normaliseDigits } = require('./text');

const PAYOUT_METHODS = ['upi', 'bank'];

function createIdentifierSchema(normalise, pattern, reason) {
    return z
        .string()
        .max(100, reason)
        .transform((text) => normalise(normaliseDigits(text).replace(/\s/g, '')))
        .pipe(z.string().regex(pattern, reason));
}

const holderName = createLineSchema({
    minLength: 3,
    maxLength: 100,
    tooShort: 'holderNameInvalid',
    tooLong: 'holderNameInvalid',
});

const payoutDetailsSchema = z.discriminatedUnion('method', [
    z.object({
        method: z.literal('upi'),
        holderName,
        upiId: createIdentifierSchema(
            (text) => text.toLowerCase(),
            /^[a-z0-9._-]{2,}@[a-z][a-z0-9]+$/,
            'upiIdInvalid',
        ),
    }),
    z.object({
        method: z.literal('bank'),
        holderName,
        accountNumber: createIdentifierSchema(
            (text) => text.replaceAll('-', ''),
            /^\d{9,18}$/,
            'accountNumberInvalid',
        ),
        // The fifth character of an IFSC is always zero and is often typed as the letter O.
        ifsc: createIdentifierSchema(
            (text) => text.toUpperCase().replace(/^(.{4})O/, '$10'),
            /^[A-Z]{4}0[A-Z0-9]{6}$/,
            'ifscInvalid',
        ),
    }),
]);

/** Returns the only form of `details` that is stored: "ra•••@okaxis" or "SBIN ••••6789". */
function maskPayoutDetails(details) {
    if (details.method === 'bank') {
        return `${details.ifsc.slice(0, 4)} ••••${details.accountNumber.slice(-4)}`;
    }
    const [name, provider] = details.upiId.split('@');
    return `${name.slice(0, Math.min(2, name.length - 1))}•••@${provider}`;
}

module.exports = { PAYOUT_METHODS, maskPayoutDetails, payoutDetailsSchema };
