const { getRef } = require('../runtime/database');
const { createRandomId } = require('../runtime/randomId');
const { getNow } = require('../runtime/time');

/**
 * Adds a notice to the inbox of `userId`. It is stored as a `type` (a key under `notices` in
 * functions/locales) with `values`, so each reader sees their current language. `link` is the
 * app path that it opens. A fixed `id` replaces the earlier notice with that id.
 */
function addNotice(transaction, userId, { id = createRandomId(), type, values = {}, link }) {
    transaction.set(getRef('users', userId, 'notices', id), {
        type,
        values,
        link,
        createdAt: getNow(),
    });
}

module.exports = { addNotice };
