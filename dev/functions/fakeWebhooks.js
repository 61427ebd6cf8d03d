const { createHmac } = require('node:crypto');
const { MINUTE_MS } = require('../../functions/domain/durations');
const { getCollection, getRef, listRecords } = require('../../functions/runtime/database');
const { PaymentError } = require('../../functions/services/payments');
const { getFaults } = require('./faults');

const SIGNING_KEY = 'fake-processor-signing-key';
const SIGNATURE_HEADER = 'x-fake-signature';
// The delay of each delivery of one event. A reordered event arrives after later ones.
const DELAYS_MS_BY_MODE = {
    normal: [0],
    repeated: [0, 0, 0],
    reordered: [15 * MINUTE_MS],
    dropped: [],
};

function signBody(rawBody) {
    return createHmac('sha256', SIGNING_KEY).update(rawBody).digest('hex');
}

function createWebhookRequest(event) {
    const rawBody = Buffer.from(JSON.stringify(event));
    return { rawBody, headers: { [SIGNATURE_HEADER]: signBody(rawBody) } };
}

async function readWebhook({ rawBody, headers }) {
    if (headers[SIGNATURE_HEADER] !== signBody(rawBody)) {
        throw new PaymentError('rejected', `Header ${SIGNATURE_HEADER} does not match the body`);
    }
    return JSON.parse(rawBody);
}

/** Queues the deliveries of `event` for each of `statusChanges` ({ status, atMs }). */
async function queueWebhooks(event, statusChanges) {
    const delaysMs = DELAYS_MS_BY_MODE[(await getFaults()).webhook];
    const deliveryTimes = statusChanges.flatMap(({ atMs }) =>
        delaysMs.map((delayMs) => atMs + delayMs),
    );
    await Promise.all(
        deliveryTimes.map((deliverAtMs) =>
            getCollection('fakeWebhooks').add({ event, deliverAtMs }),
        ),
    );
}

/** Calls `handleWebhook` in this process and returns the status code that it sent. */
async function deliverWebhook(handleWebhook, request) {
    let statusCode;
    await handleWebhook(request, {
        sendStatus(code) {
            statusCode = code;
        },
    });
    return statusCode;
}

/** Delivers the due webhooks. Like a real processor, it repeats a failed delivery later. */
async function deliverDueWebhooks(handleWebhook, nowMs) {
    const dueQuery = getCollection('fakeWebhooks').where('deliverAtMs', '<=', nowMs);
    for (const { id, event } of await listRecords(dueQuery)) {
        try {
            await deliverWebhook(handleWebhook, createWebhookRequest(event));
            await getRef('fakeWebhooks', id).delete();
        } catch {
            await getRef('fakeWebhooks', id).set({ event, deliverAtMs: nowMs + MINUTE_MS });
        }
    }
}

module.exports = {
    createWebhookRequest,
    deliverDueWebhooks,
    deliverWebhook,
    queueWebhooks,
    readWebhook,
};
