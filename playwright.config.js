const { defineConfig } = require('@playwright/test');
const { LAUNCH_OPTIONS } = require('./e2e/support/browserOptions');

module.exports = defineConfig({
    testDir: 'e2e',
    outputDir: '.output/playwright',
    reporter: 'list',
    forbidOnly: Boolean(process.env.CI),
    // A function's first call starts its process, which takes seconds on a small machine.
    expect: { timeout: 15_000 },
    use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 15_000, screenshot: 'only-on-failure' },
    projects: [
        // One worker, because the fake clock and the injected faults are global.
        { name: 'e2e', testMatch: '*.test.js', workers: 1, timeout: 120_000 },
        { name: 'screens', testMatch: 'screens/capture.js', fullyParallel: true, timeout: 600_000 },
    ],
});
