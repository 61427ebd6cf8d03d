import { SECOND_MS } from '../functions/domain/durations';
import { getRetryDelayMs } from '../helpers/backoff';
import { createId } from '../helpers/database';
import { toRequestError } from '../helpers/errors';
import { ATTACHMENT_FIELDS, deliverOutboxItem } from '../helpers/outboxDelivery';
import { isOffline, useConnection } from './connection';
import { createUserStore } from './persistedStore';
import { assertCanWrite, useSession } from './session';
import { trackUpload } from './uploads';

const EMPTY_VALUES = { text: '', photos: [], voiceNotes: [], documents: [] };
// 'signedOut': when a token refresh fails, the Functions SDK sends the call without a token.
const TRANSIENT_REASONS = ['network', 'timeout', 'busy', 'signedOut', 'uploadFailed', 'unknown'];
const MAX_FAILURE_COUNT = 8;
const OFFLINE_RETRY_DELAY_MS = 10 * SECOND_MS;
// A sent item stays until the listener has had time to deliver the server's copy.
const SENT_ITEM_LIFETIME_MS = 5 * SECOND_MS;

/**
 * Messages and task events that wait for a connection, oldest first. An item is
 * { id, targetId, event?, values, status: 'pending' | 'sent' | 'refused', reason?, queuedAt }.
 */
const useOutbox = createUserStore('outbox', { items: [] });

let isFlushing = false;
let retryTimeoutId;

function updateItem(id, fields) {
    useOutbox.setState(({ items }) => ({
        items: items.map((item) => (item.id === id ? { ...item, ...fields } : item)),
    }));
}

export function removeOutboxItem(id) {
    useOutbox.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
}

// Saves each URL as it arrives, so that a retry does not upload the file again.
async function uploadAttachments(item) {
    let { values } = item;
    for (const field of ATTACHMENT_FIELDS) {
        for (const attachment of values[field].filter(({ url }) => !url)) {
            const url = await trackUpload(attachment);
            values = {
                ...values,
                [field]: values[field].map((other) =>
                    other.id === attachment.id ? { ...other, url } : other,
                ),
            };
            updateItem(item.id, { values });
        }
    }
    return { ...item, values };
}

/** Returns false if the queue must wait, which keeps the later items behind this one. */
async function sendItem(item) {
    const { userId } = useSession.getState();
    try {
        if (!item.event) {
            assertCanWrite();
        }
        await deliverOutboxItem(await uploadAttachments(item), userId);
        updateItem(item.id, { status: 'sent' });
        setTimeout(() => removeOutboxItem(item.id), SENT_ITEM_LIFETIME_MS);
        return true;
    } catch (error) {
        const { reason, values: reasonValues } = toRequestError(error);
        // A failure while offline says nothing about the item, so it does not count.
        const isDisconnected = isOffline(useConnection.getState());
        const failureCount = isDisconnected ? 0 : item.failureCount + 1;
        if (TRANSIENT_REASONS.includes(reason) && failureCount < MAX_FAILURE_COUNT) {
            updateItem(item.id, { failureCount });
            retryTimeoutId = setTimeout(
                flushOutbox,
                isDisconnected ? OFFLINE_RETRY_DELAY_MS : getRetryDelayMs(failureCount),
            );
            return false;
        }
        updateItem(item.id, { status: 'refused', reason, reasonValues });
        return true;
    }
}

/** Sends the pending items one at a time. */
export async function flushOutbox() {
    if (isFlushing) {
        return;
    }
    isFlushing = true;
    clearTimeout(retryTimeoutId);
    const findNextItem = () =>
        useOutbox.getState().items.find(({ status }) => status === 'pending');
    let item = findNextItem();
    while (item && (await sendItem(item))) {
        item = findNextItem();
    }
    isFlushing = false;
}

/** `targetId` is the task of `event`, or without `event` the thread of a message. */
export function enqueueOutboxItem({ targetId, event, values }) {
    const item = {
        id: createId(),
        targetId,
        event,
        values: { ...EMPTY_VALUES, ...values },
        status: 'pending',
        failureCount: 0,
        queuedAt: Date.now(),
    };
    useOutbox.setState(({ items }) => ({ items: [...items, item] }));
    flushOutbox();
}

export function retryOutboxItem(id) {
    updateItem(id, { status: 'pending', failureCount: 0 });
    flushOutbox();
}

/** Removes the sent items whose timer ended with the previous process. */
export function removeSentItems() {
    useOutbox.setState(({ items }) => ({ items: items.filter(({ status }) => status !== 'sent') }));
}

export function useOutboxItems(targetId) {
    return useOutbox((outbox) => outbox.items).filter((item) => item.targetId === targetId);
}
