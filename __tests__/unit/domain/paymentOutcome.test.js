const { getPaymentOutcome } = require('../../../functions/domain/paymentOutcome');

test.each([
    ['unpaid', { status: 'created', isLive: true, hasPendingAttempt: false }],
    ['pending', { status: 'created', isLive: true, hasPendingAttempt: true }],
    ['unpaid', { status: 'created', isLive: false, hasPendingAttempt: true }],
    ['failed', { status: 'failed', isLive: true, hasPendingAttempt: false }],
    ['paid', { status: 'paid', isLive: false, hasPendingAttempt: true }],
    ['paid', { status: 'released', isLive: false, hasPendingAttempt: false }],
    ['refunded', { status: 'refunded', isLive: false, hasPendingAttempt: false }],
])('is %s for %j', (expectedOutcome, payment) => {
    expect(getPaymentOutcome(payment)).toBe(expectedOutcome);
});
