// In the order that Home lists them. A task stores its index here as `statusRank`, so that one
// query pages the groups in order.
const TASK_STATUSES = [
    'done_pending',
    'disputed',
    'assigned',
    'open',
    'completed',
    'cancelled',
    'expired',
];
// A payment is held in these statuses.
const ACTIVE_STATUSES = ['assigned', 'done_pending', 'disputed'];

// prettier-ignore
const TASK_TRANSITIONS = [
    { from: 'open',         event: 'edit',         roles: ['poster'], to: 'open',         money: null },
    { from: 'open',         event: 'assign',       roles: ['system'], to: 'assigned',     money: 'hold' },
    { from: 'open',         event: 'cancel',       roles: ['poster'], to: 'cancelled',    money: null },
    { from: 'open',         event: 'expire',       roles: ['system'], to: 'expired',      money: null },
    { from: 'assigned',     event: 'markDone',     roles: ['helper'], to: 'done_pending', money: null },
    { from: 'done_pending', event: 'confirm',      roles: ['poster'], to: 'completed',    money: 'release' },
    { from: 'done_pending', event: 'autoComplete', roles: ['system'], to: 'completed',    money: 'release' },
];

/** Returns 'poster', 'helper' (the assigned one) or null. */
function getTaskRole(task, userId) {
    if (userId === task.posterId) {
        return 'poster';
    }
    return userId === task.helperId ? 'helper' : null;
}

function findTransition(status, event, role) {
    return TASK_TRANSITIONS.find(
        (row) => row.from === status && row.event === event && row.roles.includes(role),
    );
}

function listAllowedEvents(status, role) {
    return TASK_TRANSITIONS.filter((row) => row.from === status && row.roles.includes(role)).map(
        (row) => row.event,
    );
}

/** Treats an open task past `deadlineMs` as expired before the scheduled job has written it. */
function getEffectiveStatus(status, deadlineMs, nowMs) {
    return status === 'open' && deadlineMs <= nowMs ? 'expired' : status;
}

module.exports = {
    ACTIVE_STATUSES,
    TASK_STATUSES,
    TASK_TRANSITIONS,
    findTransition,
    getEffectiveStatus,
    getTaskRole,
    listAllowedEvents,
};
