const { isDeepStrictEqual } = require('node:util');
const { releaseUploads } = require('../media/uploads');
const { runTransaction } = require('../runtime/database');
const { refreshAlertSubscription } = require('../tasks/alertSubscriptions');

function hasChanged({ before, after }, fieldNames) {
    return fieldNames.some((name) => !isDeepStrictEqual(before.get(name), after.get(name)));
}

async function handleProfileUpdated({ params, data: change }) {
    const previousPhotoUrl = change.before.get('photoUrl');
    if (previousPhotoUrl && hasChanged(change, ['photoUrl'])) {
        await runTransaction((transaction) => releaseUploads(transaction, [previousPhotoUrl]));
    }
    if (hasChanged(change, ['skills', 'deleted', 'suspended'])) {
        await refreshAlertSubscription(params.userId);
    }
}

async function handleAccountUpdated({ params, data: change }) {
    if (hasChanged(change, ['homeLat', 'homeLng', 'alerts', 'blockedIds'])) {
        await refreshAlertSubscription(params.userId);
    }
}

module.exports = { handleAccountUpdated, handleProfileUpdated };
