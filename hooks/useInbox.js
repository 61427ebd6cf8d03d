import { INBOX_MARKER_ID, getNoticesSource, getReadMarkerSource } from '../helpers/notices';
import { useUserId } from '../stores/session';
import useDocument from './useDocument';
import useLiveList from './useLiveList';

export default function useInbox() {
    const userId = useUserId();
    const list = useLiveList(getNoticesSource(userId));
    const { data: marker } = useDocument(getReadMarkerSource(userId, INBOX_MARKER_ID));
    const readAt = marker === undefined ? Infinity : (marker?.readAt ?? 0);
    const unreadNotices = list.items?.filter((notice) => notice.createdAt > readAt) ?? [];
    return { ...list, readAt, unreadNotices };
}
