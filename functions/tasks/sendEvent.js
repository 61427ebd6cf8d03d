const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { createEventSchemas } = require('../domain/eventSchemas');
const { idSchema } = require('../domain/fieldSchemas');
const { getTaskRole } = require('../domain/taskStates');
const { assertOwnUploads } = require('../media/uploads');
const { getRef, runTransaction } = require('../runtime/database');
const { consumeRateLimit } = require('../runtime/rateLimits');
const { getNow } = require('../runtime/time');
const { applyTaskEvent } = require('./applyTaskEvent');
const { countStartCodeGuess } = require('./startCode');
const { getTimelineEntryRef, listMediaUrls } = require('./timeline');

const EVENT_SCHEMAS = createEventSchemas(() => getNow().getTime());

/** Applies a poster's or helper's event. A repeat of `requestId` succeeds and changes nothing. */
async function sendEvent({ taskId, requestId, event, details }, { userId }) {
    if (event === 'start') {
        await countStartCodeGuess(taskId, userId);
    }
    await runTransaction(async (transaction) => {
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
