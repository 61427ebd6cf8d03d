const { AREAS } = require('../../dev/sample/areas');
const { DAY_MS, HOUR_MS } = require('../../functions/domain/durations');
const { MAX_DEADLINE_OFFSET_MS } = require('../../functions/domain/taskSchema');
const { expectRefusal } = require('./harness/expectRefusal');
const { getDocument, getStatus, listNotices } = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();

async function proposeTime(user, taskId, offsetMs) {
    const time = driver.clock.now() + offsetMs;
    await driver.sendEvent(user, taskId, 'proposeTime', { time });
    return time;
}

async function agreeTime({ poster, helper, taskId }, offsetMs) {
    const time = await proposeTime(helper, taskId, offsetMs);
    await driver.sendEvent(poster, taskId, 'acceptTime', { time });
    return time;
}

describe("an offer's time", () => {
    async function assignOffer(availableAt) {
        const { poster, helper, taskId } = await driver.createOfferedTask();
        await driver.makeOffer(helper, taskId, { availableAt });
        await driver.payOrder(poster, await driver.startCheckout(poster, taskId, helper));
        return getDocument('tasks', taskId);
    }

    test('becomes the agreed time', async () => {
        const availableAt = new Date(driver.clock.now() + 5 * HOUR_MS);
        expect(await assignOffer(availableAt)).toMatchObject({
            dueAt: availableAt,
            isTimeAgreed: true,
        });
    });

    test('is replaced by the deadline once it has passed', async () => {
        const task = await assignOffer(new Date(driver.clock.now() - HOUR_MS));
        expect(task).toMatchObject({ dueAt: task.deadline, isTimeAgreed: false });
    });
});

describe('a proposed time', () => {
    test('becomes the agreed time when accepted', async () => {
        const job = await driver.createAssignedJob();
        const time = await agreeTime(job, 3 * DAY_MS);
        expect(await getDocument('tasks', job.taskId)).toMatchObject({
            dueAt: new Date(time),
            isTimeAgreed: true,
            proposedTime: null,
        });
    });

    test('leaves the due time when declined', async () => {
        const { poster, helper, taskId } = await driver.createAssignedJob();
        await proposeTime(poster, taskId, 3 * DAY_MS);
        await driver.sendEvent(helper, taskId, 'declineTime');
        const task = await getDocument('tasks', taskId);
        expect(task).toMatchObject({ dueAt: task.deadline, proposedTime: null });
    });

    test('cannot be accepted after another has replaced it', async () => {
        const { poster, helper, taskId } = await driver.createAssignedJob();
        const time = await proposeTime(helper, taskId, 3 * DAY_MS);
        await proposeTime(helper, taskId, 30 * DAY_MS);
        await expectRefusal(
            driver.sendEvent(poster, taskId, 'acceptTime', { time }),
            'eventNotAllowed',
        );
    });

    test('cannot be accepted after it has passed', async () => {
        const { poster, helper, taskId } = await driver.createAssignedJob();
        const time = await proposeTime(helper, taskId, HOUR_MS);
        driver.clock.advance(HOUR_MS);
        await expectRefusal(driver.sendEvent(poster, taskId, 'acceptTime', { time }), 'timeInPast');
    });

    test('stays within 90 days of the payment', async () => {
        const { helper, taskId } = await driver.createAssignedJob();
        driver.clock.advance(2 * DAY_MS);
        await proposeTime(helper, taskId, MAX_DEADLINE_OFFSET_MS - 2 * DAY_MS - HOUR_MS);
        await expectRefusal(
            proposeTime(helper, taskId, MAX_DEADLINE_OFFSET_MS - 2 * DAY_MS + HOUR_MS),
            'timeTooFar',
        );
    });
});

describe('an agreed time', () => {
    test('reminds both sides once, two hours before', async () => {
        const job = await driver.createAssignedJob();
        await agreeTime(job, 5 * HOUR_MS);
        await driver.advanceClock(2.5 * HOUR_MS);
        expect(await listNotices(job.helper, 'remindUpcoming')).toEqual([]);
        await driver.advanceClock(0.5 * HOUR_MS);
        await driver.runSchedules();
        expect(await listNotices(job.helper, 'remindUpcoming')).toHaveLength(1);
        expect(await listNotices(job.poster, 'remindUpcoming')).toHaveLength(1);
    });

    test('has no reminder once the job has started', async () => {
        const job = await driver.createAssignedJob({ location: AREAS.madhapur });
        await agreeTime(job, 5 * HOUR_MS);
        await driver.startJob(job);
        await driver.advanceClock(3 * HOUR_MS);
        expect(await listNotices(job.helper, 'remindUpcoming')).toEqual([]);
    });

    test('moves the overdue reminder', async () => {
        const job = await driver.createAssignedJob();
        await agreeTime(job, 20 * DAY_MS);
        await driver.advanceClock(20 * DAY_MS);
        expect(await listNotices(job.helper, 'remindOverdue')).toEqual([]);
        await driver.advanceClock(DAY_MS);
        expect(await listNotices(job.helper, 'remindOverdue')).toHaveLength(1);
    });

    test('moves the escalation', async () => {
        const job = await driver.createAssignedJob();
        await agreeTime(job, 20 * DAY_MS);
        await driver.advanceClock(26 * DAY_MS);
        expect(await getStatus('tasks', job.taskId)).toBe('assigned');
        await driver.advanceClock(DAY_MS);
        expect(await getStatus('tasks', job.taskId)).toBe('disputed');
    });

    test('lets the helper send On my way again', async () => {
        const job = await driver.createAssignedJob({ location: AREAS.madhapur });
        await driver.sendEvent(job.helper, job.taskId, 'onMyWay');
        await agreeTime(job, DAY_MS);
        await driver.sendEvent(job.helper, job.taskId, 'onMyWay');
        expect(await listNotices(job.poster, 'onMyWay')).toHaveLength(2);
    });
});
