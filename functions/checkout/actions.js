const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { idSchema } = require('../domain/ids');
const { amountPaiseSchema } = require('../domain/money');
const { getPaymentOutcome } = require('../domain/paymentOutcome');
const { getRecord, getRef, listRecords, runTransaction } = require('../runtime/database');
const { getService } = require('../services');
const { getLiveOrdersQuery, reserveOrder } = require('./reserveOrder');
const { settleOrder } = require('./settleOrder');

function toResponse(payment) {
    return { paymentId: payment.id, outcome: getPaymentOutcome(payment) };
}

/** Returns `{ paymentId, outcome }`, plus `order` when the app should open the payment sheet. */
async function startCheckout(input, { userId }) {
    const [earlierOrder] = await listRecords(
        getLiveOrdersQuery(userId).where('taskId', '==', input.taskId),
    );
    // Settling the earlier attempt first is what prevents a second charge.
    if (earlierOrder) {
        const response = toResponse(await settleOrder(earlierOrder));
        if (['paid', 'pending'].includes(response.outcome)) {
            return response;
        }
    }

    const { payment, account } = await runTransaction((transaction) =>
        reserveOrder(transaction, userId, input),
    );
    if (payment.hasPendingAttempt) {
        return toResponse(payment);
    }
    const { orderId, sheetToken } = await getService('payments').createOrder({
        reference: payment.id,
        amountPaise: payment.totalPaise,
        customer: { id: userId, phone: account.phone },
    });
    if (!payment.gatewayOrderId) {
        await getRef('payments', payment.id).update({ gatewayOrderId: orderId });
    }
    return {
        ...toResponse(payment),
        order: { orderId, sheetToken, amountPaise: payment.totalPaise },
    };
}

async function checkPayment({ paymentId }, { userId }) {
    const payment = await getRecord(getRef('payments', paymentId));
    if (payment?.posterId !== userId) {
        throw new RequestError('notAllowed');
    }
    return toResponse(await settleOrder(payment));
}

const checkoutActions = {
    startCheckout: {
        access: 'active',
        schema: z.object({
            taskId: idSchema,
            helperId: idSchema,
            amountPaise: amountPaiseSchema,
            useCredit: z.boolean(),
        }),
        run: startCheckout,
    },
    checkPayment: {
        access: 'signedIn',
        schema: z.object({ paymentId: idSchema }),
        run: checkPayment,
    },
};

module.exports = { checkoutActions };
