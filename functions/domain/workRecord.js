const MIN_COMPLETED_FOR_RATE = 5;

/** Returns the completion percentage of a user, or null before five completed tasks. */
function getCompletionRate({ jobsDone, tasksCompleted, cancellationCount }) {
    const completedCount = jobsDone + tasksCompleted;
    if (completedCount < MIN_COMPLETED_FOR_RATE) {
        return null;
    }
    return Math.floor((100 * completedCount) / (completedCount + cancellationCount));
}

module.exports = { getCompletionRate };
