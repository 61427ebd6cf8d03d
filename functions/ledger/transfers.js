const { DAY_MS } = require('../domain/durations');
const { addNotice } = require('../notices/notices');
const { closeCase, openCase } = require('../notices/supportCases');
const { getCollection, getRef } = require('../runtime/database');
const { createRandomId } = require('../runtime/randomId');
const { addMs, getNow } = require('../runtime/time');
const { adjustEarnings } = require('./earnings');

const ESCALATION_TIMEOUT_MS = 30 * DAY_MS;
// No attempt is in progress at the processor in these statuses; the others are 'sending' and
// 'arrived'.
const IDLE_STATUSES = ['waiting', 'failed'];

function updateTransfer(transaction, transfer, fields) {
    transaction.update(getRef('transfers', transfer.id), fields);
}

/** Returns the fields that make a transfer due now with a new allowance of attempts. */
function getRestartFields() {
    const now = getNow();
    return { failureCount: 0, dueAt: now, escalateAt: addMs(now, ESCALATION_TIMEOUT_MS) };
}

/** Records that `amountPaise` of `payment` is owed: a 'payout' or a 'refund' of one attempt. */
function createTransfer(transaction, payment, { kind, amountPaise, gatewayPaymentId }) {
    transaction.set(getRef('transfers', createRandomId()), {
        kind,
        userId: kind === 'payout' ? payment.helperId : payment.posterId,
        partyIds: [payment.posterId, payment.helperId],
        taskId: payment.taskId,
        taskTitle: payment.taskTitle,
        paymentId: payment.id,
        amountPaise,
        gatewayOrderId: payment.gatewayOrderId,
        gatewayPaymentId,
        status: 'waiting',
        reference: null,
        createdAt: getNow(),
        ...getRestartFields(),
    });
}

/** Restarts the payouts of `userId` that wait for new payout details. */
async function restartPayouts(transaction, userId) {
    const transfers = await transaction.list(
        getCollection('transfers')
            .where('userId', '==', userId)
            .where('kind', '==', 'payout')
            .where('status', 'in', IDLE_STATUSES),
    );
    transfers.forEach((transfer) => updateTransfer(transaction, transfer, getRestartFields()));
}

/** `outcome` is the suffix of the notice type: 'Waiting', 'Arrived' or 'Failed'. */
function addTransferNotice(transaction, transfer, outcome) {
    addNotice(transaction, transfer.userId, {
        id: `transfer_${transfer.id}`,
        type: `${transfer.kind}${outcome}`,
        values: { title: transfer.taskTitle, amount: transfer.amountPaise },
        link: transfer.kind === 'payout' ? 'earnings' : `payments/${transfer.paymentId}`,
    });
}

/** `dueAt` is when to check for a reversal, or null for never. */
async function recordArrival(transaction, transfer, dueAt) {
    updateTransfer(transaction, transfer, { status: 'arrived', arrivedAt: getNow(), dueAt });
    if (transfer.kind === 'payout') {
        adjustEarnings(transaction, transfer.userId, {
            owedPaise: -transfer.amountPaise,
            paidPaise: transfer.amountPaise,
        });
    }
    addTransferNotice(transaction, transfer, 'Arrived');
    await closeCase(transaction, 'transfer', transfer.id);
}

function escalateTransfer(transaction, transfer, extraFields = {}) {
    return openCase(transaction, 'transfer', transfer.id, {
        taskId: transfer.taskId,
        title: transfer.taskTitle,
        amountPaise: transfer.amountPaise,
        partyIds: transfer.partyIds,
        ...extraFields,
    });
}

module.exports = {
    IDLE_STATUSES,
    addTransferNotice,
    createTransfer,
    escalateTransfer,
    getRestartFields,
    recordArrival,
    restartPayouts,
    updateTransfer,
};
