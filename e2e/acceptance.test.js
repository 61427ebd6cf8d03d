const { DAY_MS, HOUR_MS } = require('../functions/domain/durations');
const { getAccountRef, getCollection, listRecords } = require('../functions/runtime/database');
const { expect, test } = require('./support/fixtures');
const {
    createAssignedJob,
    createOfferedTask,
    createParties,
    createRemoteLocation,
    getPositionOptions,
    moveLocation,
    readRecord,
} = require('./support/scenarios');
const {
    fillField,
    fillOnlineTask,
    getButton,
    getText,
    payWithCard,
    sendText,
    setUpProfile,
    signIn,
    signUp,
    submitTask,
    tapButton,
    tapElement,
    tapTab,
} = require('./support/steps');

test('check 1: a posted online task is on Home and in Browse for another user', async ({
    openApp,
    driver,
}) => {
    const { poster, helper } = await createParties(driver);
    const page = await openApp({ user: poster });
    await expect(getText(page, 'Nothing posted yet')).toBeVisible();

    await fillOnlineTask(page, 'Logo touch-up');
    await submitTask(page);
    await tapButton(page, 'Back');

    await expect(page.getByRole('heading', { name: 'Open' })).toBeVisible();
    await expect(getButton(page, /₹800 Logo touch-up Online Tomorrow/)).toBeVisible();
    const helperPage = await openApp({ user: helper, path: '/browse' });
    await tapTab(helperPage, 'Online');
    await expect(getButton(helperPage, /Logo touch-up/)).toBeVisible();
});

test('check 2: an in-person task needs a location', async ({ openApp, driver }) => {
    const poster = await driver.signUp();
    const page = await openApp({ user: poster });
    await fillOnlineTask(page, 'Fix my tap');
    await tapTab(page, 'In person');

    await tapButton(page, 'Post Task');

    await expect(getText(page, 'Choose a location for an in-person task.')).toBeInViewport();
    expect(await listRecords(getCollection('tasks').where('posterId', '==', poster.id))).toEqual(
        [],
    );
});

test('check 3: a task 3 km away is hidden at 2 km and shown at 5 km', async ({
    openApp,
    driver,
}) => {
    const { poster, helper } = await createParties(driver);
    const position = createRemoteLocation();
    await driver.postTask(poster, { location: moveLocation(position, 3) });
    const page = await openApp({ user: helper, path: '/browse', ...getPositionOptions(position) });

    await page.getByLabel('Distance').selectOption('2');
    await expect(getText(page, 'No tasks here right now')).toBeVisible();

    await page.getByLabel('Distance').selectOption('5');
    await expect(getButton(page, /Fix a leaking tap 3\.0 km/)).toBeVisible();
});

test('check 4: a second offer is blocked with a prompt to edit the first', async ({
    openApp,
    driver,
}) => {
    const { poster, helper } = await createParties(driver);
    const taskId = await driver.postTask(poster);
    const page = await openApp({ user: helper, path: `/task/${taskId}` });
    await tapButton(page, 'Make Offer');
    const offerId = await driver.makeOffer(helper, taskId, { amountPaise: 70000 });

    await tapButton(page, 'Send offer');

    await expect(getText(page, 'You already have an offer on this task.')).toBeVisible();
    await expect(getButton(page.getByRole('dialog'), 'Edit your offer')).toBeVisible();
    expect(await readRecord('offers', offerId)).toMatchObject({ amountPaise: 70000 });
    await tapButton(page, 'Close');
    await expect(getButton(page, 'Make Offer')).toBeHidden();
});

test('check 5: a credit waives the fee at checkout', async ({ openApp, driver }) => {
    const { poster, taskId } = await createOfferedTask(driver);
    await driver.makeOffer(await driver.signUp(), taskId, { amountPaise: 90000 });
    await getAccountRef(poster.id).update({ credits: 2 });
    const page = await openApp({ user: poster, path: `/task/${taskId}` });

    await tapButton(page, 'Accept ₹800');
    await tapElement(page.getByRole('switch', { name: /Use 1 credit/ }));
    await expect(page.getByLabel('Fee waived by 1 credit −₹40')).toBeVisible();
    await expect(page.getByLabel('Total ₹800')).toBeVisible();
    await payWithCard(page);

    await expect(getText(page, 'Paid in the app, no cash due')).toBeVisible();
    await tapButton(page, 'Back');
    await expect(getText(page, 'Assigned')).toBeVisible();
    await expect(getText(page, 'Declined')).toBeVisible();
    await tapButton(page, 'Back');
    await tapTab(page, 'Profile');
    await expect(getButton(page, 'Credits 1')).toBeVisible();
});

test('check 6: a declined payment leaves the task open, and Retry works', async ({
    openApp,
    driver,
}) => {
    const { poster, taskId, checkoutPath } = await createOfferedTask(driver);
    const page = await openApp({ user: poster, path: checkoutPath });

    await payWithCard(page, /Test card that declines/);
    await expect(getText(page, /Payment failed/)).toBeVisible();
    expect(await readRecord('tasks', taskId)).toMatchObject({ status: 'open' });

    await tapButton(page, 'Retry · ₹840');
    await tapButton(page, /Test card that pays/);
    await expect(getText(page, 'Assigned')).toBeVisible();
});

