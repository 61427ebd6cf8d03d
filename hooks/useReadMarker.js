import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { saveReadMarker } from '../helpers/notices';
import { useIsOffline } from '../stores/connection';
import { useUserId } from '../stores/session';
import useIsForeground from './useIsForeground';

/** Marks everything up to `newestUnreadTime` as read while the user sees the screen. */
export default function useReadMarker(markerId, newestUnreadTime) {
    const userId = useUserId();
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const isOffline = useIsOffline();
    useEffect(() => {
        if (newestUnreadTime && isFocused && isForeground && !isOffline) {
            // After a failure the items stay unread, and the next visit marks them.
            saveReadMarker(userId, markerId, newestUnreadTime).catch(() => {});
        }
    }, [userId, markerId, newestUnreadTime, isFocused, isForeground, isOffline]);
}
