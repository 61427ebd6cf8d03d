import { getRandomBytes } from 'expo-crypto';
import { serverTimestamp } from 'firebase/firestore';
import { INVITE_CODE_LENGTH, createInviteCode } from '../functions/domain/inviteCode';
import { TERMS_VERSION } from '../functions/domain/legal';
import { callAction } from './callable';
import { commitWrites, getDocumentRef } from './database';
import { shareTextFile } from './sharing';

export function getProfileSource(userId) {
    return { path: `users/${userId}`, retention: 'recent' };
}

export function getAccountPath(userId) {
    return `users/${userId}/private/account`;
}

/** Returns the home area of `account` as a location, or null before Profile Setup. */
export function getHomeLocation({ homeLat, homeLng, homeNames }) {
    return homeNames ? { lat: homeLat, lng: homeLng, areaNames: homeNames } : null;
}

export function saveProfile(userId, { name, photoUrl, skills, home }) {
    return commitWrites((transaction) => {
        transaction.update(getDocumentRef(getProfileSource(userId).path), {
            name,
            photoUrl,
            skills,
        });
        transaction.update(getDocumentRef(getAccountPath(userId)), {
            homeLat: home.lat,
            homeLng: home.lng,
            homeLabel: home.areaNames.en,
            homeNames: home.areaNames,
        });
    });
}

export function updateAccount(userId, fields) {
    return commitWrites((transaction) =>
        transaction.update(getDocumentRef(getAccountPath(userId)), fields),
    );
}

export function acceptTerms(userId) {
    return updateAccount(userId, {
        termsVersion: TERMS_VERSION,
        termsAcceptedAt: serverTimestamp(),
    });
}

export function reserveInviteCode() {
    const inviteCode = createInviteCode(getRandomBytes(INVITE_CODE_LENGTH));
    return callAction('accounts', 'reserveInviteCode', { inviteCode });
}

export async function downloadOwnData() {
    const { json } = await callAction('accounts', 'exportData');
    await shareTextFile({ fileName: 'sameep-data.json', mimeType: 'application/json', text: json });
}

export function deleteAccount() {
    return callAction('accounts', 'deleteAccount');
}
