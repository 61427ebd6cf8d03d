const { coverCells } = require('../domain/geo');
const { getAccountRef, getRef, runTransaction } = require('../runtime/database');
const { getNow } = require('../runtime/time');

const ONLINE_CELL = 'online';

function getAlertKey(category, cell) {
    return `${category}:${cell}`;
}

function listTaskAlertKeys(task) {
    const cells = task.mode === 'online' ? [ONLINE_CELL] : task.geohashPrefixes;
    return cells.map((cell) => getAlertKey(task.category, cell));
}

/**
 * Rebuilds the subscription of `userId` from their current profile and account. Its `keys` pair
 * each skill with each cell of the user's radius, so one query finds a task's candidates.
 */
function refreshAlertSubscription(userId) {
    const subscriptionRef = getRef('alertSubscriptions', userId);
    return runTransaction(async (transaction) => {
        const [user, account, subscription] = await Promise.all([
            transaction.get(getRef('users', userId)),
            transaction.get(getAccountRef(userId)),
            transaction.get(subscriptionRef),
        ]);
        const { alerts, blockedIds, homeLat: lat, homeLng: lng } = account;
        if (
            user.deleted ||
            user.suspended ||
            user.skills.length === 0 ||
            !alerts.isAvailable ||
            lat === null
        ) {
            transaction.delete(subscriptionRef);
            return;
        }
        const cells = [
            ...coverCells({ lat, lng }, alerts.radiusKm),
            ...(alerts.includesOnline ? [ONLINE_CELL] : []),
        ];
        transaction.set(subscriptionRef, {
            keys: user.skills.flatMap((skill) => cells.map((cell) => getAlertKey(skill, cell))),
            home: { lat, lng },
            alerts,
            blockedIds,
            queuedAt: subscription?.queuedAt ?? getNow(),
        });
    });
}

module.exports = { listTaskAlertKeys, refreshAlertSubscription };
