const { RequestError } = require('../domain/RequestError');
const { idSchema } = require('../domain/fieldSchemas');
const { getCompositeId } = require('../domain/ids');
const { isReviewEditable, reviewSchema } = require('../domain/reviewSchema');
const { getTaskRole } = require('../domain/taskStates');
const { addNotice } = require('../notices/notices');
const { getRef, runTransaction } = require('../runtime/database');
const { consumeRateLimit } = require('../runtime/rateLimits');
const { getNow } = require('../runtime/time');

async function adjustRating(transaction, userId, starsDelta, countDelta) {
    const user = await transaction.get(getRef('users', userId));
    const ratingSum = user.ratingSum + starsDelta;
    const ratingCount = user.ratingCount + countDelta;
    const ratingAvg = ratingCount === 0 ? 0 : ratingSum / ratingCount;
    transaction.update(getRef('users', userId), { ratingSum, ratingCount, ratingAvg });
}

/** Hides or restores a review. A hidden review does not count in the rating. */
async function setReviewHidden(transaction, reviewId, isHidden) {
    const review = await transaction.get(getRef('reviews', reviewId));
    if (review.isHidden !== isHidden) {
        const sign = isHidden ? -1 : 1;
        transaction.update(getRef('reviews', reviewId), { isHidden });
        await adjustRating(transaction, review.toId, sign * review.stars, sign);
    }
}

function saveReview({ taskId, stars, comment }, { userId }) {
    const reviewRef = getRef('reviews', getCompositeId(taskId, userId));
    return runTransaction(async (transaction) => {
        const [task, review] = await Promise.all([
            transaction.get(getRef('tasks', taskId)),
            transaction.get(reviewRef),
            consumeRateLimit(transaction, 'review', userId),
        ]);
        const fromRole = task && getTaskRole(task, userId);
        if (!fromRole || task.status !== 'completed') {
            throw new RequestError('reviewNotAllowed');
        }
        const toId = fromRole === 'poster' ? task.helperId : task.posterId;

        if (review?.isHidden) {
            throw new RequestError('reviewHidden');
        }
        if (review) {
            if (!isReviewEditable(review.createdAt.getTime(), getNow().getTime())) {
                throw new RequestError('reviewLocked');
            }
            transaction.update(reviewRef, { stars, comment });
            await adjustRating(transaction, toId, stars - review.stars, 0);
            return;
        }
        transaction.set(reviewRef, {
            taskId,
            category: task.category,
            fromId: userId,
            fromRole,
            toId,
            stars,
            comment,
            isHidden: false,
            createdAt: getNow(),
        });
        await adjustRating(transaction, toId, stars, 1);
        addNotice(transaction, toId, {
            type: 'reviewReceived',
            values: { title: task.title, stars },
            link: `user/${toId}`,
        });
    });
}

const reviewActions = {
    saveReview: {
        access: 'active',
        schema: reviewSchema.extend({ taskId: idSchema }),
        run: saveReview,
    },
};

module.exports = { reviewActions, setReviewHidden };
