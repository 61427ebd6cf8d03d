const { RequestError } = require('../domain/RequestError');
const { MINUTE_MS } = require('../domain/durations');
const { getCompositeId } = require('../domain/ids');
const { getCheckoutTotals } = require('../domain/money');
const { listHeldPayments, updatePayment } = require('../ledger/escrow');
const { getAccountRef, getCollection, getRef } = require('../runtime/database');
const { createRandomId } = require('../runtime/randomId');
const { consumeRateLimit } = require('../runtime/rateLimits');
const { addMs, getNow } = require('../runtime/time');
const { findTermsConflict } = require('./orderTerms');

const ORDER_LIFETIME_MS = 30 * MINUTE_MS;

function getLiveOrdersQuery(posterId) {
    return getCollection('payments').where('posterId', '==', posterId).where('isLive', '==', true);
}

// A credit backs one live order at a time, so settlement can always spend it.
function assertCreditAvailable(account, otherLiveOrders) {
    if (account.credits < 1) {
        throw new RequestError('noCredit');
    }
    if (account.credits <= otherLiveOrders.filter((order) => order.creditsUsed > 0).length) {
        throw new RequestError('creditInUse');
    }
}

function createPayment(transaction, task, terms) {
    const now = getNow();
    const id = createRandomId();
    const fields = {
        ...terms,
        taskId: task.id,
        taskTitle: task.title,
        posterId: task.posterId,
        status: 'created',
        isLive: true,
        hasPendingAttempt: false,
        gatewayOrderId: null,
        sheetToken: null,
        gatewayPaymentId: null,
        capturedAttemptIds: [],
        chargedBackAttemptIds: [],
        closesAt: addMs(now, ORDER_LIFETIME_MS),
        checkAt: addMs(now, MINUTE_MS),
        createdAt: now,
        updatedAt: now,
    };
    transaction.set(getRef('payments', id), fields);
    return { ...fields, id };
}

/**
 * Returns `{ payment, account }` with the task's one live order, which is reused while its terms
 * match or an attempt is pending, and replaced otherwise. If the offer is already paid for,
 * `payment` is the held payment.
 */
async function reserveOrder(
    transaction,
    posterId,
    { taskId, helperId, extraId, amountPaise, useCredit },
) {
    const [task, account, liveOrders] = await Promise.all([
        transaction.get(getRef('tasks', taskId)),
        transaction.get(getAccountRef(posterId)),
        transaction.list(getLiveOrdersQuery(posterId)),
    ]);
    if (task?.posterId !== posterId) {
        throw new RequestError('notAllowed');
    }
    if (task.helperId === helperId) {
        const heldPayments = await listHeldPayments(transaction, taskId);
        const heldPayment = heldPayments.find((payment) => payment.extraId === extraId);
        if (heldPayment) {
            return { payment: heldPayment, account };
        }
    }
    const totals = getCheckoutTotals(amountPaise, useCredit, task.agreedPaise);
    const terms = {
        ...totals,
        extraId,
        // An extra has no fee to waive while the new total stays within the minimum fee.
        creditsUsed: totals.waivedPaise > 0 ? 1 : 0,
        helperId,
        offerId: getCompositeId(taskId, helperId),
        taskRevision: task.revision,
    };
    const conflict = await findTermsConflict(transaction, task, terms);
    if (conflict) {
        throw new RequestError(conflict);
    }

    const liveOrder = liveOrders.find((order) => order.taskId === taskId);
    if (liveOrder) {
        const hasSameTerms = Object.keys(terms).every((name) => liveOrder[name] === terms[name]);
        if (hasSameTerms || liveOrder.hasPendingAttempt) {
            return { payment: liveOrder, account };
        }
        updatePayment(transaction, liveOrder, { isLive: false });
    }
    if (terms.creditsUsed > 0) {
        assertCreditAvailable(
            account,
            liveOrders.filter((order) => order !== liveOrder),
        );
    }
    await consumeRateLimit(transaction, 'order', posterId);
    return { payment: createPayment(transaction, task, terms), account };
}

/**
 * Stores the processor's order on a payment and returns the updated payment. The first order
 * wins, so the app never pays an order that a concurrent call has overwritten.
 */
async function attachOrder(transaction, paymentId, { orderId, sheetToken }) {
    const payment = await transaction.get(getRef('payments', paymentId));
    if (payment.gatewayOrderId) {
        return payment;
    }
    // settleDueOrders clears `checkAt` if the payment closed while it had no order.
    const fields = { gatewayOrderId: orderId, sheetToken, checkAt: addMs(getNow(), MINUTE_MS) };
    updatePayment(transaction, payment, fields);
    return { ...payment, ...fields };
}

module.exports = { attachOrder, getLiveOrdersQuery, reserveOrder };
