const { AREAS } = require('../../dev/sample/areas');
const { DAY_MS, HOUR_MS, MINUTE_MS } = require('../../functions/domain/durations');
const { publicPoint } = require('../../functions/domain/geo');
const { getRef } = require('../../functions/runtime/database');
const { expectRefusal } = require('./harness/expectRefusal');
const {
    getContact,
    getDocument,
    getStatus,
    listDocuments,
    listNotices,
    listTimelineEvents,
} = require('./harness/records');
const { ISSUE } = require('./harness/scenarios');
const { setUpBackend } = require('./harness/setUpBackend');

const ADDRESS = { location: AREAS.madhapur, addressText: 'Flat 402', landmark: 'Water tank' };
const driver = setUpBackend();

describe('posting', () => {
    test('publishes the grid centre and no address', async () => {
        const task = await getDocument(
            'tasks',
            await driver.postTask(await driver.createUser(), ADDRESS),
        );
        expect(task).toMatchObject({ status: 'open', ...publicPoint(AREAS.madhapur) });
        expect(JSON.stringify(task)).not.toMatch(/Flat 402|Water tank|17\.4483\b|78\.3915\b/);
    });

    test('twice leaves one unedited task with its offers', async () => {
        const poster = await driver.createUser();
        const input = { taskId: 'task1', task: driver.createTaskInput(ADDRESS) };
        await driver.callAction(poster, 'saveTask', input);
        await driver.makeOffer(await driver.createUser(), 'task1');
        await driver.callAction(poster, 'saveTask', input);
        expect(await listDocuments('tasks')).toMatchObject([{ revision: 1, offerCount: 1 }]);
    });

    test('checks the deadline against the time of submission', async () => {
        const deadline = driver.clock.now() + 65 * MINUTE_MS;
        driver.clock.advance(10 * MINUTE_MS);
        await expectRefusal(
            driver.postTask(await driver.createUser(), { deadline }),
            'deadlineTooSoon',
        );
    });

    test('in person requires a location', async () => {
        await expectRefusal(
            driver.postTask(await driver.createUser(), { mode: 'in_person' }),
            'locationRequired',
        );
    });

    test('accepts a title that was cut inside an emoji', async () => {
        const title = 'Fix a tap 🚰'.slice(0, -1);
        const taskId = await driver.postTask(await driver.createUser(), { title });
        expect((await getDocument('tasks', taskId)).title).toBe('Fix a tap \ufffd');
    });
});

describe('editing', () => {
    test('declines the pending offers and tells their helpers', async () => {
        const job = await driver.createOfferedTask();
        await driver.saveTask(job, { budgetPaise: 90000 });
        expect(await getStatus('offers', job.offerId)).toBe('declined');
        expect(await listNotices(job.helper, 'offerTaskEdited')).toHaveLength(1);
        expect(await getDocument('tasks', job.taskId)).toMatchObject({
            revision: 2,
            offerCount: 0,
        });
    });

    test('to online leaves Nearby and erases the address', async () => {
        const job = await driver.createOfferedTask(ADDRESS);
        await driver.saveTask(job, { ...ADDRESS, location: null });
        expect(await getDocument('tasks', job.taskId)).toMatchObject({
            lat: null,
            geohashPrefixes: [],
            areaNames: null,
        });
        expect(await getContact(job.taskId)).toMatchObject({
            lat: null,
            lng: null,
            addressText: '',
            landmark: '',
        });
    });

    test('is refused to anyone but the poster', async () => {
        const { helper, taskId } = await driver.createOfferedTask();
        await expectRefusal(driver.saveTask({ poster: helper, taskId }), 'notAllowed');
    });
});

describe('offers', () => {
    test('a trigger delivered twice counts and notifies once', async () => {
        const { poster, taskId, offerId } = await driver.createOfferedTask();
        const [notice] = await listNotices(poster, 'offerMade');
        const snapshot = await getRef('offers', offerId).get();
        await driver.functions.offerWritten.run({
            params: { offerId },
            data: { before: snapshot, after: snapshot },
        });
        expect((await getDocument('tasks', taskId)).offerCount).toBe(1);
        expect(await listNotices(poster, 'offerMade')).toEqual([notice]);
    });

    test("a new amount replaces the poster's notice", async () => {
        const { poster, helper, taskId } = await driver.createOfferedTask();
        await driver.makeOffer(helper, taskId, { amountPaise: 70000 });
        expect(await listNotices(poster, 'offerMade')).toMatchObject([
            { values: { amount: 70000 } },
        ]);
    });

    test('a withdrawn offer is not counted', async () => {
        const { taskId, offerId } = await driver.createOfferedTask();
        await driver.withdrawOffer(offerId);
        expect((await getDocument('tasks', taskId)).offerCount).toBe(0);
    });

    test.each([
        ['cancelling', ({ poster, taskId }) => driver.sendEvent(poster, taskId, 'cancel')],
        ['expiry', () => driver.advanceClock(DAY_MS)],
    ])('%s declines them', async (_, closeTask) => {
        const job = await driver.createOfferedTask();
        await closeTask(job);
        expect(await getStatus('offers', job.offerId)).toBe('declined');
        expect(await listNotices(job.helper, 'offerTaskClosed')).toHaveLength(1);
    });
});

