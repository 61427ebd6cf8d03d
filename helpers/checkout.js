import { getService } from '../services';
import { callAction } from './callable';
import { fetchPage } from './database';

function checkPayment(paymentId) {
    return callAction('checkout', 'checkPayment', { paymentId });
}

/** Starts or resumes the task's order and runs the payment sheet. Returns `{ paymentId, outcome }`. */
export async function payOrder(terms) {
    const { order, ...status } = await callAction('checkout', 'startCheckout', terms);
    if (!order) {
        return status;
    }
    try {
        await getService('paymentSheet').open(order);
    } catch (error) {
        // Any other sheet error can follow a successful charge, so the server decides.
        if (error.reason === 'serviceNotConnected') {
            throw error;
        }
    }
    return checkPayment(status.paymentId);
}

/** Settles the orders that may have been paid while the app was closed or in the background. */
export async function checkLiveOrders(userId) {
    const { items } = await fetchPage({
        path: 'payments',
        filters: [
            ['posterId', '==', userId],
            ['isLive', '==', true],
        ],
        pageSize: 5,
    });
    await Promise.all(items.map((payment) => checkPayment(payment.id)));
}
