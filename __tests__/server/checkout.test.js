const { runWithCrash } = require('../../dev/backend/runWithCrash');
const { createWebhookRequest } = require('../../dev/functions/fakeWebhooks');
const { setFaults } = require('../../dev/functions/faults');
const { DAY_MS, MINUTE_MS } = require('../../functions/domain/durations');
const { getRef } = require('../../functions/runtime/database');
const { expectRefusal } = require('./harness/expectRefusal');
const { takeLoggedErrors } = require('./harness/logger');
const {
    getAccount,
    getContact,
    getDocument,
    getEarnings,
    getStatus,
    listDocuments,
    listNotices,
    listTimelineEvents,
} = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');
const { setUpHttpServer } = require('./harness/setUpHttpServer');

const driver = setUpBackend();
const { payments } = driver.services;
const fetchWebhook = setUpHttpServer(driver.functions.paymentWebhook);

function startCheckout({ poster, taskId, helper }, options) {
    return driver.startCheckout(poster, taskId, helper, options);
}

function submitAttempt({ order }, scenario) {
    return payments.submitAttempt({ ...order, scenario });
}

async function postWebhook({ rawBody, headers }) {
    return (await fetchWebhook('/', { method: 'POST', body: rawBody, headers })).status;
}

describe('a paid order', () => {
    test('holds the amount and the fee', async () => {
        const { helper, paymentId } = await driver.createAssignedJob();
        expect(await getDocument('payments', paymentId)).toMatchObject({
            status: 'paid',
            amountPaise: 80000,
            feePaise: 4000,
            totalPaise: 84000,
        });
        expect((await getEarnings(helper)).heldPaise).toBe(80000);
    });

    test('accepts its offer and declines the others', async () => {
        const job = await driver.createCheckout();
        const otherOfferId = await driver.makeOffer(await driver.createUser(), job.taskId);
        await driver.payOrder(job.poster, job);
        expect(await getStatus('offers', job.offerId)).toBe('accepted');
        expect(await getStatus('offers', otherOfferId)).toBe('declined');
    });

    test('is what reveals the phone numbers', async () => {
        const job = await driver.createCheckout();
        expect(await getContact(job.taskId)).toMatchObject({
            posterPhone: null,
            helperPhone: null,
        });
        await driver.payOrder(job.poster, job);
        expect(await getContact(job.taskId)).toMatchObject({
            posterPhone: job.poster.phone,
            helperPhone: job.helper.phone,
        });
    });
});

describe('checkout is refused', () => {
    test.each([
        [
            'the offer has changed',
            'offerChanged',
            ({ helper, taskId }) => driver.makeOffer(helper, taskId, { amountPaise: 90000 }),
        ],
        [
            'the offer is withdrawn',
            'offerUnavailable',
            ({ offerId }) => driver.withdrawOffer(offerId),
        ],
        [
            'the helper is suspended',
            'offerUnavailable',
            ({ helper }) => getRef('users', helper.id).update({ suspended: true }),
        ],
        ['the deadline has passed', 'taskNotOpen', () => driver.clock.advance(DAY_MS)],
    ])('when %s', async (_, expectedReason, changeTerms) => {
        const job = await driver.createOfferedTask();
        await changeTerms(job);
        const input = {
            taskId: job.taskId,
            helperId: job.helper.id,
            amountPaise: 80000,
            useCredit: false,
        };
        await expectRefusal(driver.callAction(job.poster, 'startCheckout', input), expectedReason);
    });

    test('to anyone but the poster', async () => {
        const { helper, taskId, paymentId } = await driver.createCheckout();
        await expectRefusal(driver.startCheckout(helper, taskId, helper), 'notAllowed');
        await expectRefusal(driver.callAction(helper, 'checkPayment', { paymentId }), 'notAllowed');
    });

    test('after the job was cancelled', async () => {
        await expectRefusal(startCheckout(await driver.createCancelledJob()), 'taskNotOpen');
    });
});

