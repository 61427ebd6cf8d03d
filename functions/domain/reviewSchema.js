const { z } = require('zod');
const { DAY_MS } = require('./durations');

const MAX_STARS = 5;
const MAX_COMMENT_LENGTH = 500;
const REVIEW_EDIT_WINDOW_MS = 7 * DAY_MS;

const reviewSchema = z.object({
    stars: z.int().min(1, 'starsRequired').max(MAX_STARS, 'starsRequired'),
    comment: z.string().trim().max(MAX_COMMENT_LENGTH, 'commentTooLong'),
});

function isReviewEditable(createdAtMs, nowMs) {
    return nowMs < createdAtMs + REVIEW_EDIT_WINDOW_MS;
}

module.exports = {
    MAX_STARS,
    REVIEW_EDIT_WINDOW_MS,
    isReviewEditable,
    reviewSchema,
};
