const { runWithCrash } = require('../../dev/backend/runWithCrash');
const { REJECTED_UPI_ID } = require('../../dev/functions/fakePayments');
const { setFaults } = require('../../dev/functions/faults');
const { DAY_MS, HOUR_MS, MINUTE_MS } = require('../../functions/domain/durations');
const { PaymentError } = require('../../functions/services/payments');
const { expectRefusal } = require('./harness/expectRefusal');
const {
    dumpDatabase,
    getAccount,
    getEarnings,
    getStatus,
    listDocuments,
    listNotices,
    listSentMail,
} = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');

const BANK_DETAILS = {
    method: 'bank',
    holderName: 'Ravi Kumar',
    accountNumber: '123456786789',
    ifsc: 'SBIN0001234',
};
const driver = setUpBackend();
const { payments } = driver.services;

async function createPayableJob() {
    const job = await driver.createCompletedJob();
    await driver.savePayoutDetails(job.helper);
    return job;
}

async function getTransfer() {
    const transfers = await listDocuments('transfers');
    expect(transfers).toHaveLength(1);
    return transfers[0];
}

describe.each([
    { kind: 'payout', methodName: 'payOut', amountPaise: 80000, createJob: createPayableJob },
    {
        kind: 'refund',
        methodName: 'refund',
        amountPaise: 84000,
        createJob: driver.createCancelledJob,
    },
])('a $kind', ({ kind, methodName, amountPaise, createJob }) => {
    async function expectSentOnce() {
        expect((await getTransfer()).status).toBe('arrived');
        expect(await listDocuments('fakeTransfers')).toMatchObject([{ kind, amountPaise }]);
    }

    beforeEach(async () => {
        await setFaults({ webhook: 'dropped' });
        await createJob();
    });

    test('whose reply is lost is sent once', async () => {
        await setFaults({ reply: 'lost' });
        await driver.runSchedules();
        await setFaults({ reply: 'normal' });
        await driver.advanceClock(HOUR_MS);
        await expectSentOnce();
    });

    test('is sent once across a crash before its result is stored', async () => {
        expect(await runWithCrash(payments, [methodName], driver.runSchedules)).toBe(true);
        await driver.runSchedules();
        await expectSentOnce();
    });

    test('that is delayed stays on its way until it arrives', async () => {
        await setFaults({ transfer: 'delayed' });
        await driver.runSchedules();
        expect((await getTransfer()).status).toBe('sending');
        await driver.advanceClock(DAY_MS);
        await expectSentOnce();
    });

    test('that is rejected is sent again after an hour', async () => {
        jest.spyOn(payments, methodName).mockRejectedValueOnce(
            new PaymentError('rejected', 'Low balance'),
        );
        await driver.runSchedules();
        expect((await getTransfer()).status).toBe('failed');
        await driver.advanceClock(HOUR_MS);
        await expectSentOnce();
    });
});

describe('a payout', () => {
    test('waits for payout details, with a prompt', async () => {
        const { helper } = await driver.createCompletedJob();
        await driver.runSchedules();
        expect(await listNotices(helper, 'payoutWaiting')).toHaveLength(1);
        expect(await getEarnings(helper)).toMatchObject({
            heldPaise: 0,
            owedPaise: 80000,
            paidPaise: 0,
        });
    });

    test('goes to the payee once the details come', async () => {
        const { helper } = await driver.createCompletedJob();
        await driver.runSchedules();
        await driver.savePayoutDetails(helper);
        await driver.runSchedules();
        const { payoutAccountId } = await getAccount(helper);
        expect(await listDocuments('fakeTransfers')).toMatchObject([{ payeeId: payoutAccountId }]);
        expect(await getEarnings(helper)).toMatchObject({ owedPaise: 0, paidPaise: 80000 });
    });

    test('counts in the week and month of its release', async () => {
        const { helper } = await driver.createCompletedJob();
        expect(await getEarnings(helper)).toMatchObject({
            weeks: { '2027-03-01': 80000 },
            months: { '2027-03': 80000 },
        });
    });

    test('goes to support after 30 days without details', async () => {
        await driver.createCompletedJob();
        await driver.advanceClock(29 * DAY_MS);
        expect(await listDocuments('supportCases')).toEqual([]);
        await driver.advanceClock(DAY_MS);
        expect(await listDocuments('supportCases')).toMatchObject([
            { kind: 'transfer', status: 'open' },
        ]);
    });

    test.each(['normal', 'dropped'])(
        'that is reversed is owed again (webhook %s)',
        async (webhook) => {
            const { helper, taskId } = await createPayableJob();
            await setFaults({ transfer: 'reversed', webhook });
            await driver.runSchedules();
            expect((await getEarnings(helper)).paidPaise).toBe(80000);
            await driver.advanceClock(2 * DAY_MS);
            expect(await getEarnings(helper)).toMatchObject({ owedPaise: 80000, paidPaise: 0 });
            expect(await getStatus('tasks', taskId)).toBe('completed');
        },
    );

    test('is not sent again because a status check was rejected', async () => {
        await createPayableJob();
        await setFaults({ transfer: 'delayed' });
        await driver.runSchedules();
        jest.spyOn(payments, 'getTransfer').mockRejectedValue(
            new PaymentError('rejected', 'Invalid key'),
        );
        await driver.advanceClock(HOUR_MS);
        expect((await getTransfer()).status).toBe('sending');
    });
});