describe('Retry', () => {
    test('after a decline reuses the order', async () => {
        const job = await driver.createCheckout();
        expect((await driver.payOrder(job.poster, job, 'decline')).outcome).toBe('failed');
        const retry = await startCheckout(job);
        expect(retry.order).toEqual(job.order);
        expect((await driver.payOrder(job.poster, retry)).outcome).toBe('paid');
    });

    test('opens no sheet when the money was taken unnoticed', async () => {
        const job = await driver.createCheckout();
        await submitAttempt(job, 'pay');
        expect(await startCheckout(job)).toEqual({ paymentId: job.paymentId, outcome: 'paid' });
    });

    test('reports success when the webhook has already assigned the task', async () => {
        const job = await driver.createCheckout();
        await submitAttempt(job, 'pay');
        await driver.runSchedules();
        expect(await startCheckout(job)).toEqual({ paymentId: job.paymentId, outcome: 'paid' });
    });

    test('opens no sheet until a pending attempt has failed', async () => {
        const job = await driver.createCheckout();
        await submitAttempt(job, 'timeOut');
        expect(await startCheckout(job)).toEqual({ paymentId: job.paymentId, outcome: 'pending' });
        driver.clock.advance(10 * MINUTE_MS);
        expect((await startCheckout(job)).order).toEqual(job.order);
    });

    test('with another offer opens no sheet while an attempt is pending', async () => {
        const job = await driver.createCheckout();
        const helper = await driver.createUser();
        await driver.makeOffer(helper, job.taskId);
        await submitAttempt(job, 'stayPending');
        expect(await startCheckout({ ...job, helper })).toEqual({
            paymentId: job.paymentId,
            outcome: 'pending',
        });
    });

    test('opens no sheet while the earlier attempt cannot be checked', async () => {
        const job = await driver.createCheckout();
        await setFaults({ reply: 'unavailable' });
        await expectRefusal(startCheckout(job), 'processorUnavailable');
    });

    test('after 30 minutes creates a new order', async () => {
        const job = await driver.createCheckout();
        driver.clock.advance(30 * MINUTE_MS);
        expect((await startCheckout(job)).order.orderId).not.toBe(job.order.orderId);
    });

    test('after a crash uses the order that the processor created', async () => {
        const job = await driver.createOfferedTask();
        await runWithCrash(payments, ['createOrder'], () => startCheckout(job));
        const { order } = await startCheckout(job);
        expect(await listDocuments('fakeOrders')).toMatchObject([{ id: order.orderId }]);
    });

    test('gets the stored order from a processor that created two', async () => {
        const job = await driver.createOfferedTask();
        let retry;
        jest.spyOn(payments, 'createOrder').mockImplementationOnce(async () => {
            retry = await startCheckout(job);
            return { orderId: 'order_duplicate', sheetToken: 'session_duplicate' };
        });
        expect((await startCheckout(job)).order).toEqual(retry.order);
    });
});

describe('a credit', () => {
    test('waives the fee and is spent on assignment', async () => {
        const job = await driver.createCheckout({ useCredit: true });
        expect(job.order.amountPaise).toBe(80000);
        expect((await getAccount(job.poster)).credits).toBe(1);
        await driver.payOrder(job.poster, job);
        expect((await getAccount(job.poster)).credits).toBe(0);
    });

    test('cannot be used without a balance', async () => {
        await expectRefusal(
            startCheckout(await driver.createOfferedTask(), { useCredit: true }),
            'noCredit',
        );
    });

    test('backs one open checkout', async () => {
        const { poster } = await driver.createCheckout({ useCredit: true });
        const otherJob = await driver.createOfferedTask({ poster });
        await expectRefusal(startCheckout(otherJob, { useCredit: true }), 'creditInUse');
    });

    test('is not spent again by a late payment on a closed order', async () => {
        const job = await driver.createCheckout({ useCredit: true });
        await driver.advanceClock(30 * MINUTE_MS);
        const otherJob = await driver.createOfferedTask({ poster: job.poster });
        await driver.payOrder(job.poster, await startCheckout(otherJob, { useCredit: true }));
        expect((await driver.payOrder(job.poster, job)).outcome).toBe('refunded');
        expect((await getAccount(job.poster)).credits).toBe(0);
    });

    test('returns with a full refund', async () => {
        const { poster, paymentId } = await driver.createCancelledJob({ useCredit: true });
        expect((await getAccount(poster)).credits).toBe(1);
        expect((await getDocument('creditEntries', `reversal_${paymentId}`)).delta).toBe(1);
    });
});

