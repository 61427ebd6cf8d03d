const { releaseUploads } = require('../media/uploads');
const { addNotice, getNoticeRef } = require('../notices/notices');
const { getCollection, getRef, runTransaction } = require('../runtime/database');
const { countDirectWrite } = require('../runtime/mutes');
const { getNow } = require('../runtime/time');

const DECLINE_NOTICE_TYPES = { assign: 'offerDeclined', edit: 'offerTaskEdited' };

function getPendingOffersQuery(taskId) {
    return getCollection('offers').where('taskId', '==', taskId).where('status', '==', 'pending');
}

/** Accepts the pending offer of `task.helperId`, if any, and declines the others. */
async function closePendingOffers(transaction, task, event) {
    for (const offer of await transaction.list(getPendingOffersQuery(task.id))) {
        const isAccepted = offer.helperId === task.helperId;
        transaction.update(getRef('offers', offer.id), {
            status: isAccepted ? 'accepted' : 'declined',
            updatedAt: getNow(),
        });
        if (!isAccepted) {
            addNotice(transaction, offer.helperId, {
                type: DECLINE_NOTICE_TYPES[event] ?? 'offerTaskClosed',
                values: { title: task.title },
                link: `task/${task.id}`,
            });
        }
    }
}

async function notifyPosterOfOffer(transaction, task, offer) {
    const noticeId = `offer_${offer.id}`;
    const values = { title: task.title, amount: offer.amountPaise, revision: offer.taskRevision };
    const notice = await transaction.get(getNoticeRef(task.posterId, noticeId));
    if (notice?.values.amount !== values.amount || notice?.values.revision !== values.revision) {
        addNotice(transaction, task.posterId, {
            id: noticeId,
            type: 'offerMade',
            values,
            link: `task/${task.id}`,
        });
    }
}

/** Updates the task's offer count and notifies its poster. Returns the offer if it is pending. */
async function refreshOffer(transaction, offerId) {
    const offer = await transaction.get(getRef('offers', offerId));
    const task = offer && (await transaction.get(getRef('tasks', offer.taskId)));
    if (task?.status !== 'open') {
        return null;
    }
    const offerCount = await transaction.count(getPendingOffersQuery(task.id));
    if (offerCount !== task.offerCount) {
        transaction.update(getRef('tasks', task.id), { offerCount });
    }
    if (offer.status !== 'pending') {
        return null;
    }
    await notifyPosterOfOffer(transaction, task, offer);
    return offer;
}

/** Handles a write to an offer. It uses the current state, so repeats and reordering are safe. */
async function handleOfferWritten({ params, data: { before, after } }) {
    const previousVoiceUrl = before.get('voiceUrl');
    if (previousVoiceUrl && previousVoiceUrl !== after.get('voiceUrl')) {
        await runTransaction((transaction) => releaseUploads(transaction, [previousVoiceUrl]));
    }
    const pendingOffer = await runTransaction((transaction) =>
        refreshOffer(transaction, params.offerId),
    );
    if (pendingOffer) {
        await countDirectWrite('offer', pendingOffer.helperId, {
            documentId: pendingOffer.id,
            writtenAt: pendingOffer.updatedAt,
        });
    }
}

module.exports = { closePendingOffers, handleOfferWritten };
