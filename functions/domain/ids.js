const { z } = require('zod');

// firestore.rules splits composite ids on "_", so a simple id is alphanumeric.
const idSchema = z.string().regex(/^[A-Za-z0-9]{1,64}$/);

/** Returns the id of the offer, thread or review that `userId` has on `taskId`. */
function getCompositeId(taskId, userId) {
    return `${taskId}_${userId}`;
}

module.exports = { getCompositeId, idSchema };
