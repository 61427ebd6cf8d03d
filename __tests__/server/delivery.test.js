const { DAY_MS, HOUR_MS } = require('../../functions/domain/durations');
const { expectRefusal } = require('./harness/expectRefusal');
const { getStatus, listDocuments, listNotices } = require('./harness/records');
const { ISSUE } = require('./harness/scenarios');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();

describe('a delivered file', () => {
    async function deliverFile({ helper, taskId }, url) {
        const file = { url, name: 'logo.svg', byteCount: 2048 };
        await driver.sendEvent(helper, taskId, 'markDone', { text: 'The logo', files: [file] });
        return file;
    }

    test('is on the timeline with its note', async () => {
        const job = await driver.createAssignedJob();
        const file = await deliverFile(job, await driver.createUpload(job.helper, 'bin'));
        const entries = await listDocuments('tasks', job.taskId, 'events');
        expect(entries.find(({ event }) => event === 'markDone').details).toEqual({
            text: 'The logo',
            imageUrls: [],
            files: [file],
        });
    });

    test('is not removed as unused', async () => {
        const job = await driver.createAssignedJob();
        const { url } = await deliverFile(job, await driver.createUpload(job.helper, 'bin'));
        await driver.advanceClock(15 * DAY_MS);
        expect(await listDocuments('uploads')).toMatchObject([{ url, checkAt: null }]);
    });

    test("cannot be another user's upload", async () => {
        const job = await driver.createAssignedJob();
        await expectRefusal(
            deliverFile(job, await driver.createUpload(job.poster, 'bin')),
            'mediaUnavailable',
        );
    });

    test('cannot be on another host', async () => {
        const job = await driver.createAssignedJob();
        await expectRefusal(
            deliverFile(job, `https://other.example/${job.helper.id}/upload1.bin`),
            'mediaUnavailable',
        );
    });
});

describe('a change request', () => {
    const requestChanges = ({ poster, taskId }) =>
        driver.sendEvent(poster, taskId, 'requestChanges', ISSUE);

    test('is allowed twice', async () => {
        const job = await driver.createDoneJob();
        for (let index = 0; index < 2; index += 1) {
            await requestChanges(job);
            await driver.sendEvent(job.helper, job.taskId, 'markDone');
        }
        await expectRefusal(requestChanges(job), 'eventNotAllowed');
    });

    test('stops the 72 hours', async () => {
        const job = await driver.createDoneJob();
        await requestChanges(job);
        await driver.advanceClock(72 * HOUR_MS);
        expect(await getStatus('tasks', job.taskId)).toBe('assigned');
    });

    test('restarts the 72 hours on redelivery', async () => {
        const job = await driver.createDoneJob();
        driver.clock.advance(70 * HOUR_MS);
        await requestChanges(job);
        await driver.sendEvent(job.helper, job.taskId, 'markDone');
        await driver.advanceClock(71 * HOUR_MS);
        expect(await getStatus('tasks', job.taskId)).toBe('done_pending');
        await driver.advanceClock(HOUR_MS);
        expect(await getStatus('tasks', job.taskId)).toBe('completed');
    });

    test('moves a passed due time two days ahead', async () => {
        const job = await driver.createDoneJob();
        driver.clock.advance(70 * HOUR_MS);
        await requestChanges(job);
        await driver.advanceClock(3 * DAY_MS - HOUR_MS);
        expect(await listNotices(job.helper, 'remindOverdue')).toEqual([]);
        await driver.advanceClock(HOUR_MS);
        expect(await listNotices(job.helper, 'remindOverdue')).toHaveLength(1);
    });

    test('is refused after 72 hours, before the scheduled job has run', async () => {
        const job = await driver.createDoneJob();
        driver.clock.advance(72 * HOUR_MS);
        await expectRefusal(requestChanges(job), 'eventNotAllowed');
    });
});
