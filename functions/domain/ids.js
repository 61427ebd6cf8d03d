/** Returns the id of the offer, thread or review that `userId` has on `taskId`. */
function getCompositeId(taskId, userId) {
    return `${taskId}_${userId}`;
}

module.exports = { getCompositeId };
