// The app imports zod only through functions/domain. An ES import of it would bundle a second copy.
const { z } = require('zod');
const { createFutureTimeSchema, statementSchema } = require('./eventSchemas');
const { amountTextSchema } = require('./fieldSchemas');
const { inviteCodeSchema } = require('./inviteCode');
const { oneTimeCodeSchema } = require('./oneTimeCode');
const { mobileSchema } = require('./phone');

const phoneFormSchema = z.object({
    phone: mobileSchema,
    inviteCode: z.preprocess((text) => text.trim() || null, inviteCodeSchema.nullable()),
});
const codeFormSchema = z.object({ code: oneTimeCodeSchema });
const appealFormSchema = z.object({ text: statementSchema });
const decisionFormSchema = z.object({
    decision: z.string('decisionRequired'),
    text: statementSchema,
});

function createPhraseValueSchema(valueType, getNow) {
    return z.object({
        phraseValue: valueType === 'amount' ? amountTextSchema : createFutureTimeSchema(getNow),
    });
}

module.exports = {
    appealFormSchema,
    codeFormSchema,
    createPhraseValueSchema,
    decisionFormSchema,
    phoneFormSchema,
};
