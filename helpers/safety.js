import { arrayRemove, arrayUnion } from 'firebase/firestore';
import { updateAccount } from './account';
import { callAction } from './callable';

export function blockUser(userId, targetId) {
    return updateAccount(userId, { blockedIds: arrayUnion(targetId) });
}

export function unblockUser(userId, targetId) {
    return updateAccount(userId, { blockedIds: arrayRemove(targetId) });
}

export function submitReport({ targetId, subject, taskId, reason, text = '' }) {
    return callAction('support', 'submitReport', { targetId, subject, taskId, reason, text });
}

export function getSanctionSource(userId, sanctionId) {
    return { path: `users/${userId}/sanctions/${sanctionId}` };
}

export function submitAppeal(sanctionId, text) {
    return callAction('support', 'submitAppeal', { sanctionId, text });
}
