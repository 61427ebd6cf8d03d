const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

// A layer may import only the layers after it.
const APP_LAYERS = [
    'navigation',
    'screens',
    'components',
    'hooks',
    'stores',
    'helpers',
    'services',
];
const SERVER_LAYERS = [
    'pages',
    'support',
    'accounts',
    'checkout',
    'chat',
    'tasks',
    'ledger',
    'notices',
    'media',
    'runtime',
    'services',
    'domain',
].map((layer) => `functions/${layer}`);
const SHIPPED_PATHS = ['index.js', 'App.js', 'theme.js', 'locales', 'functions', ...APP_LAYERS];

function createLayerZones(layers) {
    return layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));
}

const importZones = [
    ...createLayerZones(APP_LAYERS),
    ...createLayerZones(SERVER_LAYERS),
    { target: APP_LAYERS, from: 'functions', except: ['./domain', './locales'] },
    { target: 'functions', from: APP_LAYERS },
    { target: SHIPPED_PATHS, from: ['dev', 'scripts', 'bench', 'e2e', '__tests__'] },
];

module.exports = defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', '.output/']),
    expoConfig,
    {
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            'no-shadow': 'error',
            'prefer-const': 'error',
            'import/named': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
            'import/no-restricted-paths': ['error', { zones: importZones }],
        },
    },
    {
        files: ['{navigation,screens,components}/**'],
        plugins: { i18next },
        rules: {
            'i18next/no-literal-string': [
                'error',
                {
                    mode: 'jsx-only',
                    // A camelCase word is an identifier, and a string with no letter needs no translation.
                    words: { exclude: ['[a-z][A-Za-z_-]*', /^\P{L}+$/u] },
                    'jsx-attributes': {
                        include: ['label', 'title', 'message', 'hint', 'placeholder', 'aria-label'],
                    },
                },
            ],
        },
    },
    {
        files: ['{functions,dev,scripts,bench,e2e,__tests__}/**', '*.config.js'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['__tests__/**'],
        languageOptions: { globals: globals.jest },
    },
]);
