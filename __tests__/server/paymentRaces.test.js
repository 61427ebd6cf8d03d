const { createWebhookRequest, deliverWebhook } = require('../../dev/functions/fakeWebhooks');
const { setFaults } = require('../../dev/functions/faults');
const { handlePaymentWebhook } = require('../../functions/checkout/webhook');
const { getAccount, listDocuments, listNotices, listTimelineEvents } = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();

test('a double tap on Pay creates one order', async () => {
    const { poster, helper, taskId } = await driver.createOfferedTask();
    const [first, second] = await Promise.all([
        driver.startCheckout(poster, taskId, helper),
        driver.startCheckout(poster, taskId, helper),
    ]);
    expect(second).toEqual(first);
    expect(await listDocuments('fakeOrders')).toHaveLength(1);
});

test('of two offers accepted and paid at once, one is assigned and one refunded', async () => {
    const { poster, helper, taskId } = await driver.createOfferedTask();
    const otherHelper = await driver.createUser();
    await driver.makeOffer(otherHelper, taskId);
    const checkouts = await Promise.all(
        [helper, otherHelper].map((user) => driver.startCheckout(poster, taskId, user)),
    );
    const results = await Promise.all(
        checkouts.map((checkout) => driver.payOrder(poster, checkout)),
    );
    expect(results.map(({ outcome }) => outcome).sort()).toEqual(['paid', 'refunded']);
    expect((await listDocuments('offers')).map(({ status }) => status).sort()).toEqual([
        'accepted',
        'declined',
    ]);
});

test("the app's check and three webhooks assign, spend and notify once", async () => {
    const { poster, helper, taskId, paymentId, order } = await driver.createCheckout({
        useCredit: true,
    });
    await driver.services.payments.submitAttempt({ ...order, scenario: 'pay' });
    const request = createWebhookRequest({ orderId: order.orderId });
    await Promise.all([
        driver.callAction(poster, 'checkPayment', { paymentId }),
        ...Array.from({ length: 3 }, () => deliverWebhook(handlePaymentWebhook, request)),
    ]);
    expect(await listTimelineEvents(taskId)).toEqual(['post', 'assign']);
    expect((await getAccount(poster)).credits).toBe(0);
    expect(await listNotices(helper, 'assign')).toHaveLength(1);
});

test('overlapping scheduled runs send a refund once', async () => {
    await setFaults({ webhook: 'dropped' });
    await driver.createCancelledJob();
    await Promise.all([driver.runSchedules(), driver.runSchedules()]);
    expect(await listDocuments('fakeTransfers')).toHaveLength(1);
});
