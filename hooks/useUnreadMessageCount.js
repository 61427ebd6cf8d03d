import { getUnreadThreadsSource } from '../helpers/chat';
import { useUserId } from '../stores/session';
import useLiveList from './useLiveList';

export default function useUnreadMessageCount() {
    const userId = useUserId();
    const { items = [] } = useLiveList(getUnreadThreadsSource(userId));
    return items.reduce((sum, thread) => sum + thread.unreadCounts[userId], 0);
}
