const { createUnconnectedService } = require('../domain/serviceRegistry');

/**
 * PaymentService: the payment processor. Amounts are integer paise. `reference` is our
 * idempotency key of 24 alphanumeric characters; a repeated write, however late, returns the
 * object that the first one created and is never 'rejected'. docs/money.md maps each method to
 * Razorpay and Cashfree.
 *
 * createOrder({ reference, amountPaise, customer: { id, phone } }) -> { orderId, sheetToken }
 *     The app passes both values to its PaymentSheet, for every attempt on the order. Concurrent
 *     calls with one `reference` may create two orders; only one reaches the app.
 * getOrder({ orderId }) -> { attempts: [{ id, amountPaise, status }] }
 *     `status` is 'pending', 'failed', 'paid' or 'charged_back'. A refunded attempt stays 'paid'.
 * savePayee({ reference, customer: { id, phone }, details }) -> { payeeId }
 *     `details` matches payoutDetailsSchema.
 * payOut({ reference, payeeId, amountPaise }) -> Transfer
 * refund({ reference, orderId, paymentId, amountPaise }) -> Transfer
 *     `paymentId` is the id of a paid attempt.
 * getTransfer({ kind, reference, transferId, orderId }) -> Transfer
 *     `kind` is 'payout' or 'refund'.
 * readWebhook({ rawBody, headers }) -> { orderId } | { transferReference } | {}
 *     Rejects an invalid signature, and returns {} for an event that concerns neither.
 *
 * Transfer is { transferId, status }, where `status` is 'pending', 'arrived' or 'failed'.
 * A reversed payout is 'failed'.
 */
const PAYMENT_METHODS = [
    'createOrder',
    'getOrder',
    'savePayee',
    'payOut',
    'refund',
    'getTransfer',
    'readWebhook',
];

/**
 * The only error that an adapter throws. `kind` is one of:
 * 'rejected'   the call has no effect, and never will with this reference;
 * 'try_later'  the call had no effect and can be repeated;
 * 'unknown'    the call may have had its effect.
 */
class PaymentError extends Error {
    constructor(kind, message) {
        super(message);
        this.name = 'PaymentError';
        this.kind = kind;
    }
}

function isRejection(error) {
    return error instanceof PaymentError && error.kind === 'rejected';
}

const unconnectedPayments = createUnconnectedService('payments', PAYMENT_METHODS);

module.exports = { PaymentError, isRejection, unconnectedPayments };
