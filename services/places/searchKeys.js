import { transliterateText } from './transliterate';

// Latin diacritics, the nukta and zero-width joiners, which people type inconsistently.
const OPTIONAL_MARKS = /[\u0300-\u036f]|\u093c|\u200c|\u200d/g;
const WORDS = /[a-z0-9\u0900-\u0963\u0c00-\u0c63]+/g;
const EQUIVALENT_SPELLINGS = {
    ee: 'i',
    oo: 'u',
    au: 'o',
    ou: 'o',
    ow: 'o',
    ch: 'c',
    c: 'k',
    q: 'k',
    x: 'ks',
    f: 'p',
    w: 'v',
    y: 'i',
    z: 'j',
};
const VARIABLE_SPELLINGS = new RegExp(Object.keys(EQUIVALENT_SPELLINGS).join('|'), 'g');
// Romanisations disagree on the inherent vowel and on aspiration: Kanpur is "kanapura".
const UNRELIABLE_LETTERS = /(?!^)[ah]/g;
const REPEATED_LETTERS = /([a-z])\1+/g;

export function splitWords(text) {
    return text.normalize('NFD').toLowerCase().replace(OPTIONAL_MARKS, '').match(WORDS) ?? [];
}

/** Returns a key shared by the spellings of a name in all three scripts. Takes splitWords() output. */
export function createPhoneticKey(spelling) {
    return transliterateText(spelling)
        .replace(VARIABLE_SPELLINGS, (letters) => EQUIVALENT_SPELLINGS[letters])
        .replace(UNRELIABLE_LETTERS, '')
        .replace(REPEATED_LETTERS, '$1');
}
