const { getCollection, getRef } = require('../runtime/database');
const { getNow } = require('../runtime/time');
const { addCreditEntry } = require('./credits');
const { adjustEarnings, recordRelease } = require('./earnings');
const { createTransfer } = require('./transfers');

function updatePayment(transaction, payment, fields) {
    transaction.update(getRef('payments', payment.id), { ...fields, updatedAt: getNow() });
}

function listHeldPayments(transaction, taskId) {
    return transaction.list(
        getCollection('payments').where('taskId', '==', taskId).where('status', '==', 'paid'),
    );
}

/** Holds `payment`, whose `gatewayPaymentId` names the paid attempt, and spends its credit. */
function holdPayment(transaction, payment) {
    const { gatewayPaymentId, posterId, helperId, amountPaise } = payment;
    updatePayment(transaction, payment, { status: 'paid', gatewayPaymentId, paidAt: getNow() });
    adjustEarnings(transaction, helperId, { heldPaise: amountPaise });
    if (payment.creditsUsed > 0) {
        addCreditEntry(transaction, {
            userId: posterId,
            delta: -1,
            reason: 'fee_waiver',
            refId: payment.id,
        });
    }
}

async function releasePayments(transaction, taskId) {
    for (const payment of await listHeldPayments(transaction, taskId)) {
        const { amountPaise, gatewayPaymentId } = payment;
        updatePayment(transaction, payment, { status: 'released' });
        recordRelease(transaction, payment.helperId, amountPaise);
        createTransfer(transaction, payment, { kind: 'payout', amountPaise, gatewayPaymentId });
    }
}

async function refundPayments(transaction, taskId) {
    for (const payment of await listHeldPayments(transaction, taskId)) {
        const { totalPaise, gatewayPaymentId, posterId } = payment;
        updatePayment(transaction, payment, { status: 'refunded' });
        adjustEarnings(transaction, payment.helperId, { heldPaise: -payment.amountPaise });
        createTransfer(transaction, payment, {
            kind: 'refund',
            amountPaise: totalPaise,
            gatewayPaymentId,
        });
        if (payment.creditsUsed > 0) {
            addCreditEntry(transaction, {
                userId: posterId,
                delta: 1,
                reason: 'reversal',
                refId: payment.id,
            });
        }
    }
}

module.exports = { holdPayment, listHeldPayments, refundPayments, releasePayments, updatePayment };
