// Code point of zero in each script that Indian keyboards offer; 1 to 9 follow it.
const ZERO_CODE_POINTS = [
    0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
];
// Zero-width and bidirectional controls, which arrive with text pasted from contacts and chats.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// A base character with its marks, extended across Devanagari and Telugu viramas.
// Hermes has no Intl.Segmenter.
const FIRST_GRAPHEME = /^.(?:[\u094d\u0c4d]\p{L}|\p{M})*/u;

function toAsciiDigit(character) {
    const codePoint = character.codePointAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
}

function removeInvisibleCharacters(text) {
    return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Converts the digits in `text` to ASCII and removes invisible characters and outer spaces. */
function normaliseDigits(text) {
    const visibleText = removeInvisibleCharacters(text.normalize('NFKC'));
    return Array.from(visibleText, toAsciiDigit).join('').trim();
}

function getFirstGrapheme(text) {
    return text.trim().match(FIRST_GRAPHEME)?.[0].toUpperCase() ?? '';
}

module.exports = { getFirstGrapheme, normaliseDigits, removeInvisibleCharacters };
