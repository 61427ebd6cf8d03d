const { expectRefusal } = require('./harness/expectRefusal');
const { listDocuments, listSentMail } = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();

describe('a report', () => {
    test('is queued and mailed once when it is repeated', async () => {
        const { poster, helper } = await driver.createOfferedTask();
        await driver.submitReport(poster, helper);
        const caseId = await driver.submitReport(poster, helper, { reason: 'abuse' });
        await driver.runSchedules();
        const { items } = await driver.callAction(await driver.createSupportAgent(), 'listCases', {
            queue: 'reports',
        });
        expect(items).toMatchObject([{ id: caseId, targetId: helper.id, reason: 'abuse' }]);
        expect(await listSentMail()).toMatchObject([
            { templateKey: 'report', variables: { caseId } },
        ]);
    });

    test.each([
        ['the reporter', 'poster', 'poster', { subject: 'profile' }],
        ['an unknown user', 'poster', 'unknown', { subject: 'profile' }],
        ['a task that the target did not post', 'poster', 'helper', { subject: 'task' }],
        ['an unknown task', 'helper', 'poster', { subject: 'task', taskId: 'unknown' }],
        ['a thread with no task', 'helper', 'poster', { subject: 'thread', taskId: null }],
        ['a review that does not exist', 'helper', 'poster', { subject: 'review' }],
        ["other users' thread", 'stranger', 'helper', { subject: 'thread' }],
    ])('of %s is refused', async (_, reporter, target, fields) => {
        const job = await driver.createOfferedTask();
        const users = { ...job, stranger: await driver.createUser(), unknown: { id: 'unknown' } };
        await expectRefusal(
            driver.submitReport(users[reporter], users[target], { taskId: job.taskId, ...fields }),
            'notAllowed',
        );
    });

    test('tells its target nothing when it is dismissed', async () => {
        const { poster, helper } = await driver.createOfferedTask();
        await driver.decideCase(await driver.submitReport(poster, helper), 'dismiss');
        expect(await listDocuments('users', helper.id, 'notices')).toEqual([]);
    });

    test('of a review is closed to the agent who was reviewed', async () => {
        const agent = await driver.createSupportAgent();
        const { poster, taskId } = await driver.createCompletedJob({ helper: agent });
        await driver.callAction(poster, 'saveReview', { taskId, stars: 1, comment: '' });
        const caseId = await driver.submitReport(await driver.createUser(), poster, {
            subject: 'review',
            taskId,
        });
        await expectRefusal(driver.callAction(agent, 'getCase', { caseId }), 'ownCase');
    });
});

describe('support', () => {
    let job;
    beforeEach(async () => {
        job = await driver.createDisputedJob();
        await driver.deliverMessage(job.helper, job.offerId, 'Tell me your OTP');
        await driver.deliverMessage(job.poster, job.offerId, 'No');
    });

    const reportPoster = (reporter, subject) =>
        driver.submitReport(reporter, job.poster, { subject, taskId: job.taskId });

    test.each([
        ['dispute', () => job.caseId, 'refund'],
        ['thread report', () => reportPoster(job.helper, 'thread'), 'dismiss'],
    ])('sees a chat only while its %s is open', async (_, openCase, decision) => {
        const caseId = await openCase();
        expect((await driver.getCase(caseId)).messages).toMatchObject([
            { senderId: job.helper.id, text: 'Tell me your OTP', createdAt: expect.any(Number) },
            { senderId: job.poster.id, text: 'No' },
        ]);
        await driver.decideCase(caseId, decision);
        await expectRefusal(driver.getCase(caseId), 'caseClosed');
    });

    test.each(['task', 'profile'])('sees no chat in the report of a %s', async (subject) => {
        const caseId = await reportPoster(job.helper, subject);
        expect((await driver.getCase(caseId)).messages).toEqual([]);
    });

    test("sees no other helper's chat in a stranger's thread report", async () => {
        const caseId = await reportPoster(await driver.createUser(), 'thread');
        expect((await driver.getCase(caseId)).messages).toEqual([]);
    });
});
