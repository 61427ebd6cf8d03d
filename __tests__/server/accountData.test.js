const { getAuth } = require('firebase-admin/auth');
const { runWithCrash } = require('../../dev/backend/runWithCrash');
const { AREAS } = require('../../dev/sample/areas');
const { deletionActions } = require('../../functions/accounts/deleteAccount');
const { MINUTE_MS } = require('../../functions/domain/durations');
const { listUploadUrls } = require('../../functions/domain/media');
const { expectRefusal } = require('./harness/expectRefusal');
const { takeLoggedErrors } = require('./harness/logger');
const { dumpDatabase, getDocument, getStatus, listDocuments } = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');

const ADDRESS = { location: AREAS.madhapur, addressText: 'Flat 402', landmark: 'Water tank' };
const driver = setUpBackend();

function deleteAccount(user) {
    return driver.callAction(user, 'deleteAccount');
}

describe('deletion', () => {
    test.each([
        ['assigned', driver.createAssignedJob],
        ['done_pending', driver.createDoneJob],
        ['disputed', driver.createDisputedJob],
    ])('is blocked for both sides while a task is %s', async (_, createJob) => {
        const { poster, helper } = await createJob();
        await expectRefusal(deleteAccount(poster), 'deletionBlocked');
        await expectRefusal(deleteAccount(helper), 'deletionBlocked');
    });

    test('cancels open tasks', async () => {
        const { poster, taskId, offerId } = await driver.createOfferedTask();
        await deleteAccount(poster);
        expect(await getStatus('tasks', taskId)).toBe('cancelled');
        expect(await getStatus('offers', offerId)).toBe('declined');
    });

    test('withdraws pending offers', async () => {
        const { helper, offerId } = await driver.createOfferedTask();
        await deleteAccount(helper);
        expect(await getStatus('offers', offerId)).toBe('withdrawn');
    });

    test('leaves no name, number, address or payout label in any document', async () => {
        const user = await driver.signUp({
            phone: '8123456789',
            name: 'Lakshmi Devi',
            skills: ['cook'],
        });
        await driver.savePayoutDetails(user);
        const { helper } = await driver.createCompletedJob({ poster: user, ...ADDRESS });
        const { offerId: threadId } = await driver.createCompletedJob({
            poster: helper,
            helper: user,
        });
        await driver.deliverMessage(user, threadId);
        await driver.submitReport(helper, user);
        await driver.runSchedules();
        await deleteAccount(user);

        const personalData = /Lakshmi|8123456789|Flat 402|Water tank|17\.4483\b|okaxis/;
        const remainingPaths = Object.entries(await dumpDatabase())
            .filter(
                ([path, data]) =>
                    !path.startsWith('fake') && personalData.test(JSON.stringify(data)),
            )
            .map(([path]) => path);
        expect(remainingPaths).toEqual([]);
    });

    test('removes uploaded files', async () => {
        const removeFile = jest.spyOn(driver.services.media, 'remove');
        const user = await driver.createUser();
        const url = await driver.createUpload(user);
        const taskId = await driver.postTask(user, { imageUrls: [url] });
        await deleteAccount(user);
        expect(removeFile.mock.calls.flat()).toEqual(listUploadUrls(url));
        expect((await getDocument('tasks', taskId)).imageUrls).toEqual([]);
    });

    test('keeps a file that the helper delivered', async () => {
        const { poster, helper, taskId } = await driver.createAssignedJob();
        const url = await driver.createUpload(helper, 'bin');
        await driver.sendEvent(helper, taskId, 'markDone', {
            files: [{ url, name: 'logo.svg', byteCount: 1 }],
        });
        await driver.sendEvent(poster, taskId, 'confirm');
        await deleteAccount(helper);
        expect(await listDocuments('uploads')).toMatchObject([{ url }]);
    });

    test('erases push tokens, read markers and notices', async () => {
        const { poster } = await driver.createOfferedTask();
        await driver.registerDevice(poster);
        await driver.saveReadMarker(poster, 'notices');
        await deleteAccount(poster);
        for (const collectionId of ['pushTokens', 'readMarkers', 'notices']) {
            expect(await listDocuments('users', poster.id, collectionId)).toEqual([]);
        }
    });

    test("erases an offer's message and voice note", async () => {
        const { helper, taskId, offerId } = await driver.createOfferedTask();
        const voiceUrl = await driver.createUpload(helper, 'm4a');
        await driver.makeOffer(helper, taskId, { message: 'I am Ravi', voiceUrl, voiceSecs: 7 });
        await deleteAccount(helper);
        expect(await getDocument('offers', offerId)).toMatchObject({ message: '', voiceUrl: null });
        expect(await listDocuments('uploads')).toEqual([]);
    });

    test('leaves no notice of a later message, review, payout or warning', async () => {
        const { poster, helper, taskId, offerId: threadId } = await driver.createCompletedJob();
        await deleteAccount(helper);
        await driver.deliverMessage(poster, threadId);
        await driver.callAction(poster, 'saveReview', { taskId, stars: 5, comment: '' });
        await driver.runSchedules();
        await driver.decideCase(await driver.submitReport(poster, helper), 'warn');
        await driver.deliverNotices(helper);
        expect(await listDocuments('users', helper.id, 'notices')).toEqual([]);
    });

    test('ends the sign-in', async () => {
        const user = await driver.signUp();
        await deleteAccount(user);
        await expect(getAuth().getUser(user.id)).rejects.toHaveProperty(
            'code',
            'auth/user-not-found',
        );
    });

    test('lets the number sign up as a new user', async () => {
        const user = await driver.createUser();
        await deleteAccount(user);
        expect((await driver.signUp({ phone: user.phone })).id).not.toBe(user.id);
    });

    test('gives support a contact number until owed money is settled', async () => {
        const { helper } = await driver.createCompletedJob();
        await deleteAccount(helper);
        const [supportCase] = await listDocuments('supportCases');
        expect(supportCase).toMatchObject({ amountPaise: 80000, contactPhone: helper.phone });
        await driver.decideCase(supportCase.id, 'settleManually');
        expect((await getDocument('supportCases', supportCase.id)).contactPhone).toBeNull();
    });

    test('refunds a payment that arrives afterwards', async () => {
        const { poster, order } = await driver.createCheckout();
        await deleteAccount(poster);
        await driver.services.payments.submitAttempt({ ...order, scenario: 'pay' });
        await driver.runSchedules();
        expect(await listDocuments('fakeTransfers')).toMatchObject([
            { kind: 'refund', amountPaise: 84000 },
        ]);
    });

    test('is completed by the scheduled job after a crash', async () => {
        const user = await driver.signUp();
        await driver.postTask(user, { imageUrls: [await driver.createUpload(user)] });
        await runWithCrash(driver.services.media, ['remove'], () => deleteAccount(user));
        expect(await listDocuments('uploads')).toHaveLength(1);
        await driver.advanceClock(5 * MINUTE_MS);
        expect(await listDocuments('uploads')).toEqual([]);
        expect(await listDocuments('deletions')).toEqual([]);
    });

    test('is completed by the scheduled job after an Auth failure', async () => {
        const user = await driver.signUp();
        jest.spyOn(getAuth(), 'deleteUser').mockRejectedValueOnce(new Error('Quota exceeded'));
        await deleteAccount(user);
        expect(takeLoggedErrors()).toMatchObject([{ cause: 'Quota exceeded' }]);
        await driver.advanceClock(5 * MINUTE_MS);
        await expect(getAuth().getUser(user.id)).rejects.toHaveProperty(
            'code',
            'auth/user-not-found',
        );
    });

    test('succeeds for a second request that was authorised before the first ended', async () => {
        const user = await driver.createUser();
        await deleteAccount(user);
        await expect(
            deletionActions.deleteAccount.run({}, { userId: user.id }),
        ).resolves.toBeUndefined();
    });
});