test('check 7: a done task completes and releases after 72 hours', async ({ openApp, driver }) => {
    const { poster, helper, taskId, jobPath } = await createAssignedJob(driver);
    await driver.sendEvent(helper, taskId, 'markDone');
    const page = await openApp({ user: poster, path: jobPath });
    await expect(getText(page, 'Awaiting confirmation')).toBeVisible();

    await driver.advanceClock(72 * HOUR_MS);

    await expect(getText(page, 'Completed')).toBeVisible();
    await page.goto('/payments');
    await expect(getText(page, 'Released to the helper')).toBeVisible();
});

test('check 8: a referral earns 2 credits, once', async ({ openApp, driver }) => {
    const { poster, helper: referrer } = await createParties(driver);
    const referrerPage = await openApp({
        user: referrer,
        path: '/credits',
        permissions: ['clipboard-read', 'clipboard-write'],
    });
    await tapButton(referrerPage, 'Share');
    const sharedText = await referrerPage.evaluate(() => navigator.clipboard.readText());
    const refereePage = await openApp();
    await refereePage.goto(sharedText.split('\n').at(-1));
    await refereePage.getByRole('link', { name: 'Open Sameep' }).click();
    await expect(refereePage.getByLabel('Invite code')).toHaveValue(sharedText.slice(-8));
    await signUp(refereePage, 'Bhavana');
    await expect(getText(refereePage, 'Nothing posted yet')).toBeVisible();
    const [referee] = await listRecords(
        getCollection('referrals').where('referrerId', '==', referrer.id),
    );

    for (const title of ['First job', 'Second job']) {
        const { taskId } = await driver.createJob(poster, referee, { title });
        await driver.completeJob({ poster, helper: referee, taskId });
    }

    await expect(getText(referrerPage, 'You have 2 credits')).toBeVisible();
    expect(await readRecord('users', referrer.id, 'private/account')).toMatchObject({ credits: 2 });
});

test('check 9: a message sent offline is pending, then sent, and arrives once', async ({
    openApp,
    driver,
}) => {
    const { poster, helper, chatPath } = await createOfferedTask(driver);
    const page = await openApp({ user: helper, path: chatPath });
    await expect(getText(page, 'No shared language needed')).toBeVisible();

    await page.context().setOffline(true);
    await sendText(page, 'I can come today');
    await expect(getText(page, 'Pending')).toBeVisible();
    await page.context().setOffline(false);

    await expect(getText(page, 'Sent')).toBeVisible();
    const posterPage = await openApp({ user: poster, path: chatPath });
    await expect(posterPage.getByText('I can come today')).toHaveCount(1);
    await expect(getText(page, 'Seen')).toBeVisible();
});

test('check 10: switching to Telugu changes the labels at once', async ({ openApp, driver }) => {
    const telugu = require('../locales/te.json');
    const page = await openApp({ user: await driver.signUp(), path: '/profile' });

    await tapTab(page, 'తెలుగు');

    await tapTab(page, telugu.tabs.home);
    await expect(getButton(page, telugu.taskForm.post)).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Browse' })).toBeHidden();
});

test('check 11: a task link survives sign-in, a restart and Profile Setup', async ({
    openApp,
    driver,
}) => {
    const taskId = await driver.postTask(await driver.signUp(), { title: 'Linked task' });
    const page = await openApp({ path: `/task/${taskId}` });

    await signIn(page);
    await expect(getText(page, 'Set up your profile')).toBeVisible();
    await page.goto('/');
    await setUpProfile(page, 'Lata');

    await expect(page.getByRole('heading', { name: 'Linked task' })).toBeVisible();
    await tapButton(page, 'Back');
    await expect(getText(page, 'Nothing posted yet')).toBeVisible();
    await page.goto('/');
    await expect(page.getByRole('heading', { name: 'Namaste, Lata' })).toBeVisible();
});

test('check 12: a review is read-only after 8 days', async ({ openApp, driver }) => {
    const job = await createAssignedJob(driver);
    await driver.completeJob(job);
    await driver.callAction(job.poster, 'saveReview', {
        taskId: job.taskId,
        stars: 4,
        comment: '',
    });
    const page = await openApp({ user: job.poster, path: job.jobPath });
    await tapButton(page, 'Your review');
    await fillField(page, 'Comment', 'Edited in time');
    await tapButton(page, 'Save review');
    await expect(getText(page, 'Thank you for your review.')).toBeVisible();

    await driver.advanceClock(8 * DAY_MS);
    const laterPage = await openApp({ user: job.poster, path: job.jobPath });
    await tapButton(laterPage, 'Your review');

    await expect(getText(laterPage, 'A review cannot be changed after 7 days.')).toBeVisible();
    await expect(getText(laterPage, 'Edited in time')).toBeVisible();
    await expect(getButton(laterPage, 'Save review')).toBeHidden();
});
