import { MEDIA_FORMATS, listUploadUrls } from '../functions/domain/media';
import { getService } from '../services';
import { callAction } from './callable';

// An attachment is { id, url, uri?, thumbnailUri?, extension?, secs? }. `uri` is the local file
// of a new attachment, and `url` is null until that file is uploaded.

export function toAttachment(url) {
    return { id: url, url };
}

export function toVoiceAttachments({ voiceUrl, voiceSecs }) {
    return voiceUrl ? [{ ...toAttachment(voiceUrl), secs: voiceSecs }] : [];
}

export function getUploadedUrls(attachments) {
    return attachments.map(({ url }) => url).filter(Boolean);
}

export function getUploadedVoiceNote([attachment]) {
    return attachment?.url ? { url: attachment.url, secs: attachment.secs } : null;
}

/** Returns the voice fields of an offer or message. */
export function toVoiceFields(attachments) {
    const note = getUploadedVoiceNote(attachments);
    return { voiceUrl: note?.url ?? null, voiceSecs: note?.secs ?? null };
}

/** Returns the media details of a task event. */
export function toEventMedia({ photos, documents }) {
    return {
        imageUrls: getUploadedUrls(photos),
        files: documents
            .filter(({ url }) => url)
            .map(({ url, name, byteCount }) => ({ url, name, byteCount })),
    };
}

/** Returns the URI to load for a stored `url`, or null if it is outside the media store. */
export function resolveMediaUrl(url) {
    return getService('mediaStore').resolveUrl(url);
}

/** Uploads the local file of an attachment, after any thumbnail, and returns its URL. */
export async function uploadAttachment({ uri, thumbnailUri, extension }, onProgress) {
    const mediaStore = getService('mediaStore');
    const { contentType } = MEDIA_FORMATS[extension];
    const {
        targets: [target, thumbnailTarget],
    } = await callAction('tasks', 'createUpload', { extension });
    if (thumbnailTarget) {
        await mediaStore.upload({ uri: thumbnailUri, contentType, target: thumbnailTarget });
    }
    return mediaStore.upload({ uri, contentType, target, onProgress });
}

/** Removes an upload that was never attached. The server removes it later if this fails. */
export function discardUpload(url) {
    return Promise.allSettled(
        listUploadUrls(url).map((fileUrl) => getService('mediaStore').remove(fileUrl)),
    );
}
