import { serverTimestamp } from 'firebase/firestore';
import { RequestError } from '../functions/domain/RequestError';
import { getCompositeId } from '../functions/domain/ids';
import { commitWrites, getDocumentRef } from './database';

const EMPTY_OFFER = { message: '', voiceUrl: null, voiceSecs: null, availableAt: null };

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

/** The pending offers of `helperId`, then the declined ones. */
export function getMadeOffersSource(helperId) {
    return {
        path: 'offers',
        filters: [
            ['helperId', '==', helperId],
            ['status', 'in', ['pending', 'declined']],
        ],
        order: [
            ['status', 'desc'],
            ['updatedAt', 'desc'],
        ],
        pageSize: 10,
        retention: 'pinned',
    };
}

/** Makes an offer, or with `isEdit` changes `fields` of the pending one. */
export function saveOffer({ task, helperId, isEdit }, fields) {
    const offerRef = getDocumentRef(getOfferSource(task.id, helperId).path);
    return commitWrites(async (transaction) => {
        const earlierOffer = (await transaction.get(offerRef)).data();
        if (earlierOffer?.status === 'pending' && !isEdit) {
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
