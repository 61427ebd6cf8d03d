const { z } = require('zod');
const { noteSchema } = require('./eventSchemas');

const REPORT_SUBJECTS = ['thread', 'task', 'profile', 'review'];
const REPORT_REASONS = ['scam', 'abuse', 'prohibited', 'spam', 'late_cancellation', 'other'];

const reportSchema = z.object({
    reason: z.enum(REPORT_REASONS, 'reasonRequired'),
    text: noteSchema,
});

module.exports = { REPORT_REASONS, REPORT_SUBJECTS, reportSchema };
