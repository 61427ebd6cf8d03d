const path = require('node:path');
const { getStateDirectory } = require('../../dev/launcher/paths');
const { LANGUAGES } = require('../../functions/domain/languages');
const { expect, test } = require('../support/fixtures');
const { tapElement } = require('../support/steps');
const { listPageDefects, scrollOneView } = require('./pageChecks');
const { fetchSampleIds } = require('./sampleIds');
const { TOURS } = require('./tours');

const SIZES = {
    regular: { viewport: { width: 390, height: 844 }, textScale: 1 },
    small: { viewport: { width: 320, height: 640 }, textScale: 1.3 },
};
const MAX_VIEWS_PER_SCREEN = 3;
// Profiles, images and map labels load after the skeleton has gone, with no signal of their own.
const SETTLE_DELAY_MS = 500;

function createSteps(page, language, directory) {
    const texts = require(`../../locales/${language}.json`);
    const t = (key) => key.split('.').reduce((group, name) => group[name], texts);

    async function captureScreen(name, expectedDefects = []) {
        await page.getByRole('heading').first().waitFor();
        await expect(
            page.getByRole('progressbar', { name: t('common.loading') }).first(),
        ).not.toBeInViewport();
        await page.waitForTimeout(SETTLE_DELAY_MS);
        expect.soft(await listPageDefects(page), name).toEqual(expectedDefects);
        let viewCount = 0;
        do {
            viewCount += 1;
            await page.screenshot({ path: path.join(directory, `${name}-${viewCount}.png`) });
        } while (viewCount < MAX_VIEWS_PER_SCREEN && (await page.evaluate(scrollOneView)));
    }

    return {
        t,
        captureScreen,
        tapControl: (key, role = 'button') =>
            tapElement(page.getByRole(role, { name: t(key), exact: true }).last()),
        async openScreen(appPath, name) {
            await page.goto(appPath);
            await captureScreen(name);
        },
    };
}

for (const language of LANGUAGES) {
    for (const colourScheme of ['light', 'dark']) {
        for (const [sizeName, { viewport, textScale }] of Object.entries(SIZES)) {
            const variantName = `${language}-${colourScheme}-${sizeName}`;
            for (const { run, userKey } of TOURS) {
                test(`${variantName} ${run.name}`, async ({ openApp, driver }) => {
                    const ids = await fetchSampleIds();
                    const page = await openApp({
                        user: ids.users[userKey],
                        viewport,
                        settings: {
                            language,
                            colourScheme,
                            textScale,
                            hasSeenTour: Boolean(userKey),
                        },
                    });
                    const directory = path.join(getStateDirectory(), variantName);
                    await run({ page, driver, ids, ...createSteps(page, language, directory) });
                });
            }
        }
    }
}
