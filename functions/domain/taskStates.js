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

const PARTIES = ['poster', 'helper'];

const MAX_CHANGE_REQUESTS = 2;

const isHidden = (task) => Boolean(task.isHidden);
const isUndelivered = (task) => task.deliveryCount === 0;
const awaitsArrival = (task) => task.mode === 'in_person' && !task.startedAt;
const awaitsDeparture = (task) => awaitsArrival(task) && !task.departedAt;
const hasNoWork = (task) => !task.startedAt && isUndelivered(task);
const hasProposalFor = (task, role) => Boolean(task.proposedBy) && task.proposedBy !== role;
const hasExtra = (task) => Boolean(task.extraId);
const hasNoExtra = (task) => !task.extraId;
const hasChangesLeft = (task) => task.deliveryCount <= MAX_CHANGE_REQUESTS;
const hasNoStatement = (task, role) => !task.statementRoles.includes(role);

// `when` is an optional further condition on the task and the role.
// prettier-ignore
const TASK_TRANSITIONS = [
    { from: 'open',         event: 'edit',           roles: ['poster'],  to: 'open' },
    { from: 'open',         event: 'assign',         roles: ['system'],  to: 'assigned',     money: 'hold' },
    { from: 'open',         event: 'cancel',         roles: ['poster'],  to: 'cancelled' },
    { from: 'open',         event: 'expire',         roles: ['system'],  to: 'expired' },
    { from: 'open',         event: 'hide',           roles: ['support'], to: 'cancelled' },
    { from: 'assigned',     event: 'proposeTime',    roles: PARTIES,     to: 'assigned' },
    { from: 'assigned',     event: 'acceptTime',     roles: PARTIES,     to: 'assigned',     when: hasProposalFor },
    { from: 'assigned',     event: 'declineTime',    roles: PARTIES,     to: 'assigned',     when: hasProposalFor },
    { from: 'assigned',     event: 'onMyWay',        roles: ['helper'],  to: 'assigned',     when: awaitsDeparture },
    { from: 'assigned',     event: 'start',          roles: ['helper'],  to: 'assigned',     when: awaitsArrival },
    { from: 'assigned',     event: 'requestExtra',   roles: ['helper'],  to: 'assigned',     when: hasNoExtra },
    { from: 'assigned',     event: 'declineExtra',   roles: PARTIES,     to: 'assigned',     when: hasExtra },
    { from: 'assigned',     event: 'payExtra',       roles: ['system'],  to: 'assigned',     money: 'hold', when: hasExtra },
    { from: 'assigned',     event: 'markDone',       roles: ['helper'],  to: 'done_pending' },
    { from: 'assigned',     event: 'raiseIssue',     roles: PARTIES,     to: 'disputed' },
    { from: 'assigned',     event: 'cancel',         roles: ['poster'],  to: 'cancelled',    money: 'refund', when: isUndelivered },
    { from: 'assigned',     event: 'reportNoShow',   roles: ['poster'],  to: 'cancelled',    money: 'refund', when: hasNoWork },
    { from: 'assigned',     event: 'withdraw',       roles: ['helper'],  to: 'cancelled',    money: 'refund' },
    { from: 'assigned',     event: 'remindUpcoming', roles: ['system'],  to: 'assigned' },
    { from: 'assigned',     event: 'remindOverdue',  roles: ['system'],  to: 'assigned' },
    { from: 'assigned',     event: 'escalate',       roles: ['system'],  to: 'disputed' },
    { from: 'assigned',     event: 'chargeback',     roles: ['system'],  to: 'disputed' },
    { from: 'done_pending', event: 'confirm',        roles: ['poster'],  to: 'completed',    money: 'release' },
    { from: 'done_pending', event: 'requestChanges', roles: ['poster'],  to: 'assigned',     when: hasChangesLeft },
    { from: 'done_pending', event: 'declineExtra',   roles: PARTIES,     to: 'done_pending', when: hasExtra },
    { from: 'done_pending', event: 'payExtra',       roles: ['system'],  to: 'done_pending', money: 'hold', when: hasExtra },
    { from: 'done_pending', event: 'raiseIssue',     roles: PARTIES,     to: 'disputed' },
    { from: 'done_pending', event: 'remindRelease',  roles: ['system'],  to: 'done_pending' },
    { from: 'done_pending', event: 'autoComplete',   roles: ['system'],  to: 'completed',    money: 'release' },
    { from: 'done_pending', event: 'chargeback',     roles: ['system'],  to: 'disputed' },
    { from: 'disputed',     event: 'answerIssue',    roles: PARTIES,     to: 'disputed',     when: hasNoStatement },
    { from: 'disputed',     event: 'chargeback',     roles: ['system'],  to: 'disputed' },
    { from: 'disputed',     event: 'resolveRelease', roles: ['support'], to: 'completed',    money: 'release' },
    { from: 'disputed',     event: 'resolveRefund',  roles: ['support'], to: 'cancelled',    money: 'refund' },
    { from: 'cancelled',    event: 'restore',        roles: ['support'], to: 'open',         when: isHidden },
];

/** Returns 'poster', 'helper' (the assigned one) or null. */
function getTaskRole(task, userId) {
    if (userId === task.posterId) {
        return 'poster';
    }
    return userId === task.helperId ? 'helper' : null;
}

function listTransitions(task, role) {
    return TASK_TRANSITIONS.filter(
        ({ from, roles, when }) =>
            from === task.status && roles.includes(role) && (!when || when(task, role)),
    );
}

function findTransition(task, event, role) {
    return listTransitions(task, role).find((transition) => transition.event === event);
}

/**
 * Treats an open task past its deadline as expired before the scheduled job has written it.
 * `now` has the type of `task.deadline`: a Date on the server, milliseconds in the app.
 */
function getEffectiveStatus(task, now) {
    return task.status === 'open' && task.deadline <= now ? 'expired' : task.status;
}

module.exports = {
    ACTIVE_STATUSES,
    PARTIES,
    TASK_STATUSES,
    TASK_TRANSITIONS,
    findTransition,
    getEffectiveStatus,
    getTaskRole,
    listTransitions,
};
