const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { amountPaiseSchema, idSchema } = require('../domain/fieldSchemas');
const { getPaymentOutcome } = require('../domain/paymentOutcome');
const { getRecord, getRef, listRecords, runTransaction } = require('../runtime/database');
const { getService } = require('../services');
const { attachOrder, getLiveOrdersQuery, reserveOrder } = require('./reserveOrder');
const { settleOrder } = require('./settleOrder');

function toResponse(payment) {
    return { paymentId: payment.id, outcome: getPaymentOutcome(payment) };
}

function isPaidOrPending(payment) {
    return ['paid', 'pending'].includes(getPaymentOutcome(payment));
}

async function createProcessorOrder(payment, phone) {
    const order = await getService('payments').createOrder({
        reference: payment.id,
        amountPaise: payment.totalPaise,
        customer: { id: payment.posterId, phone },
    });
    return runTransaction((transaction) => attachOrder(transaction, payment.id, order));
}

/** Returns `{ paymentId, outcome }`, plus `order` when the app should open the payment sheet. */
async function startCheckout(input, { userId }) {
    // A suspended poster cannot hire, but can pay an extra on a job in progress.
    if (!input.extraId && (await getRecord(getRef('users', userId))).suspended) {
        throw new RequestError('accountSuspended');
    }
    const [earlierOrder] = await listRecords(
        getLiveOrdersQuery(userId).where('taskId', '==', input.taskId),
    );
    // Settling the earlier attempt first is what prevents a second charge.
    const settledOrder = earlierOrder && (await settleOrder(earlierOrder));
    if (settledOrder && isPaidOrPending(settledOrder)) {
        return toResponse(settledOrder);
    }

    const { payment, account } = await runTransaction((transaction) =>
        reserveOrder(transaction, userId, input),
    );
    if (isPaidOrPending(payment)) {
        return toResponse(payment);
    }
    const { gatewayOrderId: orderId, sheetToken } = payment.gatewayOrderId
        ? payment
        : await createProcessorOrder(payment, account.phone);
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
        access: 'signedIn',
        schema: z.object({
            taskId: idSchema,
            helperId: idSchema,
            extraId: idSchema.nullable().default(null),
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
