const { createPhoneNumber } = require('../../dev/backend/createDriver');

// Each tour receives the page, the sample ids, and the steps from capture.js. Labels are locale keys.

async function tourSignUp({ page, driver, t, tap, capture }) {
    await capture('welcome');
    await tap('help.title');
    await capture('help');
    await page.getByRole('button').nth(2).click();
    await capture('terms');
    await tap('common.back');
    await tap('common.back');
    const phone = createPhoneNumber();
    await page.getByLabel(t('welcome.phone')).fill(phone);
    await tap('welcome.sendCode');
    await page.getByLabel(t('code.label')).waitFor();
    await capture('code');
    await page.getByLabel(t('code.label')).fill(await driver.getLatestCode(phone));
    await page.getByText(t('consent.title')).waitFor();
    await capture('consent');
    await tap('consent.accept');
    await tap('common.continue');
    await capture('profile-setup-errors');
    await page.getByLabel(t('profileForm.name')).fill('Venkata Satyanarayana Chowdary');
    await tap('places.search');
    await page.getByLabel(t('places.searchLabel')).fill('Adilabad');
    await capture('area-search');
    await page.getByRole('dialog').getByRole('button').nth(1).click();
    await tap('common.continue');
    await page.getByText(t('home.emptyTitle')).waitFor();
    await capture('home-empty');
    await tap('tabs.browse', 'tab');
    await capture('browse-empty');
}

async function tourPoster({ page, ids, t, open, tap, capture }) {
    const { taskIds, users } = ids;
    await capture('home');
    await tap('taskForm.post');
    await capture('post-task');
    await tap('places.pin');
    await capture('pin-picker');
    await open(`/task/${taskIds.open}`, 'task-offers');
    await open(`/edit/${taskIds.open}`, 'edit-task');
    await open(`/checkout/${taskIds.open}/${users.imran.id}`, 'checkout');
    await open(`/job/${taskIds.done_pending}`, 'job-done');
    await tap('actions.confirm.label');
    await capture('confirm-dialog');
    await tap('common.goBack');
    await tap('actions.raiseIssue.label');
    await capture('raise-issue');
    await open(`/job/${taskIds.disputed}`, 'job-disputed');
    await open(`/review/${taskIds.done_pending}`, 'review');
    await open(`/user/${users.ramesh.id}`, 'user-profile');
    await open(`/job/${taskIds.assigned}`, 'job-poster');
    await open(`/repost/${taskIds.completed}`, 'book-again');
    await open('/chats', 'chats');
    await open(`/chat/${taskIds.open}/${users.srinivas.id}`, 'chat-phrases');
    await tap('safety.title');
    await capture('safety-sheet');
    await page.getByText(t('safety.report')).click();
    await capture('report');
    await open('/blocked', 'blocked');
    await open('/inbox', 'inbox');
    await open('/payments', 'payments');
    await open(`/payments/${ids.refundedPaymentId}`, 'receipt');
    await open('/credits', 'credits');
    await open('/profile/delete', 'delete-account');
    await open('/task/unknown', 'task-closed');
    await tap('common.back');
    await page.context().setOffline(true);
    await capture('home-offline');
}

async function tourHelper({ ids: { taskIds, users }, open, tap, capture }) {
    await tap('home.segments.work', 'tab');
    await capture('my-work');
    await open('/browse', 'browse');
    await tap('browse.showMap');
    await capture('browse-map');
    await open(`/task/${taskIds.open}`, 'task');
    await tap('offers.make');
    await capture('offer-sheet');
    await open(`/job/${taskIds.assigned}`, 'job-helper');
    await tap('actions.requestExtra.label');
    await capture('request-extra');
    await tap('common.back');
    await tap('actions.proposeTime.label');
    await capture('propose-time');
    await tap('common.back');
    await tap('actions.markDone.label');
    await capture('mark-done');
    await open(`/chat/${taskIds.assigned}/${users.ramesh.id}`, 'chat');
    await open('/alerts', 'alerts');
    await open('/profile', 'profile');
    await open('/profile/edit', 'edit-profile');
    await open('/earnings', 'earnings');
    await open('/payout', 'payout');
}

async function tourSupport({ ids: { taskIds }, open }) {
    await open('/support', 'support-desk');
    await open(`/support/dispute_${taskIds.disputed}`, 'support-case');
}

/** `userKey` is the sample person who is signed in, if any. */
const TOURS = [
    { run: tourSignUp },
    { run: tourPoster, userKey: 'ananya' },
    { run: tourHelper, userKey: 'ramesh' },
    { run: tourSupport, userKey: 'kavya' },
];

module.exports = { TOURS };