describe('stuck money', () => {
    async function createStuckPayout() {
        const job = await createPayableJob();
        await setFaults({ transfer: 'failed' });
        for (const delayMs of [0, HOUR_MS, 6 * HOUR_MS]) {
            await driver.advanceClock(delayMs);
        }
        await setFaults({ transfer: 'normal' });
        return { ...job, caseId: `transfer_${(await getTransfer()).id}` };
    }

    test('reaches support after three failures', async () => {
        const { caseId } = await createStuckPayout();
        expect(await listSentMail()).toMatchObject([
            { templateKey: 'transfer', variables: { caseId } },
        ]);
    });

    test("leaves the queue when support's retry arrives", async () => {
        const { caseId } = await createStuckPayout();
        await driver.decideCase(caseId, 'retry');
        expect(await getStatus('supportCases', caseId)).toBe('open');
        await driver.runSchedules();
        expect(await getStatus('supportCases', caseId)).toBe('closed');
    });

    test('that support settled manually is not sent again', async () => {
        const { helper, caseId } = await createStuckPayout();
        await driver.decideCase(caseId, 'settleManually');
        await driver.advanceClock(DAY_MS);
        expect(await listDocuments('fakeTransfers')).toHaveLength(3);
        expect(await getEarnings(helper)).toMatchObject({ owedPaise: 0, paidPaise: 80000 });
    });

    test('cannot be settled manually while its outcome is unknown', async () => {
        await createPayableJob();
        jest.spyOn(payments, 'payOut').mockRejectedValue(new PaymentError('unknown', 'Timeout'));
        await driver.advanceClock(30 * DAY_MS);
        const caseId = `transfer_${(await getTransfer()).id}`;
        await expectRefusal(driver.decideCase(caseId, 'settleManually'), 'transferInProgress');
    });
});

describe('a chargeback', () => {
    test('freezes a held payment and goes to support', async () => {
        const { taskId, paymentId, order } = await driver.createDoneJob();
        await payments.chargeBack(order);
        await driver.advanceClock(4 * DAY_MS);
        expect(await getStatus('tasks', taskId)).toBe('disputed');
        expect(await getStatus('supportCases', `chargeback_${paymentId}`)).toBe('open');
    });

    test('after release leaves the task completed and goes to support', async () => {
        const { taskId, order } = await driver.createCompletedJob();
        await payments.chargeBack(order);
        await driver.runSchedules();
        expect(await getStatus('tasks', taskId)).toBe('completed');
        expect(await listSentMail()).toMatchObject([{ templateKey: 'chargeback' }]);
    });

    test('that support dismissed is not reopened by settleDueOrders', async () => {
        const { paymentId, order } = await driver.createCompletedJob();
        await payments.chargeBack(order);
        await driver.runSchedules();
        await driver.decideCase(`chargeback_${paymentId}`, 'dismiss');
        await driver.advanceClock(DAY_MS);
        expect(await getStatus('supportCases', `chargeback_${paymentId}`)).toBe('closed');
    });

    test('settles a refund that was not yet sent', async () => {
        const { order } = await driver.createCancelledJob();
        await payments.chargeBack(order);
        await driver.runSchedules();
        expect(await getTransfer()).toMatchObject({
            status: 'arrived',
            isSettledByChargeback: true,
        });
        expect(await listDocuments('fakeTransfers')).toEqual([]);
    });
});

describe('payout details', () => {
    let helper;
    beforeEach(async () => {
        helper = await driver.createUser();
    });

    function saveBankDetails(code) {
        return driver.callAction(helper, 'savePayoutDetails', { details: BANK_DETAILS, code });
    }

    async function requestChangeCode() {
        await driver.savePayoutDetails(helper);
        await driver.callAction(helper, 'sendPayoutCode');
        return driver.getLatestCode(helper.phone);
    }

    test('are stored only masked', async () => {
        await saveBankDetails();
        expect((await getAccount(helper)).payoutLabel).toBe('SBIN ••••6789');
        expect(JSON.stringify(await dumpDatabase())).not.toContain(BANK_DETAILS.accountNumber);
    });

    test('that the processor rejects are not saved', async () => {
        await expectRefusal(driver.savePayoutDetails(helper, REJECTED_UPI_ID), 'payeeRejected');
        expect((await getAccount(helper)).payoutAccountId).toBeNull();
    });

    test('change with a fresh code', async () => {
        await saveBankDetails(await requestChangeCode());
        expect((await getAccount(helper)).payoutLabel).toBe('SBIN ••••6789');
    });

    test('do not change without a code', async () => {
        await driver.savePayoutDetails(helper);
        await expectRefusal(saveBankDetails(), 'codeFormat');
    });

    test('do not change with a wrong code', async () => {
        const code = await requestChangeCode();
        await expectRefusal(saveBankDetails(code === '000000' ? '000001' : '000000'), 'codeWrong');
        expect((await getAccount(helper)).payoutLabel).toBe('he•••@okaxis');
    });

    test('do not change with an expired code', async () => {
        const code = await requestChangeCode();
        driver.clock.advance(5 * MINUTE_MS);
        await expectRefusal(saveBankDetails(code), 'codeExpired');
    });
});
