const { AREAS } = require('../../dev/sample/areas');
const { HOUR_MS } = require('../../functions/domain/durations');
const { expectRefusal } = require('./harness/expectRefusal');
const { getDocument, getStartCode, listDocuments, listNotices } = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();
let job;
let code;
beforeEach(async () => {
    job = await driver.createAssignedJob({ location: AREAS.madhapur });
    code = await getStartCode(job.taskId);
});

async function sendWrongCodes(user, guessCount, expectedReason) {
    const details = { code: code === '0000' ? '0001' : '0000' };
    for (let index = 0; index < guessCount; index += 1) {
        await expectRefusal(driver.sendEvent(user, job.taskId, 'start', details), expectedReason);
    }
}

describe('the start code', () => {
    test('has four digits', () => {
        expect(code).toMatch(/^\d{4}$/);
    });

    test('starts the job on the fifth guess', async () => {
        await sendWrongCodes(job.helper, 4, 'startCodeWrong');
        expect((await getDocument('tasks', job.taskId)).startedAt).toBeUndefined();
        await driver.startJob(job);
        expect((await getDocument('tasks', job.taskId)).startedAt).toEqual(expect.any(Date));
    });

    test('is refused for an hour after five wrong guesses', async () => {
        await sendWrongCodes(job.helper, 5, 'startCodeWrong');
        await expectRefusal(driver.startJob(job), 'rateLimited');
        driver.clock.advance(HOUR_MS);
        await expect(driver.startJob(job)).resolves.toEqual({});
    });

    test('allows ten guesses a day', async () => {
        await sendWrongCodes(job.helper, 5, 'startCodeWrong');
        driver.clock.advance(HOUR_MS);
        await sendWrongCodes(job.helper, 5, 'startCodeWrong');
        driver.clock.advance(HOUR_MS);
        await expectRefusal(driver.startJob(job), 'rateLimited');
    });

    test("does not count a stranger's guesses", async () => {
        await sendWrongCodes(await driver.createUser(), 5, 'notAllowed');
        await expect(driver.startJob(job)).resolves.toEqual({});
    });

    test('is not stored on the timeline', async () => {
        await driver.startJob(job);
        const entries = await listDocuments('tasks', job.taskId, 'events');
        expect(entries.find(({ event }) => event === 'start').details).toEqual({});
    });
});

test.each(['onMyWay', 'start', 'markDone'])(
    '%s applies once when it is sent twice',
    async (event) => {
        const input = { taskId: job.taskId, requestId: 'request1', event, details: { code } };
        await driver.callAction(job.helper, 'sendEvent', input);
        const task = await getDocument('tasks', job.taskId);
        await driver.callAction(job.helper, 'sendEvent', input);
        expect(await getDocument('tasks', job.taskId)).toEqual(task);
        expect(await listNotices(job.poster, event)).toHaveLength(1);
    },
);

describe('a cancellation', () => {
    test('before the start is not late', async () => {
        await driver.sendEvent(job.poster, job.taskId, 'cancel');
        expect((await getDocument('tasks', job.taskId)).isLateCancellation).toBe(false);
        expect((await getDocument('users', job.poster.id)).lateCancellationCount).toBe(0);
    });

    describe('after the start', () => {
        beforeEach(async () => {
            await driver.startJob(job);
            await driver.sendEvent(job.poster, job.taskId, 'cancel');
        });

        test("shows on the task and the poster's record", async () => {
            expect((await getDocument('tasks', job.taskId)).isLateCancellation).toBe(true);
            expect(await getDocument('users', job.poster.id)).toMatchObject({
                cancellationCount: 1,
                lateCancellationCount: 1,
            });
        });

        test('is refunded in full', async () => {
            expect(await listDocuments('transfers')).toMatchObject([
                { kind: 'refund', amountPaise: 84000 },
            ]);
        });

        test('can be reported with no chat, and support sees the start', async () => {
            const caseId = await driver.submitReport(job.helper, job.poster, {
                subject: 'thread',
                taskId: job.taskId,
                reason: 'late_cancellation',
            });
            const { events } = await driver.getCase(caseId);
            expect(events.map(({ event }) => event)).toEqual(['cancel', 'start', 'assign', 'post']);
        });
    });
});
