module.exports = {
    testEnvironment: 'node',
    roots: ['<rootDir>/__tests__/server'],
    testMatch: ['**/*.test.js'],
    // Only the app's modules, whose queries run against the rules, are not CommonJS.
    transform: { '(?<!/functions)/(helpers|services)/\\w+\\.js$': 'babel-jest' },
    // Workers mostly wait for the emulator, so this does not follow the number of cores.
    maxWorkers: 3,
    // The emulator takes about 3 s to resolve each collision between transactions.
    testTimeout: 60000,
};
