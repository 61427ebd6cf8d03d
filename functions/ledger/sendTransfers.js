const logger = require('firebase-functions/logger');
const { getAccountRef, getRef, runTransaction } = require('../runtime/database');
const { createDueJob } = require('../runtime/jobs');
const { createRandomId } = require('../runtime/randomId');
const { getNow } = require('../runtime/time');
const { getService } = require('../services');
const { isRejection } = require('../services/payments');
const { applyTransferResult } = require('./transferResults');
const {
    IDLE_STATUSES,
    addTransferNotice,
    escalateTransfer,
    recordArrival,
    updateTransfer,
} = require('./transfers');

async function waitForPayoutDetails(transaction, transfer) {
    const isOverdue = getNow() >= transfer.escalateAt;
    updateTransfer(transaction, transfer, {
        status: 'waiting',
        dueAt: isOverdue ? null : transfer.escalateAt,
    });
    addTransferNotice(transaction, transfer, 'Waiting');
    if (isOverdue) {
        await escalateTransfer(transaction, transfer);
    }
}

async function isChargedBack(transaction, { paymentId, gatewayPaymentId }) {
    const payment = await transaction.get(getRef('payments', paymentId));
    return payment.chargedBackAttemptIds.includes(gatewayPaymentId);
}

/** Stores the reference of the next attempt. Returns the transfer, or null if nothing is due. */
async function prepareAttempt(transaction, transferId) {
    const transfer = await transaction.get(getRef('transfers', transferId));
    if (!transfer.dueAt || transfer.dueAt > getNow()) {
        return null;
    }
    if (!IDLE_STATUSES.includes(transfer.status)) {
        return transfer;
    }
    // A chargeback has already returned the money through the poster's bank.
    if (transfer.kind === 'refund' && (await isChargedBack(transaction, transfer))) {
        updateTransfer(transaction, transfer, { isSettledByChargeback: true });
        await recordArrival(transaction, transfer, null);
        return null;
    }
    const { payoutAccountId } = await transaction.get(getAccountRef(transfer.userId));
    if (transfer.kind === 'payout' && !payoutAccountId) {
        await waitForPayoutDetails(transaction, transfer);
        return null;
    }
    const attempt = {
        status: 'sending',
        reference: createRandomId(),
        payeeId: transfer.kind === 'payout' ? payoutAccountId : null,
        gatewayTransferId: null,
        sentAt: getNow(),
    };
    updateTransfer(transaction, transfer, attempt);
    return { ...transfer, ...attempt };
}

function callProcessor(transfer) {
    const payments = getService('payments');
    const { kind, reference, amountPaise, payeeId, gatewayOrderId: orderId } = transfer;
    if (transfer.gatewayTransferId) {
        return payments.getTransfer({
            kind,
            reference,
            transferId: transfer.gatewayTransferId,
            orderId,
        });
    }
    // After a lost reply this repeats the write, which the reference makes idempotent.
    return kind === 'payout'
        ? payments.payOut({ reference, payeeId, amountPaise })
        : payments.refund({
              reference,
              orderId,
              paymentId: transfer.gatewayPaymentId,
              amountPaise,
          });
}

async function fetchAttemptResult(transfer) {
    try {
        return await callProcessor(transfer);
    } catch (error) {
        logger.warn('Transfer call failed', { transferId: transfer.id, cause: error.message });
        // Only a rejected write proves that no money moved.
        const isRejectedWrite = isRejection(error) && !transfer.gatewayTransferId;
        return { status: isRejectedWrite ? 'failed' : 'pending' };
    }
}

/** Sends or polls the current attempt of `transfer`, then stores the result. */
async function syncTransfer(transfer) {
    const result = await fetchAttemptResult(transfer);
    await runTransaction(async (transaction) => {
        const current = await transaction.get(getRef('transfers', transfer.id));
        if (current.reference !== transfer.reference) {
            return;
        }
        if (result.transferId) {
            updateTransfer(transaction, current, { gatewayTransferId: result.transferId });
        }
        await applyTransferResult(transaction, current, result.status);
    });
}

const sendDueTransfers = createDueJob('transfers', 'dueAt', async (transferId) => {
    const transfer = await runTransaction((transaction) => prepareAttempt(transaction, transferId));
    if (transfer) {
        await syncTransfer(transfer);
    }
});

module.exports = { sendDueTransfers, syncTransfer };
