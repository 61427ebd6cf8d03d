import { callAction } from './callable';

function createHistorySource(path, filters, timeField = 'createdAt') {
    return { path, filters, order: [[timeField, 'desc']], pageSize: 20, retention: 'recent' };
}

export function getEarningsSource(userId) {
    return { path: `users/${userId}/private/earnings`, retention: 'pinned' };
}

export function getEarnedPaise({ owedPaise, paidPaise }) {
    return owedPaise + paidPaise;
}

export function getPayoutsSource(userId) {
    return createHistorySource('transfers', [
        ['userId', '==', userId],
        ['kind', '==', 'payout'],
    ]);
}

export function getRefundsSource(userId, paymentId) {
    return createHistorySource('transfers', [
        ['userId', '==', userId],
        ['paymentId', '==', paymentId],
    ]);
}

// Ordering by `paidAt` omits the orders that were never paid.
export function getPaymentsSource(userId) {
    return createHistorySource('payments', [['posterId', '==', userId]], 'paidAt');
}

export function getPaymentSource(paymentId) {
    return { path: `payments/${paymentId}` };
}

export function getCreditEntriesSource(userId) {
    return createHistorySource('creditEntries', [['userId', '==', userId]]);
}

export function getReferralsSource(userId) {
    return createHistorySource('referrals', [['referrerId', '==', userId]]);
}

export function sendPayoutCode() {
    return callAction('accounts', 'sendPayoutCode');
}

export function savePayoutDetails(details, code) {
    return callAction('accounts', 'savePayoutDetails', { details, code });
}
