import { onSnapshot, queryEqual } from 'firebase/firestore';
import { createPageQuery, getDocumentRef, toRecord } from './database';

// Offline, the SDK reports its empty or partial memory cache as a result, which must not replace
// a saved copy. That cache can also hold the documents of the previous user.
function listenToServer(target, onNext, onError) {
    return onSnapshot(
        target,
        { includeMetadataChanges: true },
        (snapshot) => {
            if (!snapshot.metadata.fromCache) {
                onNext(snapshot);
            }
        },
        onError,
    );
}

/** Calls `onRecord` with the record at `path`, or with null if it is missing or not readable. */
export function listenToDocument(path, onRecord, onError) {
    return listenToServer(
        getDocumentRef(path),
        (snapshot) => onRecord(toRecord(snapshot)),
        (error) => (error.code === 'permission-denied' ? onRecord(null) : onError(error)),
    );
}

/** Reports whether the listener on `path` is in sync with the server. */
export function listenToReachability(path, onChange, onError) {
    return onSnapshot(
        getDocumentRef(path),
        { includeMetadataChanges: true },
        (snapshot) => onChange(!snapshot.metadata.fromCache),
        onError,
    );
}

/**
 * Listens to `source` with one listener per page, so that loading a page reads only that page.
 * Calls `onChange({ items, hasMore })` and returns `{ loadMore, unsubscribe }`.
 */
export function listenToPages(source, onChange, onError) {
    const pages = [];
    const getCursor = (page) => page.docs?.[source.pageSize - 1];

    function removePagesFrom(index) {
        pages.splice(index).forEach((page) => page.unsubscribe());
    }

    function handleSnapshot(index, { docs }) {
        pages[index].docs = docs;
        pages[index].items = docs.map(toRecord);
        const cursor = getCursor(pages[index]);
        if (!cursor) {
            removePagesFrom(index + 1);
        } else if (pages[index + 1]) {
            // The next page starts after this page's last document, which may have changed.
            subscribePage(index + 1, cursor);
        }
        if (pages.every((page) => page.docs)) {
            // A document that moves is in two pages until both listeners have fired.
            const itemsById = new Map(
                pages.flatMap((page) => page.items).map((item) => [item.id, item]),
            );
            onChange({ items: [...itemsById.values()], hasMore: Boolean(getCursor(pages.at(-1))) });
        }
    }

    function subscribePage(index, cursor) {
        const pageQuery = createPageQuery(source, cursor);
        if (pages[index] && queryEqual(pages[index].pageQuery, pageQuery)) {
            return;
        }
        pages[index]?.unsubscribe();
        pages[index] = {
            pageQuery,
            unsubscribe: listenToServer(
                pageQuery,
                (snapshot) => handleSnapshot(index, snapshot),
                onError,
            ),
        };
    }

    subscribePage(0);
    return {
        loadMore() {
            const cursor = pages.length > 0 && getCursor(pages.at(-1));
            if (cursor) {
                subscribePage(pages.length, cursor);
            }
        },
        unsubscribe: () => removePagesFrom(0),
    };
}
