import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { getService } from '../services';
import { callAction } from './callable';
import { i18n } from './i18n';
import { unregisterFromPush } from './push';

export function sendSignInCode({ phone, inviteCode }) {
    return callAction('accounts', 'sendSignInCode', { phone, inviteCode, language: i18n.language });
}

/** Signs in. Returns what became of the invite code: a key under `referral`, or null. */
export async function signInWithCode({ phone, inviteCode, code }) {
    const input = { phone, inviteCode, code, language: i18n.language };
    const { token, referral } = await callAction('accounts', 'verifySignInCode', input);
    await signInWithCustomToken(getService('firebase').auth, token);
    return referral;
}

export async function signOutUser() {
    const { auth } = getService('firebase');
    if (auth.currentUser) {
        await unregisterFromPush(auth.currentUser.uid);
    }
    await signOut(auth);
}

export function listenToUserId(onChange) {
    return onAuthStateChanged(getService('firebase').auth, (user) => onChange(user?.uid ?? null));
}

export async function fetchHasSupportRole() {
    const { auth } = getService('firebase');
    await auth.authStateReady();
    // A forced refresh would restart every Firestore listener, which reads its documents again.
    const { claims } = await auth.currentUser.getIdTokenResult();
    return claims.support === true;
}
