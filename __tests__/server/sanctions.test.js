const { DAY_MS } = require('../../functions/domain/durations');
const { getRef } = require('../../functions/runtime/database');
const { expectRefusal } = require('./harness/expectRefusal');
const {
    getAccount,
    getDocument,
    getEarnings,
    getStatus,
    listDocuments,
    listNotices,
} = require('./harness/records');
const { DECISION_TEXT, EXTRA } = require('./harness/scenarios');
const { setUpBackend } = require('./harness/setUpBackend');

const APPEAL_TEXT = 'The report is not true.';
const driver = setUpBackend();

/** Reports `target`, applies `decision` and returns the new sanction. */
async function createSanction(target, decision, reportFields) {
    const caseId = await driver.submitReport(await driver.createUser(), target, reportFields);
    await driver.decideCase(caseId, decision);
    const sanctions = await listDocuments('users', target.id, 'sanctions');
    return sanctions.sort((first, second) => second.createdAt - first.createdAt)[0];
}

async function submitAppeal(user, { id: sanctionId }) {
    await driver.callAction(user, 'submitAppeal', { sanctionId, text: APPEAL_TEXT });
    return `appeal_${sanctionId}`;
}

async function decideAppeal(user, sanction, decision) {
    await driver.decideCase(await submitAppeal(user, sanction), decision);
}

async function getSuspension(user) {
    const [{ suspended }, { suspensionId }] = await Promise.all([
        getDocument('users', user.id),
        getAccount(user),
    ]);
    return { suspended, suspensionId };
}

test.each(['hide', 'warn', 'suspend'])('%s shows the user its reason', async (action) => {
    const { poster, taskId } = await driver.createOfferedTask();
    const sanction = await createSanction(poster, action, { subject: 'task', taskId });
    expect(sanction).toMatchObject({ action, text: DECISION_TEXT, status: 'active' });
    expect(await listNotices(poster, 'sanction')).toMatchObject([
        { values: { context: action }, link: `sanction/${sanction.id}` },
    ]);
});

test('a warning leaves the account and its tasks', async () => {
    const { poster, taskId } = await driver.createOfferedTask();
    await createSanction(poster, 'warn', { subject: 'task', taskId });
    expect(await getStatus('tasks', taskId)).toBe('open');
    expect((await getSuspension(poster)).suspended).toBe(false);
});

describe('hiding a task', () => {
    const hideTask = ({ poster, taskId }) =>
        createSanction(poster, 'hide', { subject: 'task', taskId });

    test('closes it and declines its offers', async () => {
        const job = await driver.createOfferedTask();
        await hideTask(job);
        expect(await getDocument('tasks', job.taskId)).toMatchObject({
            status: 'cancelled',
            isHidden: true,
        });
        expect(await getStatus('offers', job.offerId)).toBe('declined');
    });

    test('is refused once it holds money', async () => {
        await expectRefusal(hideTask(await driver.createAssignedJob()), 'nothingToHide');
    });

    test.each([
        ['open before its deadline', 0, 'open'],
        ['expired after its deadline', DAY_MS, 'expired'],
    ])('is undone on appeal, leaving it %s', async (_, delayMs, expectedStatus) => {
        const job = await driver.createOfferedTask();
        const sanction = await hideTask(job);
        driver.clock.advance(delayMs);
        await decideAppeal(job.poster, sanction, 'restore');
        await driver.runSchedules();
        expect(await getDocument('tasks', job.taskId)).toMatchObject({
            status: expectedStatus,
            isHidden: false,
        });
    });
});

test('a profile cannot be hidden', async () => {
    await expectRefusal(createSanction(await driver.createUser(), 'hide'), 'nothingToHide');
});

describe('a hidden review', () => {
    let job;
    let sanction;
    const saveReview = () =>
        driver.callAction(job.poster, 'saveReview', { taskId: job.taskId, stars: 2, comment: '' });
    const hideReview = () =>
        createSanction(job.poster, 'hide', { subject: 'review', taskId: job.taskId });
    beforeEach(async () => {
        job = await driver.createCompletedJob();
        await saveReview();
        sanction = await hideReview();
    });

    test('leaves the rating until it is restored', async () => {
        expect(await getDocument('users', job.helper.id)).toMatchObject({
            ratingAvg: 0,
            ratingCount: 0,
        });
        await decideAppeal(job.poster, sanction, 'restore');
        expect(await getDocument('users', job.helper.id)).toMatchObject({
            ratingAvg: 2,
            ratingCount: 1,
        });
    });

    test('cannot be edited', async () => {
        await expectRefusal(saveReview(), 'reviewHidden');
    });

    test('cannot be hidden again', async () => {
        await expectRefusal(hideReview(), 'nothingToHide');
    });
});

