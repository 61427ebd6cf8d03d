const { DAY_MS, HOUR_MS, MINUTE_MS } = require('../domain/durations');
const { addMs, getBackoffTime, getNow } = require('../runtime/time');
const { adjustEarnings } = require('./earnings');
const {
    addTransferNotice,
    escalateTransfer,
    recordArrival,
    updateTransfer,
} = require('./transfers');

const RETRY_DELAYS_MS = [HOUR_MS, 6 * HOUR_MS];
// A bank can return a payout days after it arrived, and that webhook can be lost.
const REVERSAL_WINDOW_MS = 7 * DAY_MS;

function getReversalCheckTime(transfer, arrivedAt) {
    const isFinal = transfer.kind === 'refund' || getNow() - arrivedAt >= REVERSAL_WINDOW_MS;
    return isFinal ? null : getBackoffTime(arrivedAt, DAY_MS, REVERSAL_WINDOW_MS);
}

async function applyPending(transaction, transfer) {
    updateTransfer(transaction, transfer, {
        dueAt: getBackoffTime(transfer.sentAt, MINUTE_MS, 12 * HOUR_MS),
    });
    if (transfer.status === 'sending' && getNow() >= transfer.escalateAt) {
        await escalateTransfer(transaction, transfer);
    }
}

async function applyArrived(transaction, transfer) {
    if (transfer.status === 'sending') {
        await recordArrival(transaction, transfer, getReversalCheckTime(transfer, getNow()));
    } else {
        const dueAt = getReversalCheckTime(transfer, transfer.arrivedAt);
        updateTransfer(transaction, transfer, { dueAt });
    }
}

async function applyFailed(transaction, transfer) {
    const isReversal = transfer.status === 'arrived';
    if (isReversal && transfer.kind === 'payout') {
        adjustEarnings(transaction, transfer.userId, {
            owedPaise: transfer.amountPaise,
            paidPaise: -transfer.amountPaise,
        });
    }
    const retryDelayMs = RETRY_DELAYS_MS[transfer.failureCount];
    updateTransfer(transaction, transfer, {
        status: 'failed',
        // Clearing the reference makes every late result of this attempt a no-op.
        reference: null,
        failureCount: transfer.failureCount + 1,
        dueAt: retryDelayMs ? addMs(getNow(), retryDelayMs) : null,
    });
    if (isReversal || transfer.failureCount === 0) {
        addTransferNotice(transaction, transfer, 'Failed');
    }
    if (!retryDelayMs) {
        await escalateTransfer(transaction, transfer);
    }
}

const RESULT_HANDLERS = { pending: applyPending, arrived: applyArrived, failed: applyFailed };

/** Applies the processor's `status` of the current attempt to a sending or arrived transfer. */
function applyTransferResult(transaction, transfer, status) {
    return RESULT_HANDLERS[status](transaction, transfer);
}

module.exports = { applyTransferResult };
