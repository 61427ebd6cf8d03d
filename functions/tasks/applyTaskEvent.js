const { FieldValue } = require('firebase-admin/firestore');
const { RequestError } = require('../domain/RequestError');
const { getCompositeId } = require('../domain/ids');
const { PARTIES, findTransition, getEffectiveStatus } = require('../domain/taskStates');
const { holdPayment, refundPayments, releasePayments } = require('../ledger/escrow');
const { rewardReferrals } = require('../ledger/referrals');
const { addNotice } = require('../notices/notices');
const { openCase } = require('../notices/supportCases');
const { getRef } = require('../runtime/database');
const { getNow } = require('../runtime/time');
const { EVENT_EFFECTS } = require('./eventEffects');
const { closePendingOffers } = require('./offers');
const { addTimelineEntry } = require('./timeline');
const { getStatusFields } = require('./timers');

// These count on the record of the user who sends them.
const CANCELLATION_EVENTS = ['cancel', 'withdraw'];

// The scheduled job runs once a minute, so a user's event checks the elapsed timers itself.
function assertNotTimedOut(task, event) {
    if (getEffectiveStatus(task, getNow()) === 'expired') {
        throw new RequestError('taskNotOpen');
    }
    if (task.status === 'done_pending' && task.autoCompleteAt <= getNow() && event !== 'confirm') {
        throw new RequestError('eventNotAllowed');
    }
}

function incrementUserCounter(transaction, userId, field) {
    transaction.update(getRef('users', userId), { [field]: FieldValue.increment(1) });
}

async function moveMoney(transaction, task, money, { event, actorId, payment }) {
    if (money === 'hold') {
        holdPayment(transaction, payment);
    } else if (money === 'release') {
        incrementUserCounter(transaction, task.helperId, 'jobsDone');
        incrementUserCounter(transaction, task.posterId, 'tasksCompleted');
        await Promise.all([
            releasePayments(transaction, task.id),
            rewardReferrals(transaction, [task.posterId, task.helperId]),
        ]);
    } else if (money === 'refund') {
        if (CANCELLATION_EVENTS.includes(event)) {
            incrementUserCounter(transaction, actorId, 'cancellationCount');
        }
        await refundPayments(transaction, task.id);
    }
}

function notifyParties(transaction, task, { event, role: actorRole }) {
    const userIdByRole = { poster: task.posterId, helper: task.helperId };
    for (const role of PARTIES.filter((party) => party !== actorRole && userIdByRole[party])) {
        addNotice(transaction, userIdByRole[role], {
            type: event,
            values: { context: role, title: task.title, amount: task.agreedPaise },
            link: `${task.helperId ? 'job' : 'task'}/${task.id}`,
        });
    }
}

/**
 * The only writer of a task's status. Applies one row of TASK_TRANSITIONS with its offers, money,
 * timeline entry and notices in `transaction`, and returns the updated task.
 *
 * `request` is { event, role, actorId?, requestId?, details? } plus what the effect needs.
 */
async function applyTaskEvent(transaction, task, request) {
    const { event, role } = request;
    const transition = findTransition(task, event, role);
    if (!transition) {
        throw new RequestError('eventNotAllowed');
    }
    if (PARTIES.includes(role)) {
        assertNotTimedOut(task, event);
    }

    const changes = {
        ...(await EVENT_EFFECTS[event]?.(transaction, task, request)),
        offerCount: 0,
    };
    const updatedTask = { ...task, ...changes, status: transition.to };
    transaction.update(getRef('tasks', task.id), { ...changes, ...getStatusFields(updatedTask) });
    addTimelineEntry(transaction, task.id, request);
    notifyParties(transaction, updatedTask, request);

    if (transition.from === 'open') {
        await closePendingOffers(transaction, updatedTask, event);
    }
    if (transition.to === 'disputed') {
        await openCase(transaction, 'dispute', task.id, {
            taskId: task.id,
            threadId: getCompositeId(task.id, task.helperId),
            title: task.title,
            amountPaise: task.agreedPaise,
            partyIds: [task.posterId, task.helperId],
        });
    }
    await moveMoney(transaction, updatedTask, transition.money, request);
    return updatedTask;
}

module.exports = { applyTaskEvent };
