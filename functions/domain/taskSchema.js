const { z } = require('zod');
const { CATEGORIES } = require('./categories');
const { DAY_MS, HOUR_MS } = require('./durations');
const {
    amountPaiseSchema,
    createLineSchema,
    imageUrlsSchema,
    voiceNoteSchema,
} = require('./fieldSchemas');
const { isInServiceArea } = require('./geo');

const TASK_MODES = ['in_person', 'online'];
const MAX_TITLE_LENGTH = 80;
const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_ADDRESS_LENGTH = 200;
const MAX_AREA_NAME_LENGTH = 100;
const MIN_DEADLINE_OFFSET_MS = HOUR_MS;
// Processors refuse refunds after six months.
const MAX_DEADLINE_OFFSET_MS = 90 * DAY_MS;

const areaNameSchema = createLineSchema({ minLength: 1, maxLength: MAX_AREA_NAME_LENGTH });
const addressLineSchema = createLineSchema({
    maxLength: MAX_ADDRESS_LENGTH,
    tooLong: 'addressTooLong',
}).default('');

const locationSchema = z
    .object({
        lat: z.number(),
        lng: z.number(),
        areaNames: z.object({
            en: areaNameSchema,
            hi: areaNameSchema.optional(),
            te: areaNameSchema.optional(),
        }),
    })
    .refine(isInServiceArea, 'locationOutsideIndia');

/** Creates the schema of each task field. `getNow` returns epoch milliseconds at parse time. */
function createTaskFields(getNow) {
    return {
        title: createLineSchema({
            minLength: 5,
            maxLength: MAX_TITLE_LENGTH,
            tooShort: 'titleTooShort',
            tooLong: 'titleTooLong',
        }),
        category: z.enum(CATEGORIES, 'categoryRequired'),
        description: z.string().trim().max(MAX_DESCRIPTION_LENGTH, 'descriptionTooLong'),
        imageUrls: imageUrlsSchema,
        voiceNote: voiceNoteSchema.nullable().default(null),
        budgetPaise: amountPaiseSchema,
        negotiable: z.boolean(),
        mode: z.enum(TASK_MODES),
        location: locationSchema.nullable(),
        addressText: addressLineSchema,
        landmark: addressLineSchema,
        deadline: z
            .number('deadlineRequired')
            .refine((time) => time >= getNow() + MIN_DEADLINE_OFFSET_MS, 'deadlineTooSoon')
            .refine((time) => time <= getNow() + MAX_DEADLINE_OFFSET_MS, 'deadlineTooFar'),
    };
}

/** Creates the task schema. `fieldOverrides` lets the form parse a field from its typed text. */
function createTaskSchema(getNow, fieldOverrides = {}) {
    // `when` reports the location error together with the other fields' errors.
    const locationIssue = { path: ['location'], when: ({ value }) => Boolean(value) };
    return z
        .object({ ...createTaskFields(getNow), ...fieldOverrides })
        .refine((task) => task.mode !== 'in_person' || task.location !== null, {
            ...locationIssue,
            error: 'locationRequired',
        })
        .refine((task) => task.mode !== 'online' || task.location === null, {
            ...locationIssue,
            error: 'locationNotAllowed',
        });
}

module.exports = {
    MAX_AREA_NAME_LENGTH,
    MAX_DEADLINE_OFFSET_MS,
    MIN_DEADLINE_OFFSET_MS,
    TASK_MODES,
    createTaskSchema,
    locationSchema,
};
