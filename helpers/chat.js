import { serverTimestamp } from 'firebase/firestore';
import { RequestError } from '../functions/domain/RequestError';
import { EMPTY_MESSAGE } from '../functions/domain/messages';
import { commitWrites, fetchRecord, getDocumentRef } from './database';

export function getThreadsSource(userId) {
    return {
        path: 'threads',
        filters: [['members', 'array-contains', userId]],
        order: [['lastMessageAt', 'desc']],
        pageSize: 15,
        retention: 'pinned',
    };
}

/** Enough unread threads for a badge that stops at "9+". */
export function getUnreadThreadsSource(userId) {
    return {
        path: 'threads',
        filters: [['unreadBy', 'array-contains', userId]],
        pageSize: 10,
        retention: 'pinned',
    };
}

export function getThreadSource(threadId) {
    return { path: `threads/${threadId}`, retention: 'chat' };
}

export function getMessagesSource(threadId) {
    return {
        path: `threads/${threadId}/messages`,
        order: [['createdAt', 'desc']],
        pageSize: 30,
        retention: 'chat',
    };
}

/** Creates the message `messageId`. Sending the same id again succeeds and adds nothing. */
export async function sendMessage({ threadId, messageId, senderId }, content) {
    const path = `${getMessagesSource(threadId).path}/${messageId}`;
    const message = { ...EMPTY_MESSAGE, ...content, senderId, createdAt: serverTimestamp() };
    try {
        await commitWrites((transaction) => transaction.set(getDocumentRef(path), message));
    } catch (error) {
        if (error.code !== 'permission-denied') {
            throw error;
        }
        // Messages are create-only, so the rules also refuse the repeat of a delivered one.
        if (!(await fetchRecord(path))) {
            throw new RequestError('messageRefused');
        }
    }
}
