const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { idSchema } = require('../domain/fieldSchemas');
const { getCompositeId } = require('../domain/ids');
const { REPORT_SUBJECTS, reportSchema } = require('../domain/reportSchema');
const { openCase } = require('../notices/supportCases');
const { getRef, runTransaction } = require('../runtime/database');
const { consumeRateLimit } = require('../runtime/rateLimits');
const { getNow } = require('../runtime/time');

/**
 * Returns the case fields that point support at the reported content, or null if `targetId` is
 * not its author. A thread id always includes the reporter, so nobody exposes another's chat.
 */
async function findEvidence(transaction, { reporterId, targetId, subject, taskId }) {
    if (subject === 'profile') {
        return {};
    }
    const task = taskId && (await transaction.get(getRef('tasks', taskId)));
    if (!task) {
        return null;
    }
    if (subject === 'task') {
        return task.posterId === targetId ? { taskId } : null;
    }
    if (subject === 'review') {
        const reviewId = getCompositeId(taskId, targetId);
        const review = await transaction.get(getRef('reviews', reviewId));
        // The reviewed user is a party too, so that no agent hides a review of themselves.
        return review && { reviewId, partyIds: [...new Set([reporterId, targetId, review.toId])] };
    }
    const helperId = task.posterId === reporterId ? targetId : reporterId;
    return [reporterId, targetId].includes(task.posterId)
        ? { taskId, threadId: getCompositeId(taskId, helperId) }
        : null;
}

/** A second report of the same content by the same user replaces the first. */
function submitReport({ targetId, subject, taskId, reason, text }, { userId: reporterId }) {
    const report = { reporterId, targetId, subject, taskId: taskId ?? null, reason, text };
    const reportId = [reporterId, targetId, subject, taskId].filter(Boolean).join('_');
    return runTransaction(async (transaction) => {
        const [target, evidence] = await Promise.all([
            transaction.get(getRef('users', targetId)),
            findEvidence(transaction, report),
            consumeRateLimit(transaction, 'report', reporterId),
        ]);
        if (!target || !evidence || targetId === reporterId) {
            throw new RequestError('notAllowed');
        }
        transaction.set(getRef('reports', reportId), { ...report, createdAt: getNow() });
        await openCase(transaction, 'report', reportId, {
            title: target.name,
            partyIds: [reporterId, targetId],
            ...evidence,
            targetId,
            subject,
            reason,
            text,
        });
    });
}

const reportActions = {
    submitReport: {
        access: 'signedIn',
        schema: reportSchema.extend({
            targetId: idSchema,
            subject: z.enum(REPORT_SUBJECTS),
            taskId: idSchema.nullish(),
        }),
        run: submitReport,
    },
};

module.exports = { reportActions };
