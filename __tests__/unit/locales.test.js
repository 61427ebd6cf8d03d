const fs = require('node:fs');
const path = require('node:path');
const { LANGUAGES } = require('../../functions/domain/languages');

const ROOT_DIRECTORY = path.dirname(require.resolve('../../package.json'));
const APP_LOCALE_DIRECTORY = 'locales';
const SERVER_LOCALE_DIRECTORY = 'functions/locales';
const APP_SOURCE_PATHS = [
    'App.js',
    'components',
    'helpers',
    'hooks',
    'navigation',
    'screens',
    'services',
    'stores',
];
const SCRIPT_PATTERNS = { hi: /\p{Script=Devanagari}/u, te: /\p{Script=Telugu}/u };
const SCRIPT_EXEMPT_KEYS = [
    'datePatterns.time',
    'datePatterns.day',
    'datePatterns.fullDay',
    'datePatterns.month',
    'datePatterns.monthAndYear',
    'payout.methods.upi',
    'payout.upiId',
    'payout.ifsc',
    'pages.task.title',
];

function flattenEntries(node, prefix = '') {
    return Object.entries(node).flatMap(([name, value]) =>
        typeof value === 'string'
            ? [[`${prefix}${name}`, value]]
            : flattenEntries(value, `${prefix}${name}.`),
    );
}

/** Returns the texts of one locale file by dotted key, in file order. */
function readTexts(directory, language) {
    const filePath = path.join(ROOT_DIRECTORY, directory, `${language}.json`);
    return Object.fromEntries(flattenEntries(JSON.parse(fs.readFileSync(filePath, 'utf8'))));
}

function findKeys(texts, predicate) {
    return Object.keys(texts).filter((key) => predicate(texts[key], key));
}

function getPlaceholdersByKey(texts) {
    return Object.fromEntries(
        Object.entries(texts).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
    );
}

function listSourceFiles(sourcePath) {
    if (!fs.statSync(sourcePath).isDirectory()) {
        return sourcePath.endsWith('.js') ? [sourcePath] : [];
    }
    return fs
        .readdirSync(sourcePath)
        .filter((name) => name !== 'node_modules')
        .flatMap((name) => listSourceFiles(path.join(sourcePath, name)));
}

/** Returns the first capture group of each match of `pattern` under `sourcePaths`. */
function searchSource(sourcePaths, pattern) {
    return sourcePaths
        .flatMap((sourcePath) => listSourceFiles(path.join(ROOT_DIRECTORY, sourcePath)))
        .flatMap((filePath) => [...fs.readFileSync(filePath, 'utf8').matchAll(pattern)])
        .map((match) => match[1]);
}

/** Returns the keys that the app's `t` accepts, with and without plural or context suffixes. */
function listResolvableKeys() {
    const appKeys = Object.keys(readTexts(APP_LOCALE_DIRECTORY, 'en'));
    const namespacedKeys = Object.keys(readTexts(SERVER_LOCALE_DIRECTORY, 'en')).map((key) =>
        key.replace('.', ':'),
    );
    return [...appKeys, ...namespacedKeys].flatMap((key) => [key, key.replace(/_[^.]+$/, '')]);
}

describe.each([APP_LOCALE_DIRECTORY, SERVER_LOCALE_DIRECTORY])('%s', (directory) => {
    const englishTexts = readTexts(directory, 'en');

    test.each(LANGUAGES)('%s has no empty text', (language) => {
        expect(findKeys(readTexts(directory, language), (text) => text.trim() === '')).toEqual([]);
    });

    describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
        const texts = readTexts(directory, language);

        test('has the English keys in the same order', () => {
            expect(Object.keys(texts)).toEqual(Object.keys(englishTexts));
        });

        test('has the English placeholders and formats', () => {
            expect(getPlaceholdersByKey(texts)).toEqual(getPlaceholdersByKey(englishTexts));
        });

        test('uses its own script', () => {
            const untranslatedKeys = findKeys(
                texts,
                (text, key) =>
                    !SCRIPT_PATTERNS[language].test(text) && !SCRIPT_EXEMPT_KEYS.includes(key),
            );

            expect(untranslatedKeys).toEqual([]);
        });

        test('uses only ASCII digits', () => {
            expect(findKeys(texts, (text) => /(?![0-9])\p{Nd}/u.test(text))).toEqual([]);
        });
    });
});

describe('source code', () => {
    test('every literal key passed to t() exists', () => {
        const resolvableKeys = listResolvableKeys();
        const usedKeys = searchSource(APP_SOURCE_PATHS, /\bt\(\s*'([^']+)'/g);

        expect(usedKeys).not.toHaveLength(0);
        expect(usedKeys.filter((key) => !resolvableKeys.includes(key))).toEqual([]);
    });

    test('every literal RequestError reason has an error text', () => {
        const texts = readTexts(APP_LOCALE_DIRECTORY, 'en');
        const reasons = searchSource(
            [...APP_SOURCE_PATHS, 'functions'],
            /new RequestError\(\s*'([^']+)'/g,
        );

        expect(reasons).not.toHaveLength(0);
        expect(reasons.filter((reason) => !texts[`errors.${reason}`])).toEqual([]);
    });
});