describe('a suspension', () => {
    test('hides open tasks until it is lifted', async () => {
        const { poster, taskId } = await driver.createOfferedTask();
        const sanction = await createSanction(poster, 'suspend');
        expect(await getStatus('tasks', taskId)).toBe('cancelled');
        await decideAppeal(poster, sanction, 'restore');
        expect(await getStatus('tasks', taskId)).toBe('open');
    });

    test.each([
        ['poster', 'accountSuspended'],
        ['helper', 'offerUnavailable'],
    ])('of the %s stops a new hire', async (role, expectedReason) => {
        const job = await driver.createOfferedTask();
        await createSanction(job[role], 'suspend');
        await expectRefusal(
            driver.startCheckout(job.poster, job.taskId, job.helper),
            expectedReason,
        );
    });

    test.each(['poster', 'helper'])(
        'of the %s lets a job be finished and paid with its extra',
        async (role) => {
            const job = await driver.createAssignedJob();
            await createSanction(job[role], 'suspend');
            await driver.sendEvent(job.helper, job.taskId, 'requestExtra', EXTRA);
            await driver.payExtra(job);
            await driver.sendEvent(job.helper, job.taskId, 'markDone');
            await driver.sendEvent(job.poster, job.taskId, 'confirm');
            await driver.savePayoutDetails(job.helper);
            await driver.runSchedules();
            expect((await getEarnings(job.helper)).paidPaise).toBe(115000);
        },
    );

    test('leaves earned money as it is', async () => {
        const { helper } = await driver.createCompletedJob();
        const getMoney = () => Promise.all([getEarnings(helper), listDocuments('transfers')]);
        const money = await getMoney();
        await createSanction(helper, 'suspend');
        expect(await getMoney()).toEqual(money);
    });

    test.each([
        ['earlier', 0, 1],
        ['later', 1, 0],
    ])('continues when only the %s of two is lifted', async (_, liftedIndex, remainingIndex) => {
        const { poster, taskId } = await driver.createOfferedTask();
        const sanctions = [
            await createSanction(poster, 'suspend'),
            await createSanction(poster, 'suspend'),
        ];
        await decideAppeal(poster, sanctions[liftedIndex], 'restore');
        expect(await getSuspension(poster)).toEqual({
            suspended: true,
            suspensionId: sanctions[remainingIndex].id,
        });
        expect(await getStatus('tasks', taskId)).toBe('cancelled');
        await decideAppeal(poster, sanctions[remainingIndex], 'restore');
        expect(await getStatus('tasks', taskId)).toBe('open');
    });
});

describe('an appeal', () => {
    let user;
    let sanction;
    beforeEach(async () => {
        user = await driver.createUser();
        sanction = await createSanction(user, 'suspend');
    });

    test('shows support both texts', async () => {
        expect(await driver.getCase(await submitAppeal(user, sanction))).toMatchObject({
            queue: 'reports',
            sanctionText: DECISION_TEXT,
            text: APPEAL_TEXT,
        });
    });

    test.each([
        ['restore', 'lifted', false, 'sanctionLifted'],
        ['uphold', 'upheld', true, 'appealAnswered'],
    ])('answered with %s is %s', async (decision, status, suspended, noticeType) => {
        await decideAppeal(user, sanction, decision);
        expect(await listDocuments('users', user.id, 'sanctions')).toMatchObject([
            { status, answerText: DECISION_TEXT },
        ]);
        expect(await getSuspension(user)).toEqual({
            suspended,
            suspensionId: suspended ? sanction.id : null,
        });
        expect(await listNotices(user, noticeType)).toHaveLength(1);
    });

    test('is closed to the agent who made the report', async () => {
        const [agent, target] = [await driver.createSupportAgent(), await driver.createUser()];
        await driver.decideCase(await driver.submitReport(agent, target), 'warn');
        const [warning] = await listDocuments('users', target.id, 'sanctions');
        const caseId = await submitAppeal(target, warning);
        await expectRefusal(driver.callAction(agent, 'getCase', { caseId }), 'ownCase');
    });

    test('lifts a stored sanction that has no case of its own', async () => {
        await getRef('supportCases', `sanction_${sanction.id}`).delete();
        await decideAppeal(user, sanction, 'restore');
        expect((await getSuspension(user)).suspended).toBe(false);
    });

    test('is allowed once', async () => {
        await decideAppeal(user, sanction, 'uphold');
        await expectRefusal(submitAppeal(user, sanction), 'alreadyAppealed');
    });

    test("of another user's sanction is refused", async () => {
        await expectRefusal(submitAppeal(await driver.createUser(), sanction), 'notAllowed');
    });
});

describe('the sanctions queue', () => {
    let user;
    let sanction;

    async function listCaseIds() {
        const agent = await driver.createSupportAgent();
        const { items } = await driver.callAction(agent, 'listCases', { queue: 'sanctions' });
        return items.map(({ id }) => id);
    }

    beforeEach(async () => {
        user = await driver.createUser();
        sanction = await createSanction(user, 'suspend');
    });

    test('lists the newest sanction first', async () => {
        const warning = await createSanction(user, 'warn');
        expect(await listCaseIds()).toEqual([`sanction_${warning.id}`, `sanction_${sanction.id}`]);
    });

    test('lets support lift a sanction that was not appealed', async () => {
        await driver.decideCase(`sanction_${sanction.id}`, 'restore');
        expect(await getSuspension(user)).toEqual({ suspended: false, suspensionId: null });
        expect(await listNotices(user, 'sanctionLifted')).toHaveLength(1);
    });

    test('omits a sanction while its appeal is open', async () => {
        await submitAppeal(user, sanction);
        expect(await listCaseIds()).toEqual([]);
    });

    test('lists a sanction again once it is upheld', async () => {
        await decideAppeal(user, sanction, 'uphold');
        expect(await listCaseIds()).toEqual([`sanction_${sanction.id}`]);
    });

    test('omits the sanction of a deleted user', async () => {
        await driver.callAction(user, 'deleteAccount');
        expect(await listCaseIds()).toEqual([]);
    });
});
