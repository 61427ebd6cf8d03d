const { addNotice, getNoticeRef } = require('../notices/notices');
const { getCollection, getRecord, getRef, runTransaction } = require('../runtime/database');
const { countDirectWrite, countSettingWrite } = require('../runtime/mutes');

const MAX_UNREAD_COUNT = 99;

/** Returns what `readerId` has not read of the messages that `senderId` sent in a thread. */
async function getReadState(transaction, { threadId, earlierThread }, readerId, senderId) {
    const marker = await transaction.get(getRef('users', readerId, 'readMarkers', threadId));
    // Deleting an account erases its markers, which must not make seen messages unread.
    const readAt = marker?.readAt ?? new Date(earlierThread?.readTimes[readerId] ?? 0);
    const unreadQuery = getCollection('threads', threadId, 'messages')
        .where('senderId', '==', senderId)
        .where('createdAt', '>', readAt)
        .orderBy('createdAt', 'desc');
    const [unreadCount, [newestUnread]] = await Promise.all([
        transaction.count(unreadQuery.limit(MAX_UNREAD_COUNT)),
        transaction.list(unreadQuery.limit(1)),
    ]);
    return {
        readerId,
        readTime: readAt.getTime(),
        unreadCount,
        newestUnreadId: newestUnread?.id ?? null,
    };
}

// A thread has at most one notice per member, which exists while they have unread messages.
function updateMessageNotice(transaction, thread, { readerId, newestUnreadId, unreadCount }) {
    const id = `chat_${thread.taskId}_${thread.helperId}`;
    if (newestUnreadId) {
        addNotice(transaction, readerId, {
            id,
            type: 'message',
            values: { title: thread.taskTitle, count: unreadCount },
            link: `chat/${thread.taskId}/${thread.helperId}`,
        });
    } else {
        transaction.delete(getNoticeRef(readerId, id));
    }
}

/** Recomputes a thread from its messages and read markers, so repeats and reordering are safe. */
async function refreshThread(transaction, threadId) {
    const [taskId, helperId] = threadId.split('_');
    const [task, earlierThread, [lastMessage]] = await Promise.all([
        // The poster never changes, so this read takes no lock on the task.
        getRecord(getRef('tasks', taskId)),
        transaction.get(getRef('threads', threadId)),
        transaction.list(
            getCollection('threads', threadId, 'messages').orderBy('createdAt', 'desc').limit(1),
        ),
    ]);
    if (!lastMessage) {
        return;
    }
    const { posterId } = task;
    const readStates = await Promise.all([
        getReadState(transaction, { threadId, earlierThread }, posterId, helperId),
        getReadState(transaction, { threadId, earlierThread }, helperId, posterId),
    ]);
    const mapByReader = (field) =>
        Object.fromEntries(readStates.map((state) => [state.readerId, state[field]]));
    const { createdAt: lastMessageAt, ...lastMessageContent } = lastMessage;
    const thread = {
        taskId,
        taskTitle: task.title,
        posterId,
        helperId,
        members: [posterId, helperId],
        lastMessage: lastMessageContent,
        lastMessageAt,
        readTimes: mapByReader('readTime'),
        unreadCounts: mapByReader('unreadCount'),
        newestUnreadIds: mapByReader('newestUnreadId'),
        unreadBy: readStates
            .filter(({ unreadCount }) => unreadCount > 0)
            .map(({ readerId }) => readerId),
    };
    transaction.set(getRef('threads', threadId), thread);
    readStates
        .filter(
            (state) =>
                state.newestUnreadId !== (earlierThread?.newestUnreadIds[state.readerId] ?? null),
        )
        .forEach((state) => updateMessageNotice(transaction, thread, state));
}

async function handleMessageCreated({ params: { threadId }, data: snapshot }) {
    await runTransaction((transaction) => refreshThread(transaction, threadId));
    await countDirectWrite('message', snapshot.get('senderId'), {
        documentId: snapshot.id,
        writtenAt: snapshot.get('createdAt').toDate(),
    });
}

async function handleReadMarkerWritten(event) {
    const { markerId } = event.params;
    // The inbox also has a marker, whose id is not composite.
    if (markerId.includes('_')) {
        await runTransaction((transaction) => refreshThread(transaction, markerId));
    }
    await countSettingWrite(event);
}

module.exports = { handleMessageCreated, handleReadMarkerWritten };
