const { runWithoutTriggers } = require('../dev/launcher/emulators');
const { expect, test } = require('./support/fixtures');
const { createOfferedTask } = require('./support/scenarios');
const { getText } = require('./support/steps');

test('older messages load when the thread is scrolled up', async ({ openApp, driver }) => {
    const { helper, chatPath, threadId } = await createOfferedTask(driver);
    await runWithoutTriggers(async () => {
        for (let number = 1; number <= 35; number += 1) {
            await driver.sendMessage(helper, threadId, { text: `Message ${number}` });
        }
    });
    const page = await openApp({ user: helper, path: chatPath });
    await getText(page, 'Message 35').hover();

    while (!(await getText(page, 'Message 1').isVisible())) {
        await page.mouse.wheel(0, -300);
    }

    await expect(page.getByText('Message 5', { exact: true })).toHaveCount(1);
});
