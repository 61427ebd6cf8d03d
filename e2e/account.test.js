const { json: readJson } = require('node:stream/consumers');
const { createPhoneNumber } = require('../dev/backend/accountSteps');
const { expect, test } = require('./support/fixtures');
const { createAssignedJob } = require('./support/scenarios');
const { fillField, getButton, getText, tapAndConfirm, tapButton } = require('./support/steps');

test('a wrong code shows an inline error', async ({ openApp, driver }) => {
    const page = await openApp();
    const phone = createPhoneNumber();
    await fillField(page, 'Mobile number', phone);
    await tapButton(page, 'Send code');
    await expect(getText(page, 'Enter the code')).toBeVisible();
    const wrongCode = (await driver.getLatestCode(phone)) === '111111' ? '222222' : '111111';

    await fillField(page, '6-digit code', wrongCode);

    await expect(getText(page, /That code is not right/)).toBeVisible();
});

test('the first-run tour can be skipped, and is shown once', async ({ openApp, driver }) => {
    const page = await openApp({ user: await driver.signUp(), settings: { hasSeenTour: false } });

    await tapButton(page, 'Next');
    await expect(getText(page, /Want to earn/)).toBeVisible();
    await tapButton(page, 'Skip');

    await expect(getButton(page, 'Skip')).toBeHidden();
    expect(await page.evaluate(() => localStorage.getItem('sameep.settings'))).toContain(
        '"hasSeenTour":true',
    );
});

test('an active job blocks deletion, and is named', async ({ openApp, driver }) => {
    const { helper } = await createAssignedJob(driver);

    const page = await openApp({ user: helper, path: '/profile/delete' });

    await expect(getButton(page, /Fix a leaking tap/)).toBeVisible();
    await expect(getButton(page, 'Delete Account')).toBeDisabled();
});

test('a deleted account is signed out and shown as "Deleted user"', async ({ openApp, driver }) => {
    const job = await createAssignedJob(driver);
    await driver.completeJob(job);
    const page = await openApp({ user: job.helper, path: '/profile/delete' });
    await expect(getText(page, /₹800 of your earnings has not reached you/)).toBeVisible();

    await tapAndConfirm(page, 'Delete Account', 'Yes, delete it');

    await expect(getButton(page, 'Send code')).toBeVisible();
    const posterPage = await openApp({ user: job.poster, path: job.jobPath });
    await expect(getText(posterPage, 'Deleted user')).toBeVisible();
});

test('Download my data gives the user their tasks', async ({ openApp, driver }) => {
    const user = await driver.signUp();
    await driver.postTask(user, { title: 'Exported task' });
    const page = await openApp({ user, path: '/profile' });

    const [download] = await Promise.all([
        page.waitForEvent('download'),
        tapButton(page, 'Download my data'),
    ]);

    const exported = await readJson(await download.createReadStream());
    expect(exported.postedTasks).toMatchObject([{ title: 'Exported task' }]);
});
