const { DAY_MS, HOUR_MS, MINUTE_MS } = require('../domain/durations');
const { updatePayment } = require('../ledger/escrow');
const { createTransfer } = require('../ledger/transfers');
const { addNotice } = require('../notices/notices');
const { openCase } = require('../notices/supportCases');
const { getRecord, getRef, runTransaction } = require('../runtime/database');
const { createDueJob } = require('../runtime/jobs');
const { getBackoffTime, getNow } = require('../runtime/time');
const { getService } = require('../services');
const { applyTaskEvent } = require('../tasks/applyTaskEvent');
const { findTermsConflict } = require('./orderTerms');

// A failed or unanswered attempt can still turn paid for this long.
const LATE_PAYMENT_WINDOW_MS = 5 * DAY_MS;
const CAPTURED_STATUSES = ['paid', 'charged_back'];

async function findRefundReason(transaction, task, payment, attempt) {
    if (payment.gatewayPaymentId) {
        return 'paidTwice';
    }
    if (attempt.amountPaise !== payment.totalPaise) {
        return 'wrongAmount';
    }
    const conflict = await findTermsConflict(transaction, task, payment);
    return conflict ?? (payment.isLive ? null : 'orderClosed');
}

function refundAttempt(transaction, payment, attempt, refundReason) {
    const { id: gatewayPaymentId, amountPaise } = attempt;
    createTransfer(transaction, payment, { kind: 'refund', amountPaise, gatewayPaymentId });
    addNotice(transaction, payment.posterId, {
        type: 'paymentReturned',
        values: { context: refundReason, title: payment.taskTitle, amount: amountPaise },
        link: `payments/${payment.id}`,
    });
    if (payment.gatewayPaymentId) {
        return payment;
    }
    const fields = { status: 'refunded', gatewayPaymentId, refundReason, paidAt: getNow() };
    updatePayment(transaction, payment, fields);
    return { ...payment, ...fields };
}

/** Holds or refunds the money of a newly captured attempt. Returns the updated state. */
async function applyCapture(transaction, { task, payment }, attempt) {
    const refundReason = await findRefundReason(transaction, task, payment, attempt);
    if (refundReason) {
        return { task, payment: refundAttempt(transaction, payment, attempt, refundReason) };
    }
    const heldPayment = { ...payment, status: 'paid', gatewayPaymentId: attempt.id };
    const updatedTask = await applyTaskEvent(transaction, task, {
        event: payment.extraId ? 'payExtra' : 'assign',
        role: 'system',
        details: { amountPaise: payment.amountPaise },
        payment: heldPayment,
    });
    return { task: updatedTask, payment: heldPayment };
}

async function applyChargeback(transaction, { task, payment }, attempt) {
    const isHeld = payment.status === 'paid' && payment.gatewayPaymentId === attempt.id;
    if (isHeld) {
        await applyTaskEvent(transaction, task, { event: 'chargeback', role: 'system' });
    }
    await openCase(transaction, 'chargeback', payment.id, {
        taskId: task.id,
        title: task.title,
        amountPaise: attempt.amountPaise,
        partyIds: [payment.posterId, payment.helperId],
    });
}

function getNextCheckTime(payment, isLive) {
    if (isLive) {
        return getBackoffTime(payment.createdAt, MINUTE_MS, 5 * MINUTE_MS);
    }
    const isFinal = !payment.gatewayOrderId || getNow() - payment.closesAt > LATE_PAYMENT_WINDOW_MS;
    return isFinal ? null : getBackoffTime(payment.createdAt, HOUR_MS, DAY_MS);
}

function getOrderFields(payment, attempts) {
    const isCaptured = Boolean(payment.gatewayPaymentId);
    const isLive = payment.isLive && !isCaptured && getNow() < payment.closesAt;
    const hasPendingAttempt = attempts.some(({ status }) => status === 'pending');
    const unpaidStatus = attempts.length > 0 && !hasPendingAttempt ? 'failed' : 'created';
    return {
        status: isCaptured ? payment.status : unpaidStatus,
        isLive,
        hasPendingAttempt,
        checkAt: getNextCheckTime(payment, isLive),
    };
}

function listNewAttempts(attempts, statuses, knownIds) {
    return attempts.filter(({ id, status }) => statuses.includes(status) && !knownIds.includes(id));
}

async function applyAttempts(transaction, { id: paymentId, taskId }, attempts) {
    const [task, payment] = await Promise.all([
        transaction.get(getRef('tasks', taskId)),
        transaction.get(getRef('payments', paymentId)),
    ]);
    const { capturedAttemptIds, chargedBackAttemptIds } = payment;
    const captures = listNewAttempts(attempts, CAPTURED_STATUSES, capturedAttemptIds);
    const chargebacks = listNewAttempts(attempts, ['charged_back'], chargedBackAttemptIds);

    let state = { task, payment };
    for (const attempt of captures) {
        state = await applyCapture(transaction, state, attempt);
    }
    for (const attempt of chargebacks) {
        await applyChargeback(transaction, state, attempt);
    }
    const fields = {
        ...getOrderFields(state.payment, attempts),
        capturedAttemptIds: [...capturedAttemptIds, ...captures.map(({ id }) => id)],
        chargedBackAttemptIds: [...chargedBackAttemptIds, ...chargebacks.map(({ id }) => id)],
    };
    updatePayment(transaction, payment, fields);
    return { ...state.payment, ...fields };
}

/**
 * Reads the order of `payment` from the processor and applies it in one transaction. The app's
 * check, the webhook and the scheduled job all call this. Returns the updated payment.
 */
async function settleOrder(payment) {
    const { attempts } = payment.gatewayOrderId
        ? await getService('payments').getOrder({ orderId: payment.gatewayOrderId })
        : { attempts: [] };
    return runTransaction((transaction) => applyAttempts(transaction, payment, attempts));
}

const settleDueOrders = createDueJob('payments', 'checkAt', async (paymentId) =>
    settleOrder(await getRecord(getRef('payments', paymentId))),
);

module.exports = { settleDueOrders, settleOrder };
