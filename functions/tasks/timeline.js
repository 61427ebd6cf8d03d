const { getRef } = require('../runtime/database');
const { createRandomId } = require('../runtime/randomId');
const { getNow } = require('../runtime/time');

function getTimelineEntryRef(taskId, requestId) {
    return getRef('tasks', taskId, 'events', requestId);
}

function listMediaUrls(details) {
    return details.imageUrls ?? [];
}

/** The entry's id is the request's id, which is how a repeated request is recognised. */
function addTimelineEntry(transaction, taskId, { event, role, requestId, details = {} }) {
    transaction.set(getTimelineEntryRef(taskId, requestId ?? createRandomId()), {
        event,
        role,
        details,
        mediaUrls: listMediaUrls(details),
        createdAt: getNow(),
    });
}

module.exports = { addTimelineEntry, getTimelineEntryRef, listMediaUrls };
