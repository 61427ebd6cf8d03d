const { AREAS } = require('../../dev/sample/areas');
const { DAY_MS, HOUR_MS } = require('../../functions/domain/durations');
const { expectRefusal } = require('./harness/expectRefusal');
const {
    getContact,
    getDocument,
    getStatus,
    listDocuments,
    listNotices,
} = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();
let job;
beforeEach(async () => {
    const checkout = await driver.createCheckout({
        location: AREAS.madhapur,
        addressText: 'Flat 402',
    });
    job = { ...checkout, bidder: await driver.createUser() };
    await driver.makeOffer(job.bidder, job.taskId);
    await driver.payOrder(job.poster, job);
});

describe('a no-show', () => {
    /** Returns the id of the reposted task. */
    async function reportNoShow() {
        driver.clock.advance(DAY_MS);
        await driver.sendEvent(job.poster, job.taskId, 'reportNoShow');
        return (await getDocument('tasks', job.taskId)).repostId;
    }

    test('cannot be reported before the due time', async () => {
        await expectRefusal(
            driver.sendEvent(job.poster, job.taskId, 'reportNoShow'),
            'noShowTooEarly',
        );
    });

    test("is refunded, and is not on the poster's record", async () => {
        await reportNoShow();
        expect(await listDocuments('transfers')).toMatchObject([
            { kind: 'refund', amountPaise: 84000 },
        ]);
        expect((await getDocument('users', job.poster.id)).cancellationCount).toBe(0);
    });

    test('reposts the task with its address and no phone number', async () => {
        const repostId = await reportNoShow();
        const { title, budgetPaise, geohashPrefixes, posterId } = await getDocument(
            'tasks',
            job.taskId,
        );
        expect(await getDocument('tasks', repostId)).toMatchObject({
            title,
            budgetPaise,
            geohashPrefixes,
            posterId,
            status: 'open',
            helperId: null,
            agreedPaise: 0,
        });
        expect(await getContact(repostId)).toMatchObject({
            lat: AREAS.madhapur.lat,
            addressText: 'Flat 402',
            posterPhone: null,
            helperPhone: null,
        });
    });

    test('keeps the repost open for a day', async () => {
        const repostId = await reportNoShow();
        await driver.advanceClock(23 * HOUR_MS);
        expect(await getStatus('tasks', repostId)).toBe('open');
    });

    test('sends an earlier bidder one invitation and no alert', async () => {
        await driver.subscribeToAlerts(job.bidder);
        const repostId = await reportNoShow();
        await driver.deliverTaskCreated(repostId);
        expect(await listNotices(job.bidder, 'taskInvitation')).toMatchObject([
            { link: `task/${repostId}` },
        ]);
        expect(await listNotices(job.bidder, 'taskAlert')).toEqual([]);
        expect((await getDocument('tasks', repostId)).alertedCount).toBe(1);
    });

    test('neither invites nor alerts the absent helper', async () => {
        await driver.subscribeToAlerts(job.helper);
        await driver.deliverTaskCreated(await reportNoShow());
        expect(await listNotices(job.helper, 'taskInvitation')).toEqual([]);
        expect(await listNotices(job.helper, 'taskAlert')).toEqual([]);
    });

    test.each([
        ['has blocked the poster', () => driver.blockUser(job.bidder, job.poster)],
        ['is blocked by the poster', () => driver.blockUser(job.poster, job.bidder)],
        ['is suspended', () => driver.updateProfile(job.bidder, { suspended: true })],
        ['is deleted', () => driver.callAction(job.bidder, 'deleteAccount')],
    ])('does not invite a bidder who %s', async (_, excludeBidder) => {
        await excludeBidder();
        await driver.deliverTaskCreated(await reportNoShow());
        expect(await listNotices(job.bidder, 'taskInvitation')).toEqual([]);
    });

    test('refunds a suspended poster without a repost', async () => {
        await driver.updateProfile(job.poster, { suspended: true });
        expect(await reportNoShow()).toBeNull();
        expect(await listDocuments('tasks')).toHaveLength(1);
        expect(await getStatus('payments', job.paymentId)).toBe('refunded');
    });
});

describe('posting from an earlier task', () => {
    async function postFromSource(poster) {
        await driver.callAction(poster, 'saveTask', {
            taskId: 'task2',
            sourceTaskId: job.taskId,
            task: driver.createTaskInput(),
        });
        await driver.deliverTaskCreated('task2');
    }

    test('invites only the helper if it was completed', async () => {
        await driver.sendEvent(job.helper, job.taskId, 'markDone');
        await driver.sendEvent(job.poster, job.taskId, 'confirm');
        await postFromSource(job.poster);
        expect(await listNotices(job.helper, 'taskInvitation')).toHaveLength(1);
        expect(await listNotices(job.bidder, 'taskInvitation')).toEqual([]);
    });

    test('invites only the other bidders if it was cancelled', async () => {
        await driver.sendEvent(job.helper, job.taskId, 'withdraw');
        await postFromSource(job.poster);
        expect(await listNotices(job.helper, 'taskInvitation')).toEqual([]);
        expect(await listNotices(job.bidder, 'taskInvitation')).toHaveLength(1);
    });

    test("is refused if it was another poster's", async () => {
        await expectRefusal(postFromSource(job.bidder), 'notAllowed');
    });
});
