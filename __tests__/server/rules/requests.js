const {
    collection,
    deleteDoc,
    doc,
    getDocFromServer,
    getDocsFromServer,
    limit,
    query,
    setDoc,
    updateDoc,
    where,
} = require('firebase/firestore');
const { MAX_QUERY_LIMIT } = require('../../../functions/domain/queryLimit');

/** Each function returns a request: a function that takes a client's Firestore instance. */
const requests = {
    get: (path) => (firestore) => getDocFromServer(doc(firestore, path)),
    set: (path, fields) => (firestore) => setDoc(doc(firestore, path), fields),
    update: (path, fields) => (firestore) => updateDoc(doc(firestore, path), fields),
    delete: (path) => (firestore) => deleteDoc(doc(firestore, path)),
    /**
     * `filters` maps each field to the value that it equals, or to `[value]` for an array that
     * contains it. A null `maxCount` sets no limit.
     */
    list(path, filters = {}, maxCount = MAX_QUERY_LIMIT) {
        const constraints = Object.entries(filters).map(([field, value]) =>
            Array.isArray(value)
                ? where(field, 'array-contains', value[0])
                : where(field, '==', value),
        );
        if (maxCount !== null) {
            constraints.push(limit(maxCount));
        }
        return (firestore) => getDocsFromServer(query(collection(firestore, path), ...constraints));
    },
};

module.exports = { requests };
