const { z } = require('zod');

const MAX_NAME_LENGTH = 100;
// Excludes markup and control characters, which arrive with pasted text.
const PLAIN_TEXT = /^(?:[\p{L}\p{M}\p{N} .,;|'’&()/–-]|\u200c|\u200d)*$/u;

const plainTextSchema = z.string().regex(PLAIN_TEXT, 'has a character that is not part of a name');

function createNameSchema(pattern, message) {
    return plainTextSchema
        .max(MAX_NAME_LENGTH, `is over ${MAX_NAME_LENGTH} characters`)
        .regex(pattern, message);
}

const latinNameSchema = createNameSchema(
    /^(?=.*\p{L})[\p{Script=Latin}\d .,'’&()/–-]+$/u,
    'must be a name in Latin letters',
);
const degreesSchema = z
    .string()
    .regex(/^\+?\d{1,2}(\.\d+)?$/, 'must be decimal degrees, such as 17.4483')
    .transform(Number);
const optionalDegreesSchema = z.preprocess((text) => text || undefined, degreesSchema.optional());
const otherNamesSchema = plainTextSchema
    .transform((text) =>
        text
            .split(/[|,;]/)
            .map((name) => name.trim())
            .filter(Boolean),
    )
    .refine((names) => names.every((name) => /\p{L}/u.test(name)), 'must be names separated by |');

const regionRowSchema = z.object({
    name: latinNameSchema,
    name_hi: createNameSchema(
        /^$|\p{Script=Devanagari}/u,
        'must be empty or in Devanagari, saved as CSV UTF-8',
    ),
    name_te: createNameSchema(
        /^$|\p{Script=Telugu}/u,
        'must be empty or in Telugu script, saved as CSV UTF-8',
    ),
});

const cityRowSchema = regionRowSchema.extend({
    state: latinNameSchema,
    lat: optionalDegreesSchema,
    lng: optionalDegreesSchema,
    other_names: otherNamesSchema,
});

const neighbourhoodRowSchema = regionRowSchema.extend({
    city: latinNameSchema,
    lat: degreesSchema.pipe(z.number().max(90, 'must be at most 90')),
    lng: degreesSchema,
    other_names: otherNamesSchema,
});

function getRowNames(row) {
    return { en: row.name, hi: row.name_hi, te: row.name_te };
}

module.exports = { cityRowSchema, getRowNames, neighbourhoodRowSchema, regionRowSchema };
