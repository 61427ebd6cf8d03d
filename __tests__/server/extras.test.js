const { DAY_MS } = require('../../functions/domain/durations');
const { expectRefusal } = require('./harness/expectRefusal');
const {
    getAccount,
    getDocument,
    getEarnings,
    getStatus,
    listDocuments,
    listNotices,
} = require('./harness/records');
const { EXTRA, ISSUE } = require('./harness/scenarios');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();

function requestExtra({ helper, taskId }, fields) {
    return driver.sendEvent(helper, taskId, 'requestExtra', { ...EXTRA, ...fields });
}

async function listSentAmounts(kind) {
    await driver.runSchedules();
    const transfers = await listDocuments('fakeTransfers');
    return transfers
        .filter((transfer) => transfer.kind === kind)
        .map(({ amountPaise }) => amountPaise)
        .sort((first, second) => first - second);
}

describe('a ₹350 extra on an ₹800 job', () => {
    let job;
    beforeEach(async () => {
        job = await driver.createAssignedJob();
        await requestExtra(job);
    });

    const startCheckout = () => driver.startExtraCheckout(job.poster, job.taskId);
    const sendEvent = (role, event, details) =>
        driver.sendEvent(job[role], job.taskId, event, details);

    test('costs ₹367.50', async () => {
        expect((await startCheckout()).order.amountPaise).toBe(36750);
    });

    test('makes ₹1,150 held', async () => {
        await driver.payExtra(job);
        expect(await getDocument('tasks', job.taskId)).toMatchObject({
            agreedPaise: 115000,
            extraId: null,
        });
        expect((await getEarnings(job.helper)).heldPaise).toBe(115000);
    });

    test('makes ₹1,150 paid out', async () => {
        await driver.payExtra(job);
        await driver.savePayoutDetails(job.helper);
        await sendEvent('helper', 'markDone');
        await sendEvent('poster', 'confirm');
        expect(await listSentAmounts('payout')).toEqual([35000, 80000]);
        expect(await getEarnings(job.helper)).toMatchObject({ heldPaise: 0, paidPaise: 115000 });
    });

    test('is refunded with the job', async () => {
        await driver.payExtra(job);
        await sendEvent('poster', 'cancel');
        expect(await listSentAmounts('refund')).toEqual([36750, 84000]);
        expect((await getEarnings(job.helper)).heldPaise).toBe(0);
    });

    test('is not paid out while it is unpaid', async () => {
        await sendEvent('helper', 'markDone');
        await driver.advanceClock(3 * DAY_MS);
        expect(await listDocuments('transfers')).toMatchObject([
            { kind: 'payout', amountPaise: 80000 },
        ]);
    });

    test('gets no second order once it is paid', async () => {
        const { extraId } = await getDocument('tasks', job.taskId);
        const { paymentId } = await driver.payExtra(job);
        const input = {
            taskId: job.taskId,
            helperId: job.helper.id,
            extraId,
            amountPaise: 35000,
            useCredit: false,
        };
        expect(await driver.callAction(job.poster, 'startCheckout', input)).toEqual({
            paymentId,
            outcome: 'paid',
        });
    });

    test.each([
        ['amount', { amountPaise: 5000 }],
        ['id', { extraId: 'other' }],
        ['helper', { helperId: 'other' }],
    ])('cannot be paid with another %s', async (_, fields) => {
        const { extraId, helperId } = await getDocument('tasks', job.taskId);
        const input = {
            taskId: job.taskId,
            helperId,
            extraId,
            amountPaise: 35000,
            useCredit: false,
            ...fields,
        };
        await expectRefusal(
            driver.callAction(job.poster, 'startCheckout', input),
            'extraUnavailable',
        );
    });

    test('cannot be paid by the helper', async () => {
        await expectRefusal(driver.startExtraCheckout(job.helper, job.taskId), 'notAllowed');
    });

    // prettier-ignore
    test.each([
        ['it is declined',       [['poster', 'declineExtra']]],
        ['it is replaced',       [['helper', 'declineExtra'], ['helper', 'requestExtra', EXTRA]]],
        ['the job is cancelled', [['poster', 'cancel']]],
        ['the job is disputed',  [['helper', 'raiseIssue', ISSUE]]],
        ['the job is completed', [['helper', 'markDone'], ['poster', 'confirm']]],
    ])('is refunded if the money arrives after %s', async (_, steps) => {
        const checkout = await startCheckout();
        for (const step of steps) {
            await sendEvent(...step);
        }
        const task = await getDocument('tasks', job.taskId);
        expect((await driver.payOrder(job.poster, checkout)).outcome).toBe('refunded');
        expect(await getDocument('tasks', job.taskId)).toEqual(task);
        expect(await listSentAmounts('refund')).toContain(36750);
        expect(await listNotices(job.poster, 'paymentReturned')).toMatchObject([{ values: { context: 'extraUnavailable' } }]);
    });

    test('sends the job to support when it is charged back', async () => {
        await driver.payOrder(job.poster, await startCheckout(), 'chargeBack');
        await driver.advanceClock(DAY_MS);
        expect(await getStatus('tasks', job.taskId)).toBe('disputed');
    });
});

test.each([
    ['is spent on the fee of an extra', 80000, 0],
    ['is kept when the extra has no fee', 10000, 1],
])('a credit %s', async (_, budgetPaise, expectedCredits) => {
    const job = await driver.createAssignedJob({ budgetPaise });
    await driver.grantCredit(job.poster);
    await requestExtra(job, { amountPaise: 5000 });
    const { paymentId } = await driver.payExtra(job, { useCredit: true });
    expect(await getDocument('payments', paymentId)).toMatchObject({
        status: 'paid',
        totalPaise: 5000,
    });
    expect((await getAccount(job.poster)).credits).toBe(expectedCredits);
});
