const OUTCOME_BY_STATUS = {
    created: 'unpaid',
    failed: 'failed',
    paid: 'paid',
    released: 'paid',
    refunded: 'refunded',
};

/** Returns what the payer is told: 'unpaid', 'pending', 'failed', 'paid' or 'refunded'. */
function getPaymentOutcome({ status, isLive, hasPendingAttempt }) {
    return isLive && hasPendingAttempt ? 'pending' : OUTCOME_BY_STATUS[status];
}

module.exports = { getPaymentOutcome };
