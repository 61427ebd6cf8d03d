import { serverTimestamp } from 'firebase/firestore';
import { RequestError } from '../functions/domain/RequestError';
import { getCompositeId } from '../functions/domain/ids';
import { commitWrites, getDocumentRef } from './database';

const EMPTY_OFFER = { message: '', voiceUrl: null, voiceSecs: null, availableAt: null };
const MADE_OFFER_PAGE_SIZES = { pending: 10, declined: 3 };

export function getOfferSource(taskId, helperId) {
    return { path: `offers/${getCompositeId(taskId, helperId)}`, retention: 'recent' };
}

/** The offers that the poster of `task` sees, cheapest first. */
export function getReceivedOffersSource(task) {
    return {
        path: 'offers',
        filters: [
            ['taskId', '==', task.id],
            ['posterId', '==', task.posterId],
            ['status', 'in', task.status === 'open' ? ['pending'] : ['accepted', 'declined']],
        ],
        order: [['amountPaise', 'asc']],
        pageSize: 30,
    };
}

/** The offers of `helperId` with `status` ('pending' or 'declined'), newest first. */
export function getMadeOffersSource(helperId, status) {
    return {
        path: 'offers',
        filters: [
            ['helperId', '==', helperId],
            ['status', '==', status],
        ],
        order: [['updatedAt', 'desc']],
        pageSize: MADE_OFFER_PAGE_SIZES[status],
        retention: 'pinned',
    };
}

/** Makes an offer, or with `isEdit` changes `fields` of the pending one. */
export function saveOffer({ task, helperId, isEdit }, fields) {
    const offerRef = getDocumentRef(getOfferSource(task.id, helperId).path);
    return commitWrites(async (transaction) => {
        const earlierOffer = (await transaction.get(offerRef)).data();
        // The same amount is a retry of this write, whose reply was lost.
        const isRetry = earlierOffer?.amountPaise === fields.amountPaise;
        if (earlierOffer?.status === 'pending' && !isEdit && !isRetry) {
            throw new RequestError('offerExists');
        }
        transaction.set(offerRef, {
            ...EMPTY_OFFER,
            ...earlierOffer,
            ...fields,
            taskId: task.id,
            posterId: task.posterId,
            taskRevision: task.revision,
            helperId,
            status: 'pending',
            createdAt: earlierOffer?.createdAt ?? serverTimestamp(),
            updatedAt: serverTimestamp(),
        });
    });
}

export function withdrawOffer({ taskId, helperId }) {
    const offerRef = getDocumentRef(getOfferSource(taskId, helperId).path);
    return commitWrites((transaction) =>
        transaction.update(offerRef, { status: 'withdrawn', updatedAt: serverTimestamp() }),
    );
}
