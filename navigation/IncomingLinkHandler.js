import usePushSync from '../hooks/usePushSync';
import usePendingTaskLink from './usePendingTaskLink';

/**
 * Opens a deferred link or a tapped notification. Render it after the navigator: an action from
 * the mount effect of a screen runs before the navigator's own effect, which discards it.
 */
export default function IncomingLinkHandler() {
    usePendingTaskLink();
    usePushSync();
    return null;
}
