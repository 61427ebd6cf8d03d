const { MINUTE_MS } = require('../../functions/domain/durations');
const { getCompositeId } = require('../../functions/domain/ids');
const { getRef } = require('../../functions/runtime/database');
const { WRITE_LIMITS } = require('../../functions/runtime/mutes');
const { getDocument } = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();
let helper;
let taskId;
beforeEach(async () => {
    helper = await driver.createUser();
    taskId = await driver.postTask(await driver.createUser());
});

/** Records writes of kind `name` until one is left. */
function seedWriteCounter(name, nowMs = driver.clock.now()) {
    const writes = Array.from({ length: WRITE_LIMITS[name].maxCount - 1 }, (_, index) => ({
        documentId: `seeded${index}`,
        time: nowMs - 1,
    }));
    return getRef('rateLimits', `${name}_${helper.id}`).set({ writes });
}

function sendMessage() {
    return driver.deliverMessage(helper, getCompositeId(taskId, helper.id));
}

async function getMutedUntil() {
    return (await getDocument('users', helper.id)).mutedUntil;
}

describe.each([
    ['message', sendMessage],
    ['offer', () => driver.makeOffer(helper, taskId)],
])('the %s limit', (name, write) => {
    test('allows its last write and mutes on the next', async () => {
        await seedWriteCounter(name);
        await write();
        expect(await getMutedUntil()).toBeUndefined();
        await write();
        expect(await getMutedUntil()).toEqual(expect.any(Date));
    });

    test('ignores writes before its window', async () => {
        await seedWriteCounter(name);
        driver.clock.advance(WRITE_LIMITS[name].windowMs);
        await write();
        await write();
        expect(await getMutedUntil()).toBeUndefined();
    });
});

test('each message of a batch counts, though they share one time', async () => {
    await seedWriteCounter('message');
    const content = { text: 'Hello', createdAt: new Date(driver.clock.now()) };
    await driver.sendMessage(helper, getCompositeId(taskId, helper.id), content);
    await driver.sendMessage(helper, getCompositeId(taskId, helper.id), content);
    expect(await getMutedUntil()).toEqual(expect.any(Date));
});

test('a mute ends ten minutes after the newest write, whatever trigger repeats', async () => {
    await seedWriteCounter('message');
    const earlierEvent = await sendMessage();
    const newestWriteMs = (await sendMessage()).data.get('createdAt').toMillis();
    await driver.functions.messageCreated.run(earlierEvent);
    expect(await getMutedUntil()).toEqual(new Date(newestWriteMs + 10 * MINUTE_MS));
});

test('the repeated trigger of a write before the window causes no mute', async () => {
    const oldEvent = await sendMessage();
    driver.clock.advance(2 * WRITE_LIMITS.message.windowMs);
    await seedWriteCounter('message');
    await sendMessage();
    await driver.functions.messageCreated.run(oldEvent);
    expect(await getMutedUntil()).toBeUndefined();
});

describe('the setting limit', () => {
    async function getSettingsMutedUntil() {
        return (await getDocument('users', helper.id)).settingsMutedUntil;
    }

    // These writes are timed by Firestore, which does not follow the fake clock.
    beforeEach(async () => {
        await seedWriteCounter('setting', Date.now());
        await driver.updateAccount(helper, { language: 'hi' });
    });

    test('allows its last write', async () => {
        expect(await getSettingsMutedUntil()).toBeUndefined();
    });

    test.each([
        ['profile', () => driver.updateProfile(helper, { name: 'Ravi' })],
        ['account', () => driver.updateAccount(helper, { language: 'te' })],
        ['read marker', () => driver.saveReadMarker(helper, 'notices')],
        ['push token', () => driver.registerDevice(helper)],
    ])('mutes on one more write to the %s', async (_, write) => {
        await write();
        expect(await getSettingsMutedUntil()).toEqual(expect.any(Date));
    });

    test("ignores the server's writes", async () => {
        await driver.updateProfile(helper, { jobsDone: 1 });
        await driver.updateAccount(helper, { credits: 2 });
        expect(await getSettingsMutedUntil()).toBeUndefined();
    });
});
