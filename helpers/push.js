import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { serverTimestamp } from 'firebase/firestore';
import { getService } from '../services';
import { commitWrites, getDocumentRef } from './database';

// A token can contain "/", so its hash is the document id.
async function getTokenRef(userId, token) {
    const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
    return getDocumentRef(`users/${userId}/pushTokens/${tokenHash}`);
}

async function saveToken(userId) {
    const token = await getService('pushService').getToken();
    if (token) {
        const tokenRef = await getTokenRef(userId, token);
        await commitWrites((transaction) =>
            transaction.set(tokenRef, { token, updatedAt: serverTimestamp() }),
        );
    }
}

async function deleteSavedToken(userId) {
    const token = await getService('pushService').getToken();
    if (token) {
        const tokenRef = await getTokenRef(userId, token);
        await commitWrites((transaction) => transaction.delete(tokenRef));
    }
}

// The functions below never reject: a push failure must fail nothing else, and the next launch
// registers again.

export function registerForPush(userId) {
    return saveToken(userId).catch(() => {});
}

/** Asks for the permission. Call it after an action whose answer the user will wait for. */
export function enablePush(userId) {
    return getService('pushService')
        .requestPermission()
        .then(() => saveToken(userId))
        .catch(() => {});
}

export async function unregisterFromPush(userId) {
    await deleteSavedToken(userId).catch(() => {});
    // If the document could not be deleted, the server drops it when the token proves dead.
    await getService('pushService')
        .deleteToken()
        .catch(() => {});
}
