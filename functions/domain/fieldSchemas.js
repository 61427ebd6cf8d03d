// Apart from the modules whose rules they apply, so that the app's first screen does not load zod.
const { z } = require('zod');
const {
    MAX_FILE_COUNT,
    MAX_IMAGE_COUNT,
    MAX_VOICE_SECS,
    MEDIA_FORMATS,
    parseMediaUrl,
} = require('./media');
const {
    MAX_AMOUNT_PAISE,
    MIN_AMOUNT_PAISE,
    getAmountErrorReason,
    parseRupees,
} = require('./money');
const { removeInvisibleCharacters } = require('./text');

// firestore.rules splits composite ids on "_", so a simple id is alphanumeric.
const idSchema = z.string().regex(/^[A-Za-z0-9]{1,64}$/);

/** Creates a schema for one line of text. Invisible characters do not count towards `minLength`. */
function createLineSchema({ minLength = 0, maxLength, tooShort, tooLong }) {
    return z
        .string()
        .overwrite((text) => text.replace(/\s+/g, ' ').trim())
        .max(maxLength, tooLong)
        .refine(
            (text) => Array.from(removeInvisibleCharacters(text).trim()).length >= minLength,
            tooShort,
        );
}

const amountPaiseSchema = z
    .int()
    .min(MIN_AMOUNT_PAISE, 'amountTooLow')
    .max(MAX_AMOUNT_PAISE, 'amountTooHigh');

/** Parses the text of an amount field to paise within the budget limits. */
const amountTextSchema = z
    .string()
    .refine((text) => parseRupees(text) !== null, {
        error: (issue) => getAmountErrorReason(issue.input),
    })
    .transform(parseRupees)
    .pipe(amountPaiseSchema);

function createMediaUrlSchema(extensions) {
    return z
        .string()
        .max(300, { abort: true })
        .refine((url) => extensions.includes(parseMediaUrl(url)?.extension));
}

const imageUrlsSchema = z
    .array(createMediaUrlSchema(['jpg']))
    .max(MAX_IMAGE_COUNT, 'tooManyImages')
    .default([]);

const voiceNoteSchema = z.object({
    url: createMediaUrlSchema(['m4a', 'webm']),
    secs: z.int().min(1).max(MAX_VOICE_SECS),
});

const filesSchema = z
    .array(
        z.object({
            url: createMediaUrlSchema(['bin']),
            name: z.string().min(1).max(255),
            byteCount: z.int().min(0).max(MEDIA_FORMATS.bin.maxBytes),
        }),
    )
    .max(MAX_FILE_COUNT)
    .default([]);

module.exports = {
    amountPaiseSchema,
    amountTextSchema,
    createLineSchema,
    filesSchema,
    idSchema,
    imageUrlsSchema,
    voiceNoteSchema,
};
