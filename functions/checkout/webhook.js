const { syncTransfer } = require('../ledger/sendTransfers');
const { getCollection, listRecords } = require('../runtime/database');
const { getService } = require('../services');
const { isRejection } = require('../services/payments');
const { settleOrder } = require('./settleOrder');

async function readEvent({ rawBody, headers }) {
    try {
        return await getService('payments').readWebhook({ rawBody, headers });
    } catch (error) {
        if (isRejection(error)) {
            return null;
        }
        throw error;
    }
}

/**
 * A webhook only names what to read again from the processor, so its order and repeats do not
 * matter. An unhandled error answers 500, which makes the processor deliver it again.
 */
async function handlePaymentWebhook(request, response) {
    const event = request.rawBody ? await readEvent(request) : null;
    if (!event) {
        response.sendStatus(401);
        return;
    }
    if (event.orderId) {
        const query = getCollection('payments').where('gatewayOrderId', '==', event.orderId);
        await Promise.all((await listRecords(query)).map(settleOrder));
    }
    if (event.transferReference) {
        const query = getCollection('transfers').where('reference', '==', event.transferReference);
        await Promise.all((await listRecords(query)).map(syncTransfer));
    }
    response.sendStatus(200);
}

module.exports = { handlePaymentWebhook };
