const { getRef } = require('../runtime/database');
const { createRandomId } = require('../runtime/randomId');
const { getNow } = require('../runtime/time');

function getTimelineEntryRef(taskId, requestId) {
    return getRef('tasks', taskId, 'events', requestId);
}

function listMediaUrls({ imageUrls = [], files = [] }) {
    return [...imageUrls, ...files.map(({ url }) => url)];
}

/** The entry's id is the request's id, which is how a repeated request is recognised. */
function addTimelineEntry(transaction, taskId, { event, role, requestId, details = {} }) {
    transaction.set(getTimelineEntryRef(taskId, requestId ?? createRandomId()), {
        event,
        role,
        // The helper reads the timeline, and the details of 'start' are the start code.
        details: event === 'start' ? {} : details,
        mediaUrls: listMediaUrls(details),
        createdAt: getNow(),
    });
}

module.exports = { addTimelineEntry, getTimelineEntryRef, listMediaUrls };
