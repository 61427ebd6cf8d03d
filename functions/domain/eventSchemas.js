const { z } = require('zod');
const { imageUrlsSchema } = require('./media');

const MAX_STATEMENT_LENGTH = 1000;
const ISSUE_REASONS = {
    poster: ['not_done', 'poor_quality', 'damage', 'asked_for_cash', 'behaviour', 'other'],
    helper: ['unreachable', 'different_job', 'behaviour', 'other'],
};

const statementSchema = z
    .string()
    .trim()
    .min(10, 'statementTooShort')
    .max(MAX_STATEMENT_LENGTH, 'statementTooLong');
const noDetails = z.object({});

/** The events that a poster or helper may send, each with the schema of its details. */
const EVENT_SCHEMAS = {
    cancel: noDetails,
    withdraw: noDetails,
    markDone: noDetails,
    confirm: noDetails,
    raiseIssue: z.object({
        issueReason: z.enum(Object.values(ISSUE_REASONS).flat(), 'reasonRequired'),
        text: statementSchema,
        imageUrls: imageUrlsSchema,
    }),
    answerIssue: z.object({ text: statementSchema, imageUrls: imageUrlsSchema }),
};

module.exports = { EVENT_SCHEMAS, ISSUE_REASONS, MAX_STATEMENT_LENGTH, statementSchema };
