const { captureChange } = require('../../../dev/backend/createDriver');
const { EMPTY_MESSAGE } = require('../../../functions/domain/messages');
const { getAccountRef, getCollection, getRef } = require('../../../functions/runtime/database');
const { createRandomId } = require('../../../functions/runtime/randomId');

/** Creates the writes that have a trigger. Delivery is at least once, so each trigger runs twice. */
function createTriggers({ functions, services: { clock } }) {
    async function deliverTwice(triggerName, event) {
        await functions[triggerName].run(event);
        await functions[triggerName].run(event);
        return event;
    }

    async function updateProfile(user, fields) {
        const data = await captureChange(getRef('users', user.id), (ref) => ref.update(fields));
        return deliverTwice('profileUpdated', { params: { userId: user.id }, data });
    }

    async function updateAccount(user, fields) {
        const data = await captureChange(getAccountRef(user.id), (ref) => ref.update(fields));
        return deliverTwice('accountUpdated', { params: { userId: user.id }, data });
    }

    function blockUser(user, target) {
        return updateAccount(user, { blockedIds: [target.id] });
    }

    /** Writes a message and returns its trigger event, undelivered. */
    async function createMessageEvent(sender, threadId, text = 'Hello') {
        const ref = getRef('threads', threadId, 'messages', createRandomId());
        await ref.set({
            ...EMPTY_MESSAGE,
            text,
            senderId: sender.id,
            createdAt: new Date(clock.now()),
        });
        return { params: { threadId }, data: await ref.get() };
    }

    async function deliverMessage(sender, threadId, text) {
        return deliverTwice('messageCreated', await createMessageEvent(sender, threadId, text));
    }

    async function saveReadMarker(user, markerId, readAt = new Date(clock.now())) {
        const markerRef = getRef('users', user.id, 'readMarkers', markerId);
        const data = await captureChange(markerRef, (ref) => ref.set({ readAt }));
        return deliverTwice('readMarkerWritten', { params: { userId: user.id, markerId }, data });
    }

    /** Returns the push token of a new device of `user`. */
    async function registerDevice(user) {
        const token = createRandomId();
        const tokenRef = getRef('users', user.id, 'pushTokens', createRandomId());
        const updatedAt = new Date(clock.now());
        const data = await captureChange(tokenRef, (ref) => ref.set({ token, updatedAt }));
        await deliverTwice('pushTokenWritten', { params: { userId: user.id }, data });
        return token;
    }

    function deliverTaskCreated(taskId) {
        return deliverTwice('taskCreated', { params: { taskId } });
    }

    /** Returns the trigger event of the latest write to each notice of `user`, undelivered. */
    async function listNoticeEvents(user) {
        const { docs } = await getCollection('users', user.id, 'notices').get();
        return docs.map((after) => ({
            params: { userId: user.id, noticeId: after.id },
            data: { after },
        }));
    }

    async function deliverNotices(user) {
        for (const event of await listNoticeEvents(user)) {
            await deliverTwice('noticeWritten', event);
        }
    }

    return {
        blockUser,
        createMessageEvent,
        deliverMessage,
        deliverNotices,
        deliverTaskCreated,
        listNoticeEvents,
        registerDevice,
        saveReadMarker,
        updateAccount,
        updateProfile,
    };
}

module.exports = { createTriggers };
