const { AREAS } = require('../../dev/sample/areas');
const { offsetPoint } = require('../../dev/sample/offsetPoint');
const { SECOND_MS } = require('../../functions/domain/durations');
const { getCollectionGroup } = require('../../functions/runtime/database');
const { MAX_ALERTS_PER_TASK } = require('../../functions/tasks/taskAlerts');
const { createCopies, getDocument, listNotices } = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();
let poster;
let plumber;
beforeEach(async () => {
    [poster, plumber] = await Promise.all([driver.createUser(), driver.createUser()]);
    await driver.subscribeToAlerts(plumber);
});

/** Posts a plumbing task. Returns its `alertedCount` and the `recipientIds` of its notices. */
async function postAndAlert(location = AREAS.madhapur) {
    const taskId = await driver.postTask(poster, { location });
    await driver.deliverTaskCreated(taskId);
    const { docs } = await getCollectionGroup('notices')
        .where('link', '==', `task/${taskId}`)
        .get();
    const { alertedCount } = await getDocument('tasks', taskId);
    return { alertedCount, recipientIds: docs.map(({ ref }) => ref.parent.parent.id) };
}

function setDistance(distanceKm, radiusKm) {
    const { lat, lng } = offsetPoint(AREAS.madhapur, distanceKm, 45);
    return driver.updateAccount(plumber, {
        homeLat: lat,
        homeLng: lng,
        'alerts.radiusKm': radiusKm,
    });
}

function setQuietHours(fromHour, toHour) {
    return driver.updateAccount(plumber, {
        'alerts.hasQuietHours': true,
        'alerts.quietFromHour': fromHour,
        'alerts.quietToHour': toHour,
    });
}

describe('a plumbing task at 09:30', () => {
    test.each([
        ['3 km away with a 5 km radius', () => setDistance(3, 5)],
        ['at the edge of a 25 km radius', () => setDistance(25, 25)],
        ['whose quiet hours ended at 09:00', () => setQuietHours(22, 9)],
        [
            'with a second skill',
            () => driver.updateProfile(plumber, { skills: ['cook', 'plumber'] }),
        ],
    ])('alerts a plumber %s once', async (_, changePlumber) => {
        await changePlumber();
        expect(await postAndAlert()).toEqual({ alertedCount: 1, recipientIds: [plumber.id] });
    });

    test.each([
        ['is a cook', () => driver.updateProfile(plumber, { skills: ['cook'] })],
        ['is just outside their radius', () => setDistance(5.5, 5)],
        ['is unavailable', () => driver.updateAccount(plumber, { 'alerts.isAvailable': false })],
        ['is in quiet hours', () => setQuietHours(22, 10)],
        ['has blocked the poster', () => driver.blockUser(plumber, poster)],
        ['is blocked by the poster', () => driver.blockUser(poster, plumber)],
        ['is suspended', () => driver.updateProfile(plumber, { suspended: true })],
        ['is deleted', () => driver.callAction(plumber, 'deleteAccount')],
    ])('does not alert a helper who %s', async (_, changePlumber) => {
        await changePlumber();
        expect(await postAndAlert()).toEqual({ alertedCount: 0, recipientIds: [] });
    });

    test('does not alert its own poster', async () => {
        await driver.subscribeToAlerts(poster);
        expect((await postAndAlert()).recipientIds).toEqual([plumber.id]);
    });

    test('alerts nobody if it is cancelled before its trigger', async () => {
        const taskId = await driver.postTask(poster, { location: AREAS.madhapur });
        await driver.sendEvent(poster, taskId, 'cancel');
        await driver.deliverTaskCreated(taskId);
        expect(await listNotices(plumber, 'taskAlert')).toEqual([]);
    });

    test('alerts once when two triggers run concurrently', async () => {
        const event = {
            params: { taskId: await driver.postTask(poster, { location: AREAS.madhapur }) },
        };
        await Promise.all([event, event].map(driver.functions.taskCreated.run));
        expect(await listNotices(plumber, 'taskAlert')).toHaveLength(1);
    });
});

test('an online task alerts only a helper who wants online work', async () => {
    expect((await postAndAlert(null)).recipientIds).toEqual([]);
    await driver.updateAccount(plumber, { 'alerts.includesOnline': true });
    expect((await postAndAlert(null)).recipientIds).toEqual([plumber.id]);
});

describe('with more matching helpers than the cap', () => {
    const helperCount = 1.5 * MAX_ALERTS_PER_TASK;
    beforeEach(async () => {
        await createCopies(
            'alertSubscriptions',
            helperCount - 1,
            await getDocument('alertSubscriptions', plumber.id),
        );
    });

    test('a task alerts and counts exactly the cap', async () => {
        const { alertedCount, recipientIds } = await postAndAlert();
        expect(alertedCount).toBe(MAX_ALERTS_PER_TASK);
        expect(recipientIds).toHaveLength(MAX_ALERTS_PER_TASK);
    });

    test('three tasks alert each helper twice', async () => {
        const countsByHelper = {};
        for (let index = 0; index < 3; index += 1) {
            driver.clock.advance(SECOND_MS);
            for (const userId of (await postAndAlert()).recipientIds) {
                countsByHelper[userId] = (countsByHelper[userId] ?? 0) + 1;
            }
        }
        expect(Object.values(countsByHelper)).toEqual(Array(helperCount).fill(2));
    });
});
