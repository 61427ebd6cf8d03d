const logger = require('firebase-functions/logger');
const { AREAS } = require('../../dev/sample/areas');
const { LANGUAGES } = require('../../functions/domain/languages');
const { SERVER_LOCALES } = require('../../functions/locales');
const { listDocuments, listNotices } = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();
const { push } = driver.services;

/** Returns an offered task whose poster has one notice and the push `token`. */
async function createNotifiedPoster() {
    const job = await driver.createOfferedTask({ title: 'A/C & "fan" <b>' });
    return { ...job, token: await driver.registerDevice(job.poster) };
}

describe('a push', () => {
    test.each(LANGUAGES)("is sent once, in the recipient's language %s", async (language) => {
        const { poster, taskId, token } = await createNotifiedPoster();
        await driver.updateAccount(poster, { language });
        await driver.deliverNotices(poster);
        const expectedBody = SERVER_LOCALES[language].notices.offerMade
            .replace('{{amount, rupees}}', '₹800')
            .replace('{{title}}', 'A/C & "fan" <b>');
        expect(await push.takePushes({ token })).toMatchObject([
            { body: expectedBody, data: { userId: poster.id, link: `task/${taskId}` } },
        ]);
    });

    test('is sent once by two concurrent triggers', async () => {
        const { poster, token } = await createNotifiedPoster();
        const [event] = await driver.listNoticeEvents(poster);
        await Promise.all([event, event].map(driver.functions.noticeWritten.run));
        expect(await push.takePushes({ token })).toHaveLength(1);
    });

    test('goes to the five newest devices', async () => {
        const { poster, token: oldestToken } = await createNotifiedPoster();
        const tokens = [oldestToken];
        while (tokens.length < 6) {
            driver.clock.advance(1);
            tokens.push(await driver.registerDevice(poster));
        }
        await driver.deliverNotices(poster);
        const pushesByDevice = await Promise.all(tokens.map((token) => push.takePushes({ token })));
        expect(pushesByDevice.map(({ length }) => length)).toEqual([0, 1, 1, 1, 1, 1]);
    });

    test('drops only the dead token', async () => {
        const { poster, token } = await createNotifiedPoster();
        await push.revokeToken({ token: await driver.registerDevice(poster) });
        await driver.deliverNotices(poster);
        expect(await listDocuments('users', poster.id, 'pushTokens')).toMatchObject([{ token }]);
    });

    test('holds no phone number, address or start code', async () => {
        const job = await driver.createAssignedJob({
            location: AREAS.madhapur,
            addressText: 'Flat 402',
        });
        await driver.startJob(job);
        const bodies = [];
        for (const user of [job.poster, job.helper]) {
            const token = await driver.registerDevice(user);
            await driver.deliverNotices(user);
            bodies.push(...(await push.takePushes({ token })).map(({ body }) => body));
        }
        expect(bodies).toHaveLength(4);
        expect(bodies.join()).not.toMatch(/\d{4}|Flat 402/);
    });
});

describe('a failed push', () => {
    let poster;
    beforeEach(async () => {
        ({ poster } = await createNotifiedPoster());
        jest.spyOn(push, 'send').mockRejectedValue(new Error(`No route to ${poster.phone}`));
        await driver.deliverNotices(poster);
    });

    test('leaves the notice and the token', async () => {
        expect(await listNotices(poster, 'offerMade')).toHaveLength(1);
        expect(await listDocuments('users', poster.id, 'pushTokens')).toHaveLength(1);
    });

    test("is logged once, without the adapter's message", () => {
        expect(logger.warn.mock.calls).toEqual([
            [
                'Push send failed',
                { userId: poster.id, noticeId: expect.any(String), errorName: 'Error' },
            ],
        ]);
    });
});
