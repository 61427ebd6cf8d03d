const UNTRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    'standard-navigation',
    '@?expo',
    '@?firebase',
    '@flyerhq',
    '@gorhom',
    '@notifee',
    '@shopify/flash-list',
    'supercluster',
    'kdbush',
];

function createPlatformProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/__tests__/app/**/*.test.js'],
        modulePathIgnorePatterns: ['<rootDir>/.output/'],
        resolver: 'react-native-worklets/jest/resolver.js',
        setupFilesAfterEnv: ['<rootDir>/__tests__/app/setup.js'],
        transform: { '\\.mjs$': 'babel-jest' },
        transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
        moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    };
}

module.exports = {
    // The default leaves one core free, which on two cores runs every file in sequence.
    maxWorkers: '100%',
    testTimeout: 30000,
    projects: [
        {
            displayName: 'unit',
            testMatch: ['<rootDir>/__tests__/unit/**/*.test.js'],
            modulePathIgnorePatterns: ['<rootDir>/.output/'],
            transformIgnorePatterns: ['node_modules/(?!supercluster|kdbush)'],
        },
        createPlatformProject('android'),
        createPlatformProject('ios'),
    ],
};
