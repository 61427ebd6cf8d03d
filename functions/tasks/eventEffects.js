const { FieldValue } = require('firebase-admin/firestore');
const { RequestError } = require('../domain/RequestError');
const { DAY_MS, HOUR_MS } = require('../domain/durations');
const { MAX_DEADLINE_OFFSET_MS } = require('../domain/taskSchema');
const { getAccountRef, getContactRef, getRef } = require('../runtime/database');
const { addMs, getLaterDate, getNow } = require('../runtime/time');
const { repostTask } = require('./repostTask');
const { assertStartCode, createStartCode } = require('./startCode');

const AUTO_COMPLETE_DELAY_MS = 72 * HOUR_MS;
const TIME_FOR_CHANGES_MS = 2 * DAY_MS;
const NO_PROPOSAL = { proposedTime: null, proposedBy: null };
const NO_EXTRA = { extraId: null, extraPaise: null };

async function assignHelper(transaction, task, { payment }) {
    const [posterAccount, helperAccount, offer] = await Promise.all([
        transaction.get(getAccountRef(task.posterId)),
        transaction.get(getAccountRef(payment.helperId)),
        transaction.get(getRef('offers', payment.offerId)),
    ]);
    transaction.update(getContactRef(task.id), {
        posterPhone: posterAccount.phone,
        helperPhone: helperAccount.phone,
    });
    if (task.mode === 'in_person') {
        createStartCode(transaction, task.id);
    }
    const isTimeAgreed = offer.availableAt > getNow();
    return {
        helperId: payment.helperId,
        assignedOfferId: payment.offerId,
        assignedAt: getNow(),
        agreedPaise: payment.amountPaise,
        dueAt: isTimeAgreed ? offer.availableAt : task.deadline,
        isTimeAgreed,
    };
}

function proposeTime(transaction, task, { role, details: { time } }) {
    if (time > addMs(task.assignedAt, MAX_DEADLINE_OFFSET_MS)) {
        throw new RequestError('timeTooFar');
    }
    return { proposedTime: new Date(time), proposedBy: role };
}

function acceptTime(transaction, task, { details: { time } }) {
    // `time` is what the user saw; the other side may have proposed another since.
    if (time !== task.proposedTime.getTime()) {
        throw new RequestError('eventNotAllowed');
    }
    return { ...NO_PROPOSAL, dueAt: task.proposedTime, isTimeAgreed: true, departedAt: null };
}

async function startJob(transaction, task, { details: { code } }) {
    await assertStartCode(transaction, task.id, code);
    return { startedAt: getNow() };
}

function markDone(transaction, task) {
    return {
        ...NO_PROPOSAL,
        deliveryCount: task.deliveryCount + 1,
        autoCompleteAt: addMs(getNow(), AUTO_COMPLETE_DELAY_MS),
    };
}

function cancelTask(transaction, task) {
    const isLateCancellation = Boolean(task.startedAt);
    if (isLateCancellation) {
        transaction.update(getRef('users', task.posterId), {
            lateCancellationCount: FieldValue.increment(1),
        });
    }
    return { isLateCancellation };
}

async function replaceAbsentHelper(transaction, task) {
    if (task.dueAt > getNow()) {
        throw new RequestError('noShowTooEarly');
    }
    // A suspended poster gets the refund, but may not post.
    const { suspended } = await transaction.get(getRef('users', task.posterId));
    return { repostId: suspended ? null : await repostTask(transaction, task) };
}

function addStatement(transaction, task, { role }) {
    return { statementRoles: [...task.statementRoles, role] };
}

/**
 * What an event does beyond its row in TASK_TRANSITIONS. Each effect takes
 * (transaction, task, request) and returns the task fields that it changes.
 */
const EVENT_EFFECTS = {
    edit: (transaction, task, { content }) => ({ ...content, revision: task.revision + 1 }),
    assign: assignHelper,
    proposeTime,
    acceptTime,
    declineTime: () => NO_PROPOSAL,
    onMyWay: () => ({ departedAt: getNow() }),
    start: startJob,
    requestExtra: (transaction, task, { requestId, details }) => ({
        extraId: requestId,
        extraPaise: details.amountPaise,
    }),
    declineExtra: () => NO_EXTRA,
    payExtra: (transaction, task, { payment }) => ({
        ...NO_EXTRA,
        agreedPaise: task.agreedPaise + payment.amountPaise,
    }),
    markDone,
    requestChanges: (transaction, task) => ({
        dueAt: getLaterDate(task.dueAt, addMs(getNow(), TIME_FOR_CHANGES_MS)),
        isTimeAgreed: false,
    }),
    cancel: cancelTask,
    reportNoShow: replaceAbsentHelper,
    raiseIssue: addStatement,
    answerIssue: addStatement,
    hide: () => ({ isHidden: true }),
    restore: () => ({ isHidden: false }),
};

module.exports = { EVENT_EFFECTS };
