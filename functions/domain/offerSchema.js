const { z } = require('zod');
const { createFutureTimeSchema } = require('./eventSchemas');
const { amountTextSchema } = require('./fieldSchemas');

const MAX_OFFER_MESSAGE_LENGTH = 300;
const MAX_PENDING_OFFERS = 100;

// firestore.rules repeats these limits, because a helper writes the offer document directly.
function createOfferFormSchema(getNow) {
    return z.object({
        amountPaise: amountTextSchema,
        message: z.string().trim().max(MAX_OFFER_MESSAGE_LENGTH, 'offerMessageTooLong'),
        availableAt: createFutureTimeSchema(getNow).nullable(),
    });
}

module.exports = { MAX_OFFER_MESSAGE_LENGTH, MAX_PENDING_OFFERS, createOfferFormSchema };
