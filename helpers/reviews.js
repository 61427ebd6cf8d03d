import { getCompositeId } from '../functions/domain/ids';
import { MAX_STARS } from '../functions/domain/reviewSchema';
import { callAction } from './callable';

export const STAR_VALUES = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

export function getReviewSource(taskId, authorId) {
    return { path: `reviews/${getCompositeId(taskId, authorId)}` };
}

export function getReceivedReviewsSource(userId) {
    return {
        path: 'reviews',
        filters: [
            ['toId', '==', userId],
            ['isHidden', '==', false],
        ],
        order: [['createdAt', 'desc']],
        pageSize: 10,
        retention: 'recent',
    };
}

export function saveReview(taskId, { stars, comment }) {
    return callAction('tasks', 'saveReview', { taskId, stars, comment });
}
