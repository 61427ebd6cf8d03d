const { runWithCrash } = require('../../dev/backend/runWithCrash');
const { DAY_MS } = require('../../functions/domain/durations');
const { getThumbnailUrl, listUploadUrls, parseMediaUrl } = require('../../functions/domain/media');
const { getRef } = require('../../functions/runtime/database');
const { expectRefusal } = require('./harness/expectRefusal');
const { listDocuments } = require('./harness/records');
const { ISSUE } = require('./harness/scenarios');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();
const { media } = driver.services;
let poster;
let url;

beforeEach(async () => {
    jest.spyOn(media, 'remove');
    poster = await driver.createUser();
    url = await driver.createUpload(poster);
});

function listRemovedUrls() {
    return media.remove.mock.calls.flat();
}

test("an image and its thumbnail are stored under the uploader's id", async () => {
    const { targets } = await driver.callAction(poster, 'createUpload', { extension: 'jpg' });
    expect(parseMediaUrl(targets[0].url).ownerId).toBe(poster.id);
    expect(targets[1].url).toBe(getThumbnailUrl(targets[0].url));
});

describe('attaching is refused', () => {
    test("for another user's upload on a task", async () => {
        await expectRefusal(
            driver.postTask(await driver.createUser(), { imageUrls: [url] }),
            'mediaUnavailable',
        );
    });

    test("for another user's upload on a statement", async () => {
        const { helper, taskId } = await driver.createAssignedJob({ poster });
        await expectRefusal(
            driver.sendEvent(helper, taskId, 'raiseIssue', { ...ISSUE, imageUrls: [url] }),
            'mediaUnavailable',
        );
    });

    test('for the same path on another host', async () => {
        const imageUrls = [`https://other.example${new URL(url).pathname}`];
        await expectRefusal(driver.postTask(poster, { imageUrls }), 'mediaUnavailable');
    });

    test('once the removal of the upload has begun', async () => {
        await runWithCrash(media, ['remove'], () => driver.advanceClock(14 * DAY_MS));
        await expectRefusal(driver.postTask(poster, { imageUrls: [url] }), 'mediaUnavailable');
    });
});

describe('clean-up', () => {
    test('removes an unattached upload after 14 days', async () => {
        await driver.advanceClock(13 * DAY_MS);
        expect(listRemovedUrls()).toEqual([]);
        await driver.advanceClock(DAY_MS);
        expect(listRemovedUrls()).toEqual(listUploadUrls(url));
        expect(await listDocuments('uploads')).toEqual([]);
    });

    test('keeps a task image, a voice note, a statement photo and a profile photo', async () => {
        const voiceNote = { url: await driver.createUpload(poster, 'm4a'), secs: 7 };
        const { taskId } = await driver.createAssignedJob({ poster, imageUrls: [url], voiceNote });
        await driver.sendEvent(poster, taskId, 'raiseIssue', {
            ...ISSUE,
            imageUrls: [await driver.createUpload(poster)],
        });
        await getRef('users', poster.id).update({ photoUrl: await driver.createUpload(poster) });
        await driver.advanceClock(14 * DAY_MS);
        expect(listRemovedUrls()).toEqual([]);
    });

    test('removes an image that an edit dropped', async () => {
        const taskId = await driver.postTask(poster, { imageUrls: [url] });
        await driver.saveTask({ poster, taskId });
        await driver.runSchedules();
        expect(listRemovedUrls()).toEqual(listUploadUrls(url));
    });

    test('keeps a dropped image that another task shows', async () => {
        await driver.postTask(poster, { imageUrls: [url] });
        const taskId = await driver.postTask(poster, { imageUrls: [url] });
        await driver.saveTask({ poster, taskId });
        await driver.runSchedules();
        expect(listRemovedUrls()).toEqual([]);
    });

    test('removes a replaced profile photo once when the trigger is delivered twice', async () => {
        const userRef = getRef('users', poster.id);
        await userRef.update({ photoUrl: url });
        const before = await userRef.get();
        await userRef.update({ photoUrl: null });
        const event = {
            params: { userId: poster.id },
            data: { before, after: await userRef.get() },
        };
        for (let index = 0; index < 2; index += 1) {
            await driver.functions.profileUpdated.run(event);
            await driver.runSchedules();
        }
        expect(listRemovedUrls()).toEqual(listUploadUrls(url));
    });

    test('a voice note is removed when its offer drops it', async () => {
        const { helper, taskId } = await driver.createOfferedTask();
        const voiceUrl = await driver.createUpload(helper, 'm4a');
        await driver.makeOffer(helper, taskId, { voiceUrl, voiceSecs: 7 });
        await driver.makeOffer(helper, taskId);
        await driver.runSchedules();
        expect(listRemovedUrls()).toEqual([voiceUrl]);
    });
});
