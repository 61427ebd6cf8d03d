import { listRegionNames } from './areaList';
import { createPhoneticKey, splitWords } from './searchKeys';

// One point is worth a tenfold population; see rankMatches.js.
const SPELLING_SCORES = { exact: 8, prefix: 6 };
const PHONETIC_SCORES = { exact: 5, prefix: 2.5 };
const TYPO_SCORE = 4;
const PENALTY_PER_EDIT = 1.5;
// Applies to a match on an old name or on a later word of a name.
const SECONDARY_PENALTY = 2;
// A shorter key is probably unfinished, and sounds like too many names.
const MIN_DISTINCTIVE_LENGTH = 3;
const CHARACTERS_PER_EDIT = 3;
const MAX_EDIT_COUNT = 2;
const MAX_WORD_COUNT = 6;

function addMatches(matches, postings, score) {
    for (const { entry, isSecondary } of postings) {
        const entryScore = isSecondary ? score - SECONDARY_PENALTY : score;
        matches.set(entry, Math.max(entryScore, matches.get(entry) ?? -Infinity));
    }
}

function addPrefixMatches(matches, tree, key, score) {
    for (const postings of tree.atPrefix(key).values()) {
        addMatches(matches, postings, score);
    }
}

function addExactMatches(matches, tree, key, score) {
    addMatches(matches, tree.get(key) ?? [], score);
}

function addTypoMatches(matches, tree, key, maxEditCount) {
    if (key.length > MIN_DISTINCTIVE_LENGTH) {
        const editLimit = Math.min(Math.floor(key.length / CHARACTERS_PER_EDIT), maxEditCount);
        for (const [postings, editCount] of tree.fuzzyGet(key, editLimit).values()) {
            addMatches(matches, postings, TYPO_SCORE - editCount * PENALTY_PER_EDIT);
        }
    }
}

function matchName({ spellings, phoneticKeys }, words) {
    const spelling = words.join('');
    const phoneticKey = createPhoneticKey(spelling);
    const matches = new Map();
    addPrefixMatches(matches, spellings, spelling, SPELLING_SCORES.prefix);
    if (spelling.length >= MIN_DISTINCTIVE_LENGTH) {
        addExactMatches(matches, spellings, spelling, SPELLING_SCORES.exact);
        addExactMatches(matches, phoneticKeys, phoneticKey, PHONETIC_SCORES.exact);
    }
    if (phoneticKey.length >= MIN_DISTINCTIVE_LENGTH) {
        addPrefixMatches(matches, phoneticKeys, phoneticKey, PHONETIC_SCORES.prefix);
    }
    return matches;
}

function matchNameWithTypos(index, words) {
    const spelling = words.join('');
    const matches = matchName(index, words);
    addTypoMatches(matches, index.spellings, spelling, MAX_EDIT_COUNT);
    addTypoMatches(matches, index.phoneticKeys, createPhoneticKey(spelling), 1);
    return matches;
}

function isInRegion(entry, regionPrefix) {
    return splitWords(listRegionNames(entry).join(' ')).some((word) =>
        word.startsWith(regionPrefix),
    );
}

/** Matches a name that is followed by its city, district or state: "Aurangabad, Bihar". */
function matchNameAndRegion(index, words) {
    for (let count = Math.min(words.length - 1, MAX_WORD_COUNT); count > 0; count -= 1) {
        const nameWords = words.slice(0, count);
        if (nameWords.join('').length < MIN_DISTINCTIVE_LENGTH) {
            break;
        }
        const matches = [...matchName(index, nameWords)].filter(([entry]) =>
            isInRegion(entry, words[count]),
        );
        if (matches.length > 0) {
            return matches;
        }
    }
    return [];
}

/** Ignores up to half of the query's end: a typo in an unfinished name, or a street after it. */
function matchLongestPrefix({ spellings }, words) {
    const spelling = words.join('');
    const minLength = Math.max(spelling.length / 2, MIN_DISTINCTIVE_LENGTH);
    const matches = new Map();
    for (let length = spelling.length - 1; length >= minLength && matches.size === 0; length -= 1) {
        addPrefixMatches(matches, spellings, spelling.slice(0, length), TYPO_SCORE);
    }
    return matches;
}

/** Returns a Map from each entry that matches the query's `words` to the score of its match. */
export function findMatches(index, words) {
    const matches = matchNameWithTypos(index, words);
    const hasCloseMatch = [...matches.values()].some((score) => score >= PHONETIC_SCORES.exact);
    if (hasCloseMatch) {
        return matches;
    }
    const widerMatches = new Map([...matches, ...matchNameAndRegion(index, words)]);
    return widerMatches.size > 0 ? widerMatches : matchLongestPrefix(index, words);
}
