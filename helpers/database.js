import {
    Timestamp,
    collection,
    doc,
    getDocFromServer,
    getDocsFromServer,
    limit,
    orderBy,
    query,
    runTransaction,
    startAfter,
    where,
} from 'firebase/firestore';
import { getService } from '../services';

export function getDocumentRef(path) {
    return doc(getService('firebase').database, path);
}

/** Returns 20 random alphanumeric characters. */
export function createId() {
    return doc(collection(getService('firebase').database, 'ids')).id;
}

/**
 * Builds one page of `source`, which is a serialisable description of a query:
 * { path, filters: [[field, operator, value]], order: [[field, direction]], pageSize }.
 */
export function createPageQuery({ path, filters = [], order = [], pageSize }, cursor) {
    return query(
        collection(getService('firebase').database, path),
        ...filters.map((filter) => where(...filter)),
        ...order.map((ordering) => orderBy(...ordering)),
        ...(cursor ? [startAfter(cursor)] : []),
        limit(pageSize),
    );
}

/** Returns the fields and id of `snapshot` with Timestamps as milliseconds, or null if missing. */
export function toRecord(snapshot) {
    if (!snapshot.exists()) {
        return null;
    }
    const record = { ...snapshot.data(), id: snapshot.id };
    for (const [name, value] of Object.entries(record)) {
        if (value instanceof Timestamp) {
            record[name] = value.toMillis();
        }
    }
    return record;
}

export async function fetchRecord(path) {
    return toRecord(await getDocFromServer(getDocumentRef(path)));
}

/** Returns `{ items, cursor }`; `cursor` is null on the last page. */
export async function fetchPage(source, cursor) {
    const { docs } = await getDocsFromServer(createPageQuery(source, cursor));
    return { items: docs.map(toRecord), cursor: docs[source.pageSize - 1] ?? null };
}

/**
 * Commits the writes of `callback`. Unlike a plain write, a transaction rejects while offline
 * and changes nothing locally before the rules have accepted it.
 */
export function commitWrites(callback) {
    return runTransaction(
        getService('firebase').database,
        async (transaction) => {
            await callback(transaction);
        },
        // With attempts left, the SDK fails an assertion on a token refresh error, which stops
        // Firestore until the app restarts.
        { maxAttempts: 1 },
    );
}
