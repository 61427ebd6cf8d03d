import { useCallback } from 'react';
import { getCompositeId } from '../functions/domain/ids';
import { getMessagesSource, getThreadSource } from '../helpers/chat';
import { enablePush } from '../helpers/push';
import { enqueueOutboxItem, useOutboxItems } from '../stores/outbox';
import { useUserId } from '../stores/session';
import useDocument from './useDocument';
import useLiveList from './useLiveList';
import useReadMarker from './useReadMarker';

function toQueuedMessage({ values, queuedAt, ...item }, senderId) {
    const [photo] = values.photos;
    const [voiceNote] = values.voiceNotes;
    return {
        ...item,
        ...values,
        senderId,
        createdAt: queuedAt,
        imageUri: photo?.thumbnailUri,
        voiceUri: voiceNote?.uri,
        voiceSecs: voiceNote?.secs,
    };
}

/** The messages of a thread, newest first. The user's own have a delivery `status`. */
export default function useThread(taskId, helperId) {
    const userId = useUserId();
    const threadId = getCompositeId(taskId, helperId);
    const { data: thread } = useDocument(getThreadSource(threadId));
    const list = useLiveList(getMessagesSource(threadId));
    const storedMessages = list.items ?? [];
    const queuedItems = useOutboxItems(threadId).filter(
        (item) => !storedMessages.some(({ id }) => id === item.id),
    );

    const otherId = thread?.members.find((memberId) => memberId !== userId);
    const getReadTime = (memberId) => thread?.readTimes[memberId] ?? 0;
    const newestReceivedTime = storedMessages.find(
        ({ senderId }) => senderId !== userId,
    )?.createdAt;
    useReadMarker(threadId, newestReceivedTime > getReadTime(userId) && newestReceivedTime);

    const hasWritten = storedMessages.some(({ senderId }) => senderId === userId);
    const enqueueMessage = useCallback(
        (values) => {
            enqueueOutboxItem({ targetId: threadId, values });
            if (!hasWritten) {
                enablePush(userId);
            }
        },
        [threadId, userId, hasWritten],
    );

    function addStatus(message) {
        const status = message.createdAt <= getReadTime(otherId) ? 'seen' : 'sent';
        return message.senderId === userId ? { ...message, status } : message;
    }

    return {
        threadId,
        list,
        messages: [
            ...queuedItems.map((item) => toQueuedMessage(item, userId)).reverse(),
            ...storedMessages.map(addStatus),
        ],
        enqueueMessage,
    };
}
