import SearchableMap from 'minisearch/SearchableMap';
import { entries, listNames, listOtherNames } from './areaList';
import { createPhoneticKey, splitWords } from './searchKeys';

const SLICE_DURATION_MS = 8;

let indexPromise;

function addPosting(tree, key, posting) {
    tree.fetch(key, () => []).push(posting);
}

// Keys hold no spaces and start at each word, so "jubileehills" and "hills" both match.
function addName(index, entry, name, isOtherName) {
    splitWords(name).forEach((_, wordIndex, words) => {
        const spelling = words.slice(wordIndex).join('');
        const posting = { entry, isSecondary: isOtherName || wordIndex > 0 };
        addPosting(index.spellings, spelling, posting);
        addPosting(index.phoneticKeys, createPhoneticKey(spelling), posting);
    });
}

function addEntry(index, entry) {
    listNames(entry).forEach((name) => addName(index, entry, name, false));
    listOtherNames(entry).forEach((name) => addName(index, entry, name, true));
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
