const { getFirestore } = require('firebase-admin/firestore');

const BATCH_SIZE = 500;

/** Writes `entries` ([path, fields]) directly, for data sets too large to replay. */
async function writeDocuments(entries) {
    const database = getFirestore();
    for (let start = 0; start < entries.length; start += BATCH_SIZE) {
        const batch = database.batch();
        entries
            .slice(start, start + BATCH_SIZE)
            .forEach(([path, fields]) => batch.set(database.doc(path), fields));
        await batch.commit();
    }
}

module.exports = { writeDocuments };
