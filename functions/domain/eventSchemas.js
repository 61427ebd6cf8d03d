const { z } = require('zod');
const { amountPaiseSchema, filesSchema, imageUrlsSchema } = require('./fieldSchemas');
const { createDigitCodeSchema } = require('./oneTimeCode');
const { MAX_DEADLINE_OFFSET_MS } = require('./taskSchema');

const MAX_STATEMENT_LENGTH = 1000;
const START_CODE_LENGTH = 4;
const ISSUE_REASONS = {
    poster: ['not_done', 'poor_quality', 'damage', 'asked_for_cash', 'behaviour', 'other'],
    helper: ['unreachable', 'different_job', 'behaviour', 'other'],
};

const textSchema = z.string().trim().max(MAX_STATEMENT_LENGTH, 'statementTooLong');
const noteSchema = textSchema.default('');
const statementSchema = textSchema.min(10, 'statementTooShort');
const noDetails = z.object({});

/** `getNow` returns epoch milliseconds at parse time. */
function createFutureTimeSchema(getNow) {
    return z
        .int('timeRequired')
        .refine((time) => time > getNow(), 'timeInPast')
        .refine((time) => time <= getNow() + MAX_DEADLINE_OFFSET_MS, 'timeTooFar');
}

/**
 * Creates the schema of the details of each event that a poster or helper may send.
 * The form passes an `amountSchema` that parses typed text.
 */
function createEventSchemas(getNow, amountSchema = amountPaiseSchema) {
    const timeDetails = z.object({ time: createFutureTimeSchema(getNow) });
    const statementDetails = z.object({ text: statementSchema, imageUrls: imageUrlsSchema });
    return {
        proposeTime: timeDetails,
        acceptTime: timeDetails,
        declineTime: noDetails,
        onMyWay: noDetails,
        start: z.object({ code: createDigitCodeSchema(START_CODE_LENGTH, 'startCodeFormat') }),
        requestExtra: z.object({
            amountPaise: amountSchema,
            text: textSchema.min(1, 'extraReasonRequired'),
            imageUrls: imageUrlsSchema,
        }),
        declineExtra: noDetails,
        markDone: z.object({ text: noteSchema, imageUrls: imageUrlsSchema, files: filesSchema }),
        requestChanges: statementDetails,
        confirm: noDetails,
        cancel: noDetails,
        withdraw: noDetails,
        reportNoShow: noDetails,
        raiseIssue: statementDetails.extend({
            issueReason: z.enum(Object.values(ISSUE_REASONS).flat(), 'reasonRequired'),
        }),
        answerIssue: statementDetails,
    };
}

module.exports = {
    ISSUE_REASONS,
    MAX_STATEMENT_LENGTH,
    START_CODE_LENGTH,
    createEventSchemas,
    createFutureTimeSchema,
    noteSchema,
    statementSchema,
};
