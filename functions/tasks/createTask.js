const { getContactRef, getRef } = require('../runtime/database');
const { getNow } = require('../runtime/time');
const { addTimelineEntry } = require('./timeline');
const { getStatusFields } = require('./timers');

/** `content` is the public part of the task, and `address` the private part. */
function createTask(transaction, { taskId, posterId, sourceTaskId, content, address }) {
    transaction.set(getRef('tasks', taskId), {
        ...content,
        ...getStatusFields({ ...content, status: 'open' }),
        posterId,
        sourceTaskId: sourceTaskId ?? null,
        helperId: null,
        assignedOfferId: null,
        agreedPaise: 0,
        revision: 1,
        offerCount: 0,
        alertedCount: null,
        deliveryCount: 0,
        statementRoles: [],
        createdAt: getNow(),
    });
    transaction.set(getContactRef(taskId), { ...address, posterPhone: null, helperPhone: null });
    addTimelineEntry(transaction, taskId, { event: 'post', role: 'poster' });
}

module.exports = { createTask };
