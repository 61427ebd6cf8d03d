const { expect, test } = require('./support/fixtures');
const { createOfferedTask } = require('./support/scenarios');
const { fillField, getText, submitTask, tapButton, tapRadio } = require('./support/steps');

/** Starts counting the taps on `page`, and returns a function that reads the count. */
async function countTaps(page) {
    await page.evaluate(() => {
        window.tapCount = 0;
        document.addEventListener(
            'click',
            () => {
                window.tapCount += 1;
            },
            { capture: true },
        );
    });
    return () => page.evaluate(() => window.tapCount);
}

test('posting an in-person task takes 5 taps beside typing the budget', async ({
    openApp,
    driver,
}) => {
    const page = await openApp({ user: await driver.signUp() });
    const getTapCount = await countTaps(page);

    await tapButton(page, 'Post Task');
    await tapRadio(page, 'Plumber');
    await fillField(page, 'Budget', '500');
    await tapButton(page, 'Home');
    await tapRadio(page, 'In 3 hours');
    await submitTask(page);

    expect(await getTapCount()).toBe(5);
});

test('paying for an offer takes 3 taps from Home to the payment sheet', async ({
    openApp,
    driver,
}) => {
    const page = await openApp({ user: (await createOfferedTask(driver)).poster });
    const getTapCount = await countTaps(page);

    await tapButton(page, /Fix a leaking tap/);
    await tapButton(page, 'Accept ₹800');
    await tapButton(page, 'Pay ₹840');

    await expect(getText(page, 'Test payment of ₹840')).toBeVisible();
    expect(await getTapCount()).toBe(3);
});
