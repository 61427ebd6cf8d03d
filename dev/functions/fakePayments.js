const { FieldValue } = require('firebase-admin/firestore');
const { DAY_MS, MINUTE_MS } = require('../../functions/domain/durations');
const { getRecord, getRef, runTransaction } = require('../../functions/runtime/database');
const { createRandomId } = require('../../functions/runtime/randomId');
const { PaymentError } = require('../../functions/services/payments');
const { queueWebhooks, readWebhook } = require('./fakeWebhooks');
const { getFaults } = require('./faults');

// A scenario maps each status that an attempt or transfer passes through to its delay.
const ATTEMPT_SCENARIOS = {
    pay: { paid: 0 },
    decline: { failed: 0 },
    stayPending: { pending: 0, paid: 10 * MINUTE_MS },
    timeOut: { pending: 0, failed: 10 * MINUTE_MS },
    payLate: { failed: 0, paid: 2 * DAY_MS },
    chargeBack: { paid: 0, charged_back: DAY_MS },
};
const TRANSFER_SCENARIOS = {
    normal: { arrived: 0 },
    delayed: { pending: 0, arrived: DAY_MS },
    failed: { failed: 0 },
    reversed: { arrived: 0, failed: 2 * DAY_MS },
};
const REJECTED_UPI_ID = 'rejected@upi';

function getCurrentStatus({ statusChanges }, nowMs) {
    return statusChanges.findLast(({ atMs }) => atMs <= nowMs).status;
}

/** Stores `fields` under `id` unless it exists. Returns `{ record, isNew }`. */
function createOnce(collectionId, id, fields) {
    return runTransaction(async (transaction) => {
        const record = await transaction.get(getRef(collectionId, id));
        if (!record) {
            transaction.set(getRef(collectionId, id), fields);
        }
        return { record: record ?? fields, isNew: !record };
    });
}

/** Wraps an API method with the `reply` fault. */
function withReplyFault(method) {
    return async (parameters) => {
        const { reply } = await getFaults();
        if (reply === 'unavailable') {
            throw new PaymentError('try_later', 'Injected fault: reply=unavailable');
        }
        const result = await method(parameters);
        if (reply === 'lost') {
            throw new PaymentError('unknown', 'Injected fault: reply=lost');
        }
        return result;
    };
}

/**
 * Creates a fake PaymentService whose ledger is the fakeOrders and fakeTransfers collections.
 * It deduplicates by reference only, so two references move the money twice.
 */
function createFakePayments(clock) {
    function scheduleStatuses(scenario) {
        return Object.entries(scenario).map(([status, delayMs]) => ({
            status,
            atMs: clock.now() + delayMs,
        }));
    }

    async function createOrder({ reference, amountPaise }) {
        const orderId = `order_${reference}`;
        await createOnce('fakeOrders', orderId, { amountPaise, attempts: [] });
        return { orderId, sheetToken: `session_${reference}` };
    }

    async function getOrder({ orderId }) {
        const order = await getRecord(getRef('fakeOrders', orderId));
        if (!order) {
            throw new PaymentError('rejected', `orderId "${orderId}" does not exist`);
        }
        const attempts = order.attempts.map((attempt) => ({
            id: attempt.id,
            amountPaise: attempt.amountPaise,
            status: getCurrentStatus(attempt, clock.now()),
        }));
        return { attempts };
    }

    async function savePayee({ reference, details }) {
        if (details.upiId === REJECTED_UPI_ID) {
            throw new PaymentError('rejected', 'details.upiId does not exist');
        }
        return { payeeId: `payee_${reference}` };
    }

    async function createTransfer(kind, { reference, ...fields }) {
        const { transfer: mode } = await getFaults();
        // Only a payout can be reversed.
        const scenario =
            TRANSFER_SCENARIOS[kind === 'refund' && mode === 'reversed' ? 'normal' : mode];
        const transferId = `${kind}_${reference}`;
        const { record, isNew } = await createOnce('fakeTransfers', transferId, {
            ...fields,
            kind,
            reference,
            statusChanges: scheduleStatuses(scenario),
        });
        if (isNew) {
            await queueWebhooks({ transferReference: reference }, record.statusChanges);
        }
        return { transferId, status: getCurrentStatus(record, clock.now()) };
    }

    async function refund(parameters) {
        const { reference, paymentId, amountPaise } = parameters;
        const isRepeat = await getRecord(getRef('fakeTransfers', `refund_${reference}`));
        const attempt = (await getOrder(parameters)).attempts.find(({ id }) => id === paymentId);
        if (!isRepeat && (attempt?.status !== 'paid' || amountPaise > attempt.amountPaise)) {
            throw new PaymentError(
                'rejected',
                `paymentId "${paymentId}" cannot refund ${amountPaise} paise`,
            );
        }
        return createTransfer('refund', parameters);
    }

    async function getTransfer({ transferId }) {
        const transfer = await getRecord(getRef('fakeTransfers', transferId));
        if (!transfer) {
            throw new PaymentError('rejected', `transferId "${transferId}" does not exist`);
        }
        return { transferId, status: getCurrentStatus(transfer, clock.now()) };
    }

    /** Does what a payer does in the processor's sheet. `scenario` is a key of ATTEMPT_SCENARIOS. */
    async function submitAttempt({ orderId, amountPaise, scenario }) {
        const statusChanges = scheduleStatuses(ATTEMPT_SCENARIOS[scenario]);
        const attempt = { id: `pay_${createRandomId()}`, amountPaise, statusChanges };
        await getRef('fakeOrders', orderId).update({ attempts: FieldValue.arrayUnion(attempt) });
        await queueWebhooks({ orderId }, statusChanges);
    }

    /** Does what the payer's bank does when it disputes the latest attempt on `orderId`. */
    async function chargeBack({ orderId }) {
        const { attempts } = await getRecord(getRef('fakeOrders', orderId));
        const statusChanges = scheduleStatuses({ charged_back: 0 });
        attempts.at(-1).statusChanges.push(...statusChanges);
        await getRef('fakeOrders', orderId).update({ attempts });
        await queueWebhooks({ orderId }, statusChanges);
    }

    return {
        createOrder: withReplyFault(createOrder),
        getOrder: withReplyFault(getOrder),
        savePayee: withReplyFault(savePayee),
        payOut: withReplyFault((parameters) => createTransfer('payout', parameters)),
        refund: withReplyFault(refund),
        getTransfer: withReplyFault(getTransfer),
        readWebhook,
        submitAttempt,
        chargeBack,
    };
}

module.exports = { ATTEMPT_SCENARIOS, REJECTED_UPI_ID, createFakePayments, getCurrentStatus };
