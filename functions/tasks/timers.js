const { DAY_MS, HOUR_MS } = require('../domain/durations');
const { TASK_STATUSES } = require('../domain/taskStates');
const { addMs, getNow } = require('../runtime/time');

/** Returns the system events that the status of `task` schedules, earliest first. */
function listTimers(task) {
    switch (task.status) {
        case 'open':
            return [{ event: 'expire', at: task.deadline }];
        case 'assigned':
            return [
                ...(task.isTimeAgreed && !task.startedAt
                    ? [{ event: 'remindUpcoming', at: addMs(task.dueAt, -2 * HOUR_MS) }]
                    : []),
                { event: 'remindOverdue', at: addMs(task.dueAt, DAY_MS) },
                { event: 'remindOverdue', at: addMs(task.dueAt, 4 * DAY_MS) },
                { event: 'escalate', at: addMs(task.dueAt, 7 * DAY_MS) },
            ];
        case 'done_pending':
            return [
                { event: 'remindRelease', at: addMs(task.autoCompleteAt, -DAY_MS) },
                { event: 'autoComplete', at: task.autoCompleteAt },
            ];
        default:
            return [];
    }
}

/** Returns the latest timer that has passed; reminders that a later timer overtook are skipped. */
function findDueTimer(task) {
    return listTimers(task).findLast(({ at }) => at <= getNow());
}

/** Returns the fields that are derived from the status of `task` on every write. */
function getStatusFields(task) {
    const timers = listTimers(task);
    const nextTimer = timers.find(({ at }) => at > getNow()) ?? timers.at(-1);
    return {
        status: task.status,
        statusRank: TASK_STATUSES.indexOf(task.status),
        timerAt: nextTimer?.at ?? null,
        updatedAt: getNow(),
    };
}

module.exports = { findDueTimer, getStatusFields };
