import { useEffect } from 'react';
import { getAccountPath, getProfileSource, updateAccount } from '../helpers/account';
import { listenToUserId, signOutUser } from '../helpers/auth';
import { listenToDocument, listenToReachability } from '../helpers/listeners';
import { listenToConnection, reconnectDatabase } from '../helpers/network';
import { useConnection, useIsOffline } from '../stores/connection';
import { setSessionUser, useSession, useUserId } from '../stores/session';
import { useSettings } from '../stores/settings';
import useRequestState from './useRequestState';

function handleConnectionChange(isConnected) {
    if (isConnected && !useConnection.getState().isConnected) {
        reconnectDatabase();
    }
    useConnection.setState({ isConnected });
}

function listenToSession(userId, onError) {
    const profilePath = getProfileSource(userId).path;
    const setReachable = (isServerReachable) => useConnection.setState({ isServerReachable });
    const unsubscribeFunctions = [
        listenToDocument(
            profilePath,
            (profile) =>
                profile && !profile.deleted ? useSession.setState({ profile }) : signOutUser(),
            onError,
        ),
        listenToDocument(
            getAccountPath(userId),
            (account) => account && useSession.setState({ account }),
            onError,
        ),
        listenToReachability(profilePath, setReachable, onError),
    ];
    return () => {
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        setReachable(true);
    };
}

// The server writes SMS and push texts in the account's language.
function useLanguageSync() {
    const userId = useUserId();
    const language = useSettings((settings) => settings.language);
    const hasAccount = useSession((session) => Boolean(session.account));
    const isOffline = useIsOffline();
    useEffect(() => {
        if (hasAccount && !isOffline && useSession.getState().account.language !== language) {
            // A failure is retried on the next reconnection or launch.
            updateAccount(userId, { language }).catch(() => {});
        }
    }, [userId, language, hasAccount, isOffline]);
}

/** Keeps the session and connection stores current. Returns `{ error, retry }`. */
export default function useSessionSync() {
    const { request, state, updateState, retry } = useRequestState(useUserId());
    useEffect(() => listenToUserId(setSessionUser), []);
    useEffect(() => listenToConnection(handleConnectionChange), []);
    useEffect(
        () =>
            request.input
                ? listenToSession(request.input, (error) => updateState({ error }))
                : undefined,
        [request, updateState],
    );
    useLanguageSync();
    return { error: state.error, retry };
}
