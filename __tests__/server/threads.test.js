const { getCompositeId } = require('../../functions/domain/ids');
const { createCopies, getDocument, listDocuments, listNotices } = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();
let poster;
let helper;
let taskId;
let threadId;
beforeEach(async () => {
    [poster, helper] = await Promise.all([driver.createUser(), driver.createUser()]);
    taskId = await driver.postTask(poster);
    threadId = getCompositeId(taskId, helper.id);
});

function getThread() {
    return getDocument('threads', threadId);
}

describe('a thread', () => {
    test('is created by its first message', async () => {
        await driver.deliverMessage(helper, threadId, 'Which tap?');
        expect(await getThread()).toMatchObject({
            taskId,
            taskTitle: 'Fix a leaking tap',
            members: [poster.id, helper.id],
            lastMessage: { senderId: helper.id, text: 'Which tap?' },
            unreadBy: [poster.id],
        });
    });

    test("counts each member's unread messages", async () => {
        for (const sender of [helper, helper, poster]) {
            await driver.deliverMessage(sender, threadId);
        }
        expect((await getThread()).unreadCounts).toEqual({ [poster.id]: 2, [helper.id]: 1 });
    });

    test('stops counting at 99', async () => {
        const event = await driver.createMessageEvent(helper, threadId);
        await createCopies(`threads/${threadId}/messages`, 100, event.data.data());
        await driver.functions.messageCreated.run(event);
        expect((await getThread()).unreadCounts[poster.id]).toBe(99);
    });

    test('counts only the messages after the read marker', async () => {
        const readAt = (await driver.deliverMessage(helper, threadId)).data.get('createdAt');
        await driver.deliverMessage(helper, threadId);
        await driver.saveReadMarker(poster, threadId, readAt);
        expect(await getThread()).toMatchObject({
            unreadCounts: { [poster.id]: 1 },
            readTimes: { [poster.id]: readAt.toMillis() },
        });
    });

    test('is unchanged by the late repeat of an earlier trigger', async () => {
        const messageEvent = await driver.deliverMessage(helper, threadId, 'First');
        const markerEvent = await driver.saveReadMarker(poster, threadId);
        await driver.deliverMessage(helper, threadId, 'Second');
        const getState = () => Promise.all([getThread(), listNotices(poster, 'message')]);
        const state = await getState();
        await driver.functions.messageCreated.run(messageEvent);
        await driver.functions.readMarkerWritten.run(markerEvent);
        expect(await getState()).toEqual(state);
    });

    test('has nothing unread when the marker precedes the trigger of the message', async () => {
        const event = await driver.createMessageEvent(helper, threadId);
        await driver.saveReadMarker(poster, threadId);
        await driver.functions.messageCreated.run(event);
        expect((await getThread()).unreadBy).toEqual([]);
    });

    test('is not created by a read marker', async () => {
        await driver.saveReadMarker(poster, threadId);
        await driver.saveReadMarker(poster, 'notices');
        expect(await listDocuments('threads')).toEqual([]);
    });

    test('keeps a message seen after its reader is deleted', async () => {
        await driver.deliverMessage(poster, threadId);
        const markerEvent = await driver.saveReadMarker(helper, threadId);
        const thread = await getThread();
        await driver.callAction(helper, 'deleteAccount');
        await driver.functions.readMarkerWritten.run(markerEvent);
        expect(await getThread()).toEqual(thread);
    });
});

describe('the notice of a thread', () => {
    test('collapses its unread messages', async () => {
        await driver.deliverMessage(helper, threadId);
        await driver.deliverMessage(helper, threadId);
        expect(await listNotices(poster, 'message')).toMatchObject([
            { values: { count: 2 }, link: `chat/${taskId}/${helper.id}` },
        ]);
        expect(await listNotices(helper, 'message')).toEqual([]);
    });

    test("is apart from that of another helper's thread", async () => {
        const otherHelper = await driver.createUser();
        await driver.deliverMessage(helper, threadId);
        await driver.deliverMessage(otherHelper, getCompositeId(taskId, otherHelper.id));
        expect(await listNotices(poster, 'message')).toHaveLength(2);
    });

    test('is removed when the thread is read', async () => {
        await driver.deliverMessage(helper, threadId);
        await driver.saveReadMarker(poster, threadId);
        expect(await listNotices(poster, 'message')).toEqual([]);
    });

    test('is pushed once per message, under one collapse key and without its text', async () => {
        const token = await driver.registerDevice(poster);
        for (const text of ['Call 8123456789', 'I am at Flat 402']) {
            const event = await driver.deliverMessage(helper, threadId, text);
            await driver.deliverNotices(poster);
            await driver.functions.messageCreated.run(event);
            await driver.deliverNotices(poster);
        }
        const collapseKey = `chat_${threadId}`;
        expect(await driver.services.push.takePushes({ token })).toMatchObject([
            { collapseKey, body: '1 new message about “Fix a leaking tap”.' },
            { collapseKey, body: '2 new messages about “Fix a leaking tap”.' },
        ]);
    });
});
