import { getUploadedUrls, toEventMedia, toVoiceFields } from './attachments';
import { sendMessage } from './chat';
import { sendTaskEvent } from './tasks';

/** The fields of an outbox item's `values` that hold attachments. */
export const ATTACHMENT_FIELDS = ['photos', 'voiceNotes', 'documents'];

/** Sends an outbox item whose attachments are uploaded. Its id makes a repeat harmless. */
export function deliverOutboxItem({ id, targetId, event, values }, senderId) {
    const { text, photos, voiceNotes, phraseKey = null, phraseValue = null } = values;
    if (event) {
        return sendTaskEvent({
            taskId: targetId,
            requestId: id,
            event,
            details: { text, ...toEventMedia(values) },
        });
    }
    return sendMessage(
        { threadId: targetId, messageId: id, senderId },
        {
            text,
            phraseKey,
            phraseValue,
            imageUrl: getUploadedUrls(photos)[0] ?? null,
            ...toVoiceFields(voiceNotes),
        },
    );
}
