const { isDeepStrictEqual } = require('node:util');
const { releaseUploads } = require('../media/uploads');
const { runTransaction } = require('../runtime/database');
const { countSettingWrite } = require('../runtime/mutes');
const { refreshAlertSubscription } = require('../tasks/alertSubscriptions');

// The fields that firestore.rules lets the owner write.
const OWNER_PROFILE_FIELDS = ['name', 'photoUrl', 'skills'];
const OWNER_ACCOUNT_FIELDS = [
    'language',
    'homeLat',
    'homeLng',
    'homeNames',
    'alerts',
    'blockedIds',
    'termsAcceptedAt',
];

function hasChanged({ before, after }, fieldNames) {
    return fieldNames.some((name) => !isDeepStrictEqual(before.get(name), after.get(name)));
}

async function handleProfileUpdated(event) {
    const { params, data: change } = event;
    const previousPhotoUrl = change.before.get('photoUrl');
    if (previousPhotoUrl && hasChanged(change, ['photoUrl'])) {
        await runTransaction((transaction) => releaseUploads(transaction, [previousPhotoUrl]));
    }
    if (hasChanged(change, ['skills', 'deleted', 'suspended'])) {
        await refreshAlertSubscription(params.userId);
    }
    if (hasChanged(change, OWNER_PROFILE_FIELDS)) {
        await countSettingWrite(event);
    }
}

async function handleAccountUpdated(event) {
    const { params, data: change } = event;
    if (hasChanged(change, ['homeLat', 'homeLng', 'alerts', 'blockedIds'])) {
        await refreshAlertSubscription(params.userId);
    }
    if (hasChanged(change, OWNER_ACCOUNT_FIELDS)) {
        await countSettingWrite(event);
    }
}

module.exports = { handleAccountUpdated, handleProfileUpdated };
