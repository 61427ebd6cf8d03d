const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');
const { parseMediaUrl } = require('../domain/media');
const { getEffectiveStatus } = require('../domain/taskStates');
const { IDLE_STATUSES, escalateTransfer } = require('../ledger/transfers');
const { removeUpload } = require('../media/cleanup');
const {
    forEachRecord,
    getAccountRef,
    getCollection,
    getContactRef,
    getRecord,
    getRef,
    runTransaction,
} = require('../runtime/database');
const { createDueJob } = require('../runtime/jobs');
const { getNow } = require('../runtime/time');
const { applyTaskEvent } = require('../tasks/applyTaskEvent');
const { BLANK_ACCOUNT } = require('./createAccount');

const ERASED_SUBCOLLECTIONS = ['pushTokens', 'notices', 'readMarkers'];

function erasePostedTask({ id: taskId }) {
    return runTransaction(async (transaction) => {
        const task = await transaction.get(getRef('tasks', taskId));
        if (getEffectiveStatus(task, getNow()) === 'open') {
            await applyTaskEvent(transaction, task, { event: 'cancel', role: 'poster' });
        }
        transaction.update(getRef('tasks', taskId), {
            description: '',
            imageUrls: [],
            voiceUrl: null,
            voiceSecs: null,
        });
        transaction.update(getContactRef(taskId), {
            lat: null,
            lng: null,
            addressText: '',
            landmark: '',
            posterPhone: null,
        });
    });
}

function eraseOffer(offer) {
    const statusChange = offer.status === 'pending' ? { status: 'withdrawn' } : {};
    return getRef('offers', offer.id).update({
        message: '',
        voiceUrl: null,
        voiceSecs: null,
        ...statusChange,
    });
}

// The title of a case with a target is that user's name.
function eraseCaseTarget({ id, kind }) {
    const statusChange = kind === 'sanction' ? { status: 'closed' } : {};
    return getRef('supportCases', id).update({ title: '', ...statusChange });
}

// A delivered file stays, because the poster paid for it. removeUnusedUploads takes any other.
async function eraseUpload(upload) {
    if (parseMediaUrl(upload.url).extension !== 'bin') {
        await removeUpload(upload);
    }
}

function escalateUnpaidTransfers(userId, contactPhone) {
    const unpaidQuery = getCollection('transfers')
        .where('userId', '==', userId)
        .where('status', 'in', [...IDLE_STATUSES, 'sending']);
    return forEachRecord(unpaidQuery, ({ id }) =>
        runTransaction(async (transaction) => {
            const transfer = await transaction.get(getRef('transfers', id));
            if (transfer.status !== 'arrived') {
                await escalateTransfer(transaction, transfer, { contactPhone });
            }
        }),
    );
}

async function deleteAuthUser(userId) {
    try {
        await getAuth().deleteUser(userId);
    } catch (error) {
        if (error.code !== 'auth/user-not-found') {
            throw error;
        }
    }
}

/** Erases the data of a user who is marked as deleted. Every step is idempotent. */
async function eraseAccount(userId) {
    const { phone, inviteCode } = await getRecord(getAccountRef(userId));
    await forEachRecord(getCollection('tasks').where('posterId', '==', userId), erasePostedTask);
    await forEachRecord(getCollection('offers').where('helperId', '==', userId), eraseOffer);
    await forEachRecord(getCollection('tasks').where('helperId', '==', userId), (task) =>
        getContactRef(task.id).update({ helperPhone: null }),
    );
    await forEachRecord(
        getCollection('supportCases').where('targetId', '==', userId),
        eraseCaseTarget,
    );
    if (phone) {
        await escalateUnpaidTransfers(userId, phone);
    }
    if (inviteCode) {
        await getRef('inviteCodes', inviteCode).delete();
    }
    await getAccountRef(userId).update({ ...BLANK_ACCOUNT, phone: null });
    for (const collectionId of ERASED_SUBCOLLECTIONS) {
        await getFirestore().recursiveDelete(getCollection('users', userId, collectionId));
    }
    await deleteAuthUser(userId);
    await forEachRecord(getCollection('uploads').where('ownerId', '==', userId), eraseUpload);
    await getRef('deletions', userId).delete();
}

const resumeDeletions = createDueJob('deletions', 'resumeAt', eraseAccount);

module.exports = { eraseAccount, resumeDeletions };
