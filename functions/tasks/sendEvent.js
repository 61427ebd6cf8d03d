const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { EVENT_SCHEMAS } = require('../domain/eventSchemas');
const { idSchema } = require('../domain/ids');
const { getTaskRole } = require('../domain/taskStates');
const { assertOwnUploads } = require('../media/uploads');
const { getRef, runTransaction } = require('../runtime/database');
const { consumeRateLimit } = require('../runtime/rateLimits');
const { applyTaskEvent } = require('./applyTaskEvent');
const { getTimelineEntryRef, listMediaUrls } = require('./timeline');

/** Applies a poster's or helper's event. A repeat of `requestId` succeeds and changes nothing. */
function sendEvent({ taskId, requestId, event, details }, { userId }) {
    return runTransaction(async (transaction) => {
        const [task, earlierEntry] = await Promise.all([
            transaction.get(getRef('tasks', taskId)),
            transaction.get(getTimelineEntryRef(taskId, requestId)),
            consumeRateLimit(transaction, 'taskEvent', userId),
            assertOwnUploads(transaction, userId, listMediaUrls(details)),
        ]);
        const role = task && getTaskRole(task, userId);
        if (!role) {
            throw new RequestError('notAllowed');
        }
        if (!earlierEntry) {
            await applyTaskEvent(transaction, task, {
                event,
                role,
                actorId: userId,
                requestId,
                details,
            });
        }
    });
}

const eventActions = {
    sendEvent: {
        // A suspended user can still finish or leave a job that holds money.
        access: 'signedIn',
        schema: z.discriminatedUnion(
            'event',
            Object.entries(EVENT_SCHEMAS).map(([event, details]) =>
                z.object({
                    taskId: idSchema,
                    requestId: idSchema,
                    event: z.literal(event),
                    details,
                }),
            ),
        ),
        run: sendEvent,
    },
};

module.exports = { eventActions };
