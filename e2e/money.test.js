const { MINUTE_MS } = require('../functions/domain/durations');
const { expect, test } = require('./support/fixtures');
const { dropNextReply } = require('./support/network');
const { createAssignedJob, createOfferedTask } = require('./support/scenarios');
const {
    enterCodeFromSms,
    fillField,
    getButton,
    getText,
    payWithCard,
    tapAndConfirm,
    tapButton,
    tapRadio,
    tapTab,
} = require('./support/steps');

test('while the bank is silent, Retry starts no second attempt', async ({ openApp, driver }) => {
    const { poster, checkoutPath } = await createOfferedTask(driver);
    const page = await openApp({ user: poster, path: checkoutPath });
    await payWithCard(page, /Slow bank/);

    await Promise.all([page.waitForResponse('**/checkout'), tapButton(page, 'Retry · ₹840')]);
    await expect(getText(page, /Your bank has not answered yet/)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();

    await driver.advanceClock(10 * MINUTE_MS);
    await expect(getText(page, 'Assigned')).toBeVisible();
});

test('a checkout whose reply is lost shows Retry, which pays', async ({ openApp, driver }) => {
    const { poster, checkoutPath } = await createOfferedTask(driver);
    const page = await openApp({ user: poster, path: checkoutPath });
    await dropNextReply(page, '**/checkout');

    await tapButton(page, 'Pay ₹840');
    await expect(getText(page, /We could not connect/)).toBeVisible();
    await payWithCard(page);

    await expect(getText(page, 'Assigned')).toBeVisible();
});

test('a payment made while the app was closed assigns the task on launch', async ({
    openApp,
    driver,
}) => {
    const { poster, helper, taskId } = await createOfferedTask(driver);
    const { order } = await driver.startCheckout(poster, taskId, helper);
    await driver.services.payments.submitAttempt({ ...order, scenario: 'pay' });

    const page = await openApp({ user: poster });

    await expect(page.getByRole('heading', { name: 'Assigned' })).toBeVisible();
});

test('cancelling a job refunds the total', async ({ openApp, driver }) => {
    const { poster, jobPath } = await createAssignedJob(driver);
    const page = await openApp({ user: poster, path: jobPath });

    await tapAndConfirm(page, 'Cancel job', 'Cancel and refund');
    await driver.runSchedules();

    await page.goto('/payments');
    await tapButton(page, /₹840 Refunded/);
    await expect(getText(page, 'Refund sent')).toBeVisible();
});

for (const { decision, expectedEntry } of [
    { decision: 'Release to helper', expectedEntry: 'Support released the money to the helper' },
    { decision: 'Refund to poster', expectedEntry: 'Support refunded the poster' },
]) {
    test(`support decides a dispute: ${decision}`, async ({ openApp, driver }) => {
        const { poster, helper, taskId, jobPath } = await createAssignedJob(driver, {
            title: decision,
        });
        const page = await openApp({ user: poster, path: jobPath });
        await tapButton(page, 'Raise Issue');
        await tapRadio(page, 'Poor work');
        await fillField(page, 'What happened?', 'The tap still leaks.');
        await tapButton(page, 'Send to support');
        await expect(getText(page, 'With support')).toBeVisible();
        await driver.sendEvent(helper, taskId, 'answerIssue', { text: 'It was dry when I left.' });

        const supportPage = await openApp({
            user: await driver.signUp({ isSupport: true }),
            path: '/profile',
        });
        await tapButton(supportPage, 'Support desk');
        await tapButton(supportPage, new RegExp(decision));
        await expect(getText(supportPage, 'The tap still leaks.')).toBeVisible();
        await expect(getText(supportPage, 'It was dry when I left.')).toBeVisible();
        await tapRadio(supportPage, decision);
        await fillField(supportPage, 'Reason', 'We spoke to both sides.');
        await tapAndConfirm(supportPage, 'Decide', 'Confirm');

        await expect(getText(page, expectedEntry)).toBeVisible();
        await expect(getText(page, 'We spoke to both sides.')).toBeVisible();
    });
}

test('a payout waits for payout details, then is paid', async ({ openApp, driver }) => {
    const job = await createAssignedJob(driver);
    await driver.completeJob(job);
    await driver.runSchedules();
    const page = await openApp({ user: job.helper, path: '/earnings' });
    await expect(getButton(page, /₹800 Waiting to be sent/)).toBeVisible();

    await tapButton(page, 'Add details');
    await fillField(page, 'UPI ID', ' Harish@OKAXIS ');
    await tapButton(page, 'Save');
    await expect(getText(page, 'Your payout details are saved.')).toBeVisible();
    await driver.runSchedules();

    await expect(getButton(page, /₹800 Paid/)).toBeVisible();
});

test('changing payout details takes a fresh code', async ({ openApp, driver }) => {
    const user = await driver.signUp();
    await driver.savePayoutDetails(user);
    await driver.advanceClock(MINUTE_MS);
    const page = await openApp({ user, path: '/profile' });

    await tapButton(page, /Payout details/);
    await tapTab(page, 'Bank account');
    await fillField(page, 'Account number', '1234 5678 9012');
    await fillField(page, 'IFSC', 'sbinO001234');
    await tapButton(page, 'Send code');
    await expect(getText(page, 'Enter the code')).toBeVisible();
    await enterCodeFromSms(page, user.phone, 'earnings');

    await expect(getButton(page, 'Payout details SBIN ••••9012')).toBeVisible();
});