describe('money is refunded unasked', () => {
    test.each([
        ['taskChanged', (job) => driver.saveTask(job, { title: 'Fix two taps' })],
        ['taskNotOpen', ({ poster, taskId }) => driver.sendEvent(poster, taskId, 'cancel')],
        ['offerUnavailable', ({ offerId }) => driver.withdrawOffer(offerId)],
        [
            'offerChanged',
            ({ helper, taskId }) => driver.makeOffer(helper, taskId, { amountPaise: 90000 }),
        ],
        ['orderClosed', () => driver.advanceClock(30 * MINUTE_MS)],
    ])('with reason %s when that happens while the sheet is open', async (context, changeTerms) => {
        const job = await driver.createCheckout();
        await changeTerms(job);
        expect((await driver.payOrder(job.poster, job)).outcome).toBe('refunded');
        expect(await listDocuments('transfers')).toMatchObject([
            { kind: 'refund', amountPaise: 84000 },
        ]);
        expect(await listNotices(job.poster, 'paymentReturned')).toMatchObject([
            { values: { context } },
        ]);
    });

    test('when the sum is wrong', async () => {
        const job = await driver.createCheckout();
        await driver.payOrder(job.poster, { ...job, order: { ...job.order, amountPaise: 100 } });
        expect(await getStatus('tasks', job.taskId)).toBe('open');
        expect(await listDocuments('transfers')).toMatchObject([
            { kind: 'refund', amountPaise: 100 },
        ]);
    });

    test('for the second payment of one order', async () => {
        const job = await driver.createAssignedJob();
        await submitAttempt(job, 'pay');
        await driver.runSchedules();
        const { attempts } = await payments.getOrder(job.order);
        expect(await getStatus('payments', job.paymentId)).toBe('paid');
        expect(await listDocuments('fakeTransfers')).toMatchObject([
            { paymentId: attempts[1].id, amountPaise: 84000 },
        ]);
    });

    test('when a failed payment turns paid after another offer was paid', async () => {
        await setFaults({ webhook: 'dropped' });
        const job = await driver.createCheckout({ deadline: driver.clock.now() + 9 * DAY_MS });
        await submitAttempt(job, 'payLate');
        const helper = await driver.createUser();
        await driver.makeOffer(helper, job.taskId);
        await driver.payOrder(job.poster, await startCheckout({ ...job, helper }));
        const assignedTask = await getDocument('tasks', job.taskId);

        await driver.advanceClock(DAY_MS);
        await driver.advanceClock(DAY_MS);
        expect(await listDocuments('fakeTransfers')).toMatchObject([
            { kind: 'refund', orderId: job.order.orderId },
        ]);
        expect(await getDocument('tasks', job.taskId)).toEqual(assignedTask);
    });
});

describe('a webhook', () => {
    async function createUnsettledPayment() {
        const job = await driver.createCheckout();
        await submitAttempt(job, 'pay');
        return { ...job, request: createWebhookRequest({ orderId: job.order.orderId }) };
    }

    test('with a wrong signature is refused', async () => {
        const { taskId, request } = await createUnsettledPayment();
        const { headers } = createWebhookRequest({ orderId: 'order_other' });
        expect(await postWebhook({ ...request, headers })).toBe(401);
        expect(await getStatus('tasks', taskId)).toBe('open');
    });

    test('with no body is refused', async () => {
        expect((await fetchWebhook('/')).status).toBe(401);
    });

    test.each([{}, { orderId: 'a/b' }, { transferReference: 'unknown' }])(
        'about %j is acknowledged',
        async (event) => {
            expect(await postWebhook(createWebhookRequest(event))).toBe(200);
        },
    );

    test('repeated 70 times has one effect', async () => {
        const { taskId, request } = await createUnsettledPayment();
        for (let index = 0; index < 70; index += 1) {
            expect(await postWebhook(request)).toBe(200);
        }
        expect(await listTimelineEvents(taskId)).toEqual(['post', 'assign']);
        expect(await listDocuments('transfers')).toEqual([]);
    });

    test('that reads an outdated order takes no step back', async () => {
        const { paymentId, order } = await driver.createCompletedJob();
        const { attempts } = await payments.getOrder(order);
        jest.spyOn(payments, 'getOrder').mockResolvedValue({
            attempts: [{ ...attempts[0], status: 'failed' }],
        });
        await postWebhook(createWebhookRequest({ orderId: order.orderId }));
        expect(await getStatus('payments', paymentId)).toBe('released');
    });

    test('gets status 500 while the order cannot be read, so that it is sent again', async () => {
        const { request } = await createUnsettledPayment();
        await setFaults({ reply: 'unavailable' });
        expect(await postWebhook(request)).toBe(500);
        expect(takeLoggedErrors()).toMatchObject([{ kind: 'try_later' }]);
    });
});

describe('with no webhook, settleDueOrders', () => {
    beforeEach(() => setFaults({ webhook: 'dropped' }));

    test('settles a paid order', async () => {
        const job = await driver.createCheckout();
        await submitAttempt(job, 'pay');
        await driver.advanceClock(MINUTE_MS);
        expect(await getStatus('tasks', job.taskId)).toBe('assigned');
    });

    test('refunds an order that closed while the processor was creating it', async () => {
        const { createOrder } = payments;
        jest.spyOn(payments, 'createOrder').mockImplementationOnce(async (parameters) => {
            await driver.advanceClock(30 * MINUTE_MS);
            return createOrder(parameters);
        });
        const job = await driver.createCheckout();
        await submitAttempt(job, 'pay');
        await driver.advanceClock(MINUTE_MS);
        expect(await getStatus('payments', job.paymentId)).toBe('refunded');
    });

    test('stops checking five days after the order closed', async () => {
        const { paymentId } = await driver.createCheckout();
        await driver.advanceClock(5 * DAY_MS);
        expect((await getDocument('payments', paymentId)).checkAt).not.toBeNull();
        await driver.advanceClock(DAY_MS);
        expect((await getDocument('payments', paymentId)).checkAt).toBeNull();
    });
});
