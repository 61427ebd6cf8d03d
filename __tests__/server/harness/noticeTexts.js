const { DEFAULT_LANGUAGE } = require('../../../functions/domain/languages');
const { getCollectionGroup, listRecords } = require('../../../functions/runtime/database');
const { translateKey } = require('../../../functions/runtime/translate');

/** Returns the stored notices whose text is missing or has an unfilled placeholder. */
async function listUntranslatedNotices() {
    const notices = await listRecords(getCollectionGroup('notices'));
    return notices.filter(({ type, values }) => {
        const text = translateKey(DEFAULT_LANGUAGE, `notices:${type}`, values);
        return text === type || /{{|NaN/.test(text);
    });
}

module.exports = { listUntranslatedNotices };