describe('events', () => {
    test('a repeated request succeeds and has one effect', async () => {
        const { poster, taskId } = await driver.createDoneJob();
        const input = { taskId, requestId: 'request1', event: 'confirm', details: {} };
        await driver.callAction(poster, 'sendEvent', input);
        await driver.callAction(poster, 'sendEvent', input);
        expect(await listDocuments('transfers')).toHaveLength(1);
    });

    test("completion counts towards each side's record", async () => {
        const { poster, helper } = await driver.createCompletedJob();
        expect(await getDocument('users', poster.id)).toMatchObject({
            tasksCompleted: 1,
            jobsDone: 0,
        });
        expect(await getDocument('users', helper.id)).toMatchObject({
            tasksCompleted: 0,
            jobsDone: 1,
        });
    });

    test('a cancellation counts only against the side that cancelled', async () => {
        const { poster, helper } = await driver.createCancelledJob();
        expect((await getDocument('users', poster.id)).cancellationCount).toBe(1);
        expect((await getDocument('users', helper.id)).cancellationCount).toBe(0);
    });

    test('each side gives one statement', async () => {
        const { poster, taskId } = await driver.createDisputedJob();
        await expectRefusal(
            driver.sendEvent(poster, taskId, 'answerIssue', ISSUE),
            'eventNotAllowed',
        );
    });
});

describe('timers', () => {
    test('a done task completes at 72 hours and not before', async () => {
        const { taskId } = await driver.createDoneJob();
        await driver.advanceClock(72 * HOUR_MS - MINUTE_MS);
        expect(await getStatus('tasks', taskId)).toBe('done_pending');
        await driver.advanceClock(MINUTE_MS);
        expect(await getStatus('tasks', taskId)).toBe('completed');
    });

    test('an issue stops the 72 hours', async () => {
        const { poster, taskId, paymentId } = await driver.createDoneJob();
        await driver.sendEvent(poster, taskId, 'raiseIssue', ISSUE);
        await driver.advanceClock(30 * DAY_MS);
        expect(await getStatus('payments', paymentId)).toBe('paid');
    });

    test('an issue is refused after 72 hours, before the job has run', async () => {
        const { poster, taskId } = await driver.createDoneJob();
        driver.clock.advance(72 * HOUR_MS);
        await expectRefusal(
            driver.sendEvent(poster, taskId, 'raiseIssue', ISSUE),
            'eventNotAllowed',
        );
    });

    test('an edit is refused after the deadline, before the job has run', async () => {
        const job = await driver.createOfferedTask();
        driver.clock.advance(DAY_MS);
        await expectRefusal(driver.saveTask(job), 'taskNotOpen');
    });

    test('an overdue job gets two reminders and then goes to support', async () => {
        const { taskId } = await driver.createAssignedJob();
        for (const dayCount of [2, 1, 2, 3]) {
            await driver.advanceClock(dayCount * DAY_MS);
        }
        expect(await listTimelineEvents(taskId)).toEqual([
            'post',
            'assign',
            'remindOverdue',
            'remindOverdue',
            'escalate',
        ]);
        expect(await getStatus('supportCases', `dispute_${taskId}`)).toBe('open');
    });
});

describe('reviews', () => {
    function saveReview(user, taskId, stars) {
        return driver.callAction(user, 'saveReview', { taskId, stars, comment: '' });
    }

    test('each side rates the other', async () => {
        const { poster, helper, taskId } = await driver.createCompletedJob();
        await saveReview(poster, taskId, 4);
        await saveReview(helper, taskId, 2);
        expect((await getDocument('users', helper.id)).ratingAvg).toBe(4);
        expect((await getDocument('users', poster.id)).ratingAvg).toBe(2);
    });

    test('an edit recomputes the average over all reviews', async () => {
        const { poster, helper, taskId } = await driver.createCompletedJob();
        const otherJob = await driver.createCompletedJob({ poster, helper });
        await saveReview(poster, otherJob.taskId, 5);
        await saveReview(poster, taskId, 5);
        await saveReview(poster, taskId, 2);
        expect(await getDocument('users', helper.id)).toMatchObject({
            ratingAvg: 3.5,
            ratingCount: 2,
        });
    });

    test('a review locks seven days after its first save', async () => {
        const { poster, taskId } = await driver.createCompletedJob();
        await saveReview(poster, taskId, 5);
        driver.clock.advance(7 * DAY_MS - MINUTE_MS);
        await saveReview(poster, taskId, 4);
        driver.clock.advance(MINUTE_MS);
        await expectRefusal(saveReview(poster, taskId, 1), 'reviewLocked');
    });

    test('a task that is not completed takes none', async () => {
        const { poster, taskId } = await driver.createDoneJob();
        await expectRefusal(saveReview(poster, taskId, 5), 'reviewNotAllowed');
    });

    test('a stranger cannot review', async () => {
        const { taskId } = await driver.createCompletedJob();
        await expectRefusal(saveReview(await driver.createUser(), taskId, 5), 'reviewNotAllowed');
    });
});
