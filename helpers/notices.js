import { Timestamp } from 'firebase/firestore';
import { commitWrites, getDocumentRef } from './database';

export const INBOX_MARKER_ID = 'notices';

export function getNoticesSource(userId) {
    return {
        path: `users/${userId}/notices`,
        order: [['createdAt', 'desc']],
        pageSize: 10,
        retention: 'pinned',
    };
}

export function getReadMarkerSource(userId, markerId) {
    return { path: `users/${userId}/readMarkers/${markerId}`, retention: 'pinned' };
}

/** `readAtMs` is the server time of the newest item read, so the phone's clock has no effect. */
export function saveReadMarker(userId, markerId, readAtMs) {
    const markerRef = getDocumentRef(getReadMarkerSource(userId, markerId).path);
    return commitWrites((transaction) =>
        transaction.set(markerRef, { readAt: Timestamp.fromMillis(Math.ceil(readAtMs)) }),
    );
}
