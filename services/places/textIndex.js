import SearchableMap from 'minisearch/SearchableMap';
import { entries, listNames } from './areaList';
import { createPhoneticKey, splitWords } from './searchKeys';

const SLICE_DURATION_MS = 8;

let indexPromise;

function addPosting(tree, key, posting) {
    tree.fetch(key, () => []).push(posting);
}

// Keys hold no spaces and start at each word, so "jubileehills" and "hills" both match.
function addEntry(index, entry) {
    for (const name of listNames(entry)) {
        splitWords(name).forEach((_, wordIndex, words) => {
            const spelling = words.slice(wordIndex).join('');
            const posting = { entry, isFirstWord: wordIndex === 0 };
            addPosting(index.spellings, spelling, posting);
            addPosting(index.phoneticKeys, createPhoneticKey(spelling), posting);
        });
    }
}

function yieldToEventLoop() {
    return new Promise((resolve) => setTimeout(resolve, 0));
}

async function buildTextIndex() {
    const index = { spellings: new SearchableMap(), phoneticKeys: new SearchableMap() };
    let sliceStart = Date.now();
    for (const entry of entries) {
        addEntry(index, entry);
        if (Date.now() - sliceStart >= SLICE_DURATION_MS) {
            await yieldToEventLoop();
            sliceStart = Date.now();
        }
    }
    return index;
}

/** Resolves to two prefix trees of postings. Builds them once, in slices shorter than a frame. */
export function loadTextIndex() {
    indexPromise ??= buildTextIndex();
    return indexPromise;
}
