const { z } = require('zod');
const { CATEGORIES } = require('./categories');
const { createLineSchema } = require('./fieldSchemas');
const { locationSchema } = require('./taskSchema');

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 50;

// firestore.rules repeats these limits, because the owner writes the profile directly.
const profileSchema = z.object({
    name: createLineSchema({
        minLength: MIN_NAME_LENGTH,
        maxLength: MAX_NAME_LENGTH,
        tooShort: 'nameTooShort',
        tooLong: 'nameTooLong',
    }),
    skills: z.array(z.enum(CATEGORIES)),
    home: locationSchema.nullable().refine(Boolean, 'homeRequired'),
});

module.exports = { MAX_NAME_LENGTH, MIN_NAME_LENGTH, profileSchema };
