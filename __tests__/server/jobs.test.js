const { DAY_MS } = require('../../functions/domain/durations');
const { PAGE_SIZE, getRef } = require('../../functions/runtime/database');
const { createDueJob, runJobs } = require('../../functions/runtime/jobs');
const { takeLoggedErrors } = require('./harness/logger');
const {
    createCopies,
    getDocument,
    getStatus,
    listDocuments,
    listSentMail,
} = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();

test('one run expires a backlog of more than a page', async () => {
    const taskId = await driver.postTask(await driver.createUser());
    await createCopies('tasks', PAGE_SIZE, await getDocument('tasks', taskId));
    await driver.advanceClock(DAY_MS);
    const statuses = (await listDocuments('tasks')).map(({ status }) => status);
    expect(statuses).toEqual(Array(PAGE_SIZE + 1).fill('expired'));
});

test('a job visits each record once when whole pages fail', async () => {
    await createCopies('records', 2 * PAGE_SIZE + 1, { dueAt: new Date(0) });
    await createDueJob('records', 'dueAt', () => Promise.reject(new Error('Bad record')))();
    const expectedIds = (await listDocuments('records')).map(({ id }) => id);
    expect(
        takeLoggedErrors()
            .map(({ id }) => id)
            .sort(),
    ).toEqual(expectedIds);
});

test('a malformed record at the head of each queue stops no other', async () => {
    const dueFields = {
        payments: 'checkAt',
        tasks: 'timerAt',
        transfers: 'dueAt',
        deletions: 'resumeAt',
        uploads: 'checkAt',
        supportMail: 'sendAt',
    };
    for (const [collectionId, dueField] of Object.entries(dueFields)) {
        await getRef(collectionId, 'malformed').set({ [dueField]: new Date(0) });
    }
    const { helper, taskId } = await driver.createDoneJob();
    await driver.savePayoutDetails(helper);
    await driver.advanceClock(3 * DAY_MS);

    expect(takeLoggedErrors().map(({ collectionId }) => collectionId)).toEqual(
        Object.keys(dueFields),
    );
    expect(await getStatus('tasks', taskId)).toBe('completed');
    expect(await listDocuments('fakeTransfers')).toMatchObject([{ kind: 'payout' }]);
});

test('a failed job stops no later job', async () => {
    const laterJob = jest.fn();
    await runJobs({ failingJob: () => Promise.reject(new Error('Missing index')), laterJob });
    expect(takeLoggedErrors()).toMatchObject([{ jobName: 'failingJob' }]);
    expect(laterJob).toHaveBeenCalledTimes(1);
});

test('a mail that failed is sent by the next run', async () => {
    await driver.createDisputedJob();
    jest.spyOn(driver.services.mail, 'send').mockRejectedValueOnce(new Error('Mailbox full'));
    await driver.runSchedules();
    expect(takeLoggedErrors()).toMatchObject([{ cause: 'Mailbox full' }]);
    await driver.runSchedules();
    expect(await listSentMail()).toHaveLength(1);
});
