import { parseSharedLink } from '../helpers/links';
import { createPersistedStore } from './persistedStore';
import { getSessionStatus, useSession } from './session';

/** What a shared link asked for, kept through sign-in, a restart and Profile Setup. */
export const usePendingLinks = createPersistedStore('pendingLinks', { taskId: '', inviteCode: '' });

/** Keeps `url` if the navigator cannot open it yet. */
export function deferLink(url) {
    const link = parseSharedLink(url);
    const status = getSessionStatus(useSession.getState());
    if (link?.kind === 'task' && status !== 'ready') {
        usePendingLinks.setState({ taskId: link.id });
    } else if (link?.kind === 'invite' && status === 'signedOut') {
        usePendingLinks.setState({ inviteCode: link.id });
    }
}
