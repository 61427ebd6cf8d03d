const { GrpcStatus, Transaction } = require('firebase-admin/firestore');
const { HOUR_MS, MINUTE_MS } = require('../../functions/domain/durations');
const { getCollection, getRef, runTransaction } = require('../../functions/runtime/database');
const { runTaskTimers } = require('../../functions/tasks/runTimers');
const {
    getAccount,
    getDocument,
    getStatus,
    listDocuments,
    listTimelineEvents,
} = require('./harness/records');
const { ISSUE } = require('./harness/scenarios');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();

/** Resolves to 'ok' or the error reason of each of `responses`; an unnamed error rejects. */
function listOutcomes(responses) {
    return Promise.all(
        responses.map((response) =>
            response.then(
                () => 'ok',
                (error) => error.details?.reason ?? Promise.reject(error),
            ),
        ),
    );
}

test('two guesses cannot share the last of the five', async () => {
    const input = { phone: '8123456789', language: 'en' };
    await driver.callAction(null, 'sendSignInCode', input);
    const [{ id }] = await listDocuments('oneTimeCodes');
    await getRef('oneTimeCodes', id).update({ guessCount: 4, codeHash: 'matches no code' });
    const outcomes = await listOutcomes(
        ['111111', '222222'].map((code) =>
            driver.callAction(null, 'verifySignInCode', { ...input, code }),
        ),
    );
    expect(outcomes.sort()).toEqual(['codeLocked', 'codeWrong']);
});

test('a double tap on Post creates one task', async () => {
    const poster = await driver.createUser();
    const input = { taskId: 'task1', task: driver.createTaskInput() };
    await Promise.all([
        driver.callAction(poster, 'saveTask', input),
        driver.callAction(poster, 'saveTask', input),
    ]);
    expect(await listTimelineEvents('task1')).toEqual(['post']);
});

test.each([
    ['just before', 72 * HOUR_MS - MINUTE_MS, ['confirm', 'raiseIssue']],
    ['at', 72 * HOUR_MS, ['confirm', 'autoComplete']],
])(
    'one of confirm, dispute and auto-complete wins %s 72 hours',
    async (_, elapsedMs, possibleEvents) => {
        const { poster, helper, taskId } = await driver.createDoneJob();
        driver.clock.advance(elapsedMs);
        await listOutcomes([
            driver.sendEvent(poster, taskId, 'confirm'),
            driver.sendEvent(helper, taskId, 'raiseIssue', ISSUE),
            runTaskTimers(),
        ]);
        const events = (await listTimelineEvents(taskId)).filter((event) =>
            ['confirm', 'raiseIssue', 'autoComplete'].includes(event),
        );
        expect(events).toHaveLength(1);
        expect(possibleEvents).toContain(events[0]);
        expect(await listDocuments('transfers')).toHaveLength(events[0] === 'raiseIssue' ? 0 : 1);
    },
);

test('one of cancel and Mark Done wins', async () => {
    const { poster, helper, taskId, paymentId } = await driver.createAssignedJob();
    const outcomes = await listOutcomes([
        driver.sendEvent(poster, taskId, 'cancel'),
        driver.sendEvent(helper, taskId, 'markDone'),
    ]);
    expect([
        ['ok', 'eventNotAllowed', 'cancelled', 'refunded'],
        ['eventNotAllowed', 'ok', 'done_pending', 'paid'],
    ]).toContainEqual([
        ...outcomes,
        await getStatus('tasks', taskId),
        await getStatus('payments', paymentId),
    ]);
});

test('two first completions by one referee reward once', async () => {
    const referrer = await driver.createUser();
    const referee = await driver.createUser({ referrerId: referrer.id });
    const jobs = [
        await driver.createDoneJob({ poster: referee }),
        await driver.createDoneJob({ helper: referee }),
    ];
    await Promise.all(
        jobs.map(({ poster, taskId }) => driver.sendEvent(poster, taskId, 'confirm')),
    );
    expect((await getAccount(referrer)).credits).toBe(2);
});

test("one of a helper's deletion and their assignment wins", async () => {
    const { poster, helper, paymentId, order } = await driver.createCheckout();
    await driver.services.payments.submitAttempt({ ...order, scenario: 'pay' });
    await listOutcomes([
        driver.callAction(poster, 'checkPayment', { paymentId }),
        driver.callAction(helper, 'deleteAccount'),
    ]);
    const { deleted } = await getDocument('users', helper.id);
    expect(await getStatus('payments', paymentId)).toBe(deleted ? 'refunded' : 'paid');
});

test('a transaction is rerun when contention closes it during a query', async () => {
    const error = Object.assign(
        new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'),
        { code: GrpcStatus.INVALID_ARGUMENT },
    );
    jest.spyOn(Transaction.prototype, 'get').mockRejectedValueOnce(error);
    expect(await runTransaction((transaction) => transaction.list(getCollection('tasks')))).toEqual(
        [],
    );
});
