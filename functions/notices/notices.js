const { getRef } = require('../runtime/database');
const { createRandomId } = require('../runtime/randomId');
const { getNow } = require('../runtime/time');

function getNoticeRef(userId, noticeId) {
    return getRef('users', userId, 'notices', noticeId);
}

/**
 * Adds a notice to the inbox of `userId`. It is stored as a `type` (a key under `notices` in
 * functions/locales) with `values`, so each reader sees their current language. `link` is the
 * app path that it opens. A fixed `id` replaces the earlier notice with that id.
 */
function addNotice(transaction, userId, { id = createRandomId(), type, values = {}, link }) {
    transaction.set(getNoticeRef(userId, id), {
        type,
        values,
        link,
        isPushed: false,
        createdAt: getNow(),
    });
}

module.exports = { addNotice, getNoticeRef };
