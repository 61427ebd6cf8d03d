const { getRef } = require('../functions/runtime/database');
const { expect, test } = require('./support/fixtures');
const { createOfferedTask } = require('./support/scenarios');
const {
    fillField,
    getButton,
    getText,
    tapAndConfirm,
    tapButton,
    tapRadio,
    tapTab,
} = require('./support/steps');

test('a helper edits an offer from My work, then withdraws it', async ({ openApp, driver }) => {
    const { helper } = await createOfferedTask(driver);
    const page = await openApp({ user: helper });
    await tapTab(page, 'My work');
    await tapButton(page, /Your offer: ₹800/);

    await tapButton(page, 'Edit your offer');
    await fillField(page, 'Your price', '६५०');
    await tapButton(page, 'Send offer');
    await expect(getText(page, '₹650')).toBeVisible();

    await tapAndConfirm(page, 'Withdraw offer', 'Yes, withdraw it');
    await expect(getText(page, 'Withdrawn')).toBeVisible();
});

test('the poster sorts offers by price or rating', async ({ openApp, driver }) => {
    const { poster, taskId } = await createOfferedTask(driver);
    const ratedHelper = await driver.signUp();
    await getRef('users', ratedHelper.id).update({ ratingAvg: 5, ratingCount: 1 });
    await driver.makeOffer(ratedHelper, taskId, { amountPaise: 90000 });
    const page = await openApp({ user: poster, path: `/task/${taskId}` });
    await expect(getButton(page, /^Accept/)).toHaveText(['Accept ₹800', 'Accept ₹900']);

    await tapRadio(page, 'Best rated');

    await expect(getButton(page, /^Accept/)).toHaveText(['Accept ₹900', 'Accept ₹800']);
});

test('editing a task declines its offer and notifies the helper', async ({ openApp, driver }) => {
    const { poster, helper, taskId } = await createOfferedTask(driver);
    const page = await openApp({ user: poster, path: `/task/${taskId}` });
    await tapButton(page, 'Edit');
    await fillField(page, 'Title', 'Fix two leaking taps');

    await tapButton(page, 'Save and decline 1 offer');

    await expect(page.getByRole('heading', { name: 'Fix two leaking taps' })).toBeVisible();
    const helperPage = await openApp({ user: helper });
    await tapButton(helperPage, 'Notifications, 1 new');
    await tapButton(helperPage, /was changed, so your offer was declined/);
    await expect(getText(helperPage, 'Declined')).toBeVisible();
    await expect(getButton(helperPage, 'Make Offer')).toBeVisible();
});

test('leaving an edited form asks first', async ({ openApp, driver }) => {
    const { poster, taskId } = await createOfferedTask(driver);
    const page = await openApp({ user: poster, path: `/task/${taskId}` });
    await tapButton(page, 'Edit');
    await fillField(page, 'Title', 'Unsaved title');

    await tapAndConfirm(page, 'Back', 'Leave');

    await expect(page.getByRole('heading', { name: 'Fix a leaking tap' })).toBeVisible();
});

test('a cancelled task is a plain screen for a stranger', async ({ openApp, driver }) => {
    const { poster, taskId } = await createOfferedTask(driver);
    const page = await openApp({ user: poster, path: `/task/${taskId}` });

    await tapAndConfirm(page, 'Cancel task', 'Yes, cancel it');

    const strangerPage = await openApp({ user: await driver.signUp(), path: `/task/${taskId}` });
    await expect(getText(strangerPage, 'This task is no longer open')).toBeVisible();
});
