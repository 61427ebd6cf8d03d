import { RequestError } from '../functions/domain/RequestError';
import { TERMS_VERSION } from '../functions/domain/legal';
import { createUserStore, resetUserStores } from './persistedStore';

/** Saved, so that the app opens on Home before Firebase has reached the network. */
export const useSession = createUserStore('session', {
    userId: null,
    profile: null,
    account: null,
});

/** Erases everything of the previous user when the user changes. `userId` is null if signed out. */
export function setSessionUser(userId) {
    if (userId !== useSession.getState().userId) {
        resetUserStores();
        useSession.setState({ userId });
    }
}

/** Returns 'signedOut', 'loading', 'needsConsent', 'needsProfile' or 'ready'. */
export function getSessionStatus({ userId, profile, account }) {
    if (!userId) {
        return 'signedOut';
    }
    if (!profile?.id || !account?.id) {
        return 'loading';
    }
    if (account.termsVersion < TERMS_VERSION) {
        return 'needsConsent';
    }
    return profile.name && account.homeNames ? 'ready' : 'needsProfile';
}

/** The rules refuse without a reason, so this names the causes that the app can know. */
export function assertCanWrite() {
    const { suspended, mutedUntil } = useSession.getState().profile;
    if (suspended) {
        throw new RequestError('accountSuspended');
    }
    if (mutedUntil > Date.now()) {
        throw new RequestError('muted');
    }
}

export function assertCanChangeSettings() {
    if (useSession.getState().profile.settingsMutedUntil > Date.now()) {
        throw new RequestError('settingsMuted');
    }
}

export function useUserId() {
    return useSession((session) => session.userId);
}

export function useAccount() {
    return useSession((session) => session.account);
}