describe('the export', () => {
    test("holds the caller's account, tasks and payments", async () => {
        const { poster, taskId, paymentId } = await driver.createCompletedJob(ADDRESS);
        const { json } = await driver.callAction(poster, 'exportData');
        expect(JSON.parse(json)).toMatchObject({
            profile: { id: poster.id },
            account: [{ phone: poster.phone }, { id: 'earnings' }],
            postedTasks: [{ id: taskId, address: { addressText: 'Flat 402' } }],
            payments: [{ id: paymentId, createdAt: expect.stringMatching(/^2027-03-01T/) }],
        });
    });

    test("holds the caller's messages, reports, sanctions, blocks and devices", async () => {
        const { poster, helper, offerId: threadId } = await driver.createOfferedTask();
        const token = await driver.registerDevice(helper);
        await driver.deliverMessage(poster, threadId, 'Can you come?');
        await driver.deliverMessage(helper, threadId, 'Yes');
        await driver.saveReadMarker(helper, threadId);
        await driver.blockUser(helper, poster);
        await driver.submitReport(helper, poster);
        await driver.decideCase(await driver.submitReport(poster, helper), 'warn');
        const { json } = await driver.callAction(helper, 'exportData');
        expect(JSON.parse(json)).toMatchObject({
            account: [{ blockedIds: [poster.id] }, { id: 'earnings' }],
            threads: [{ id: threadId }],
            messagesSent: [{ text: 'Yes' }],
            readMarkers: [{ id: threadId }],
            reports: [{ reporterId: helper.id }],
            sanctions: [{ action: 'warn' }],
            pushTokens: [{ token }],
        });
    });

    test("holds neither the other side's number nor their address", async () => {
        const { poster, helper } = await driver.createCompletedJob(ADDRESS);
        const helperExport = await driver.callAction(helper, 'exportData');
        expect((await driver.callAction(poster, 'exportData')).json).not.toContain(helper.phone);
        expect(helperExport.json).not.toContain(poster.phone);
        expect(helperExport.json).not.toContain('Flat 402');
    });
});
