const { createPhoneNumber } = require('../../dev/backend/accountSteps');
const { chooseFiles, createRotatedPhoto } = require('../support/photos');

// react-native-copilot passes no label to its Modal. Only a browser makes that a dialog.
const UNNAMED_TOUR_DIALOG = 'aria-dialog-name: <div aria-modal="true" role="dialog">';

// Each tour receives the page, the sample ids, and the steps from capture.js. Labels are locale keys.

async function tourSignUp({ page, driver, t, tapControl, captureScreen }) {
    await captureScreen('welcome');
    await tapControl('help.title');
    await captureScreen('help');
    await page.getByRole('button').nth(2).click();
    await captureScreen('terms');
    await tapControl('common.back');
    await tapControl('common.back');
    const phone = createPhoneNumber();
    await page.getByLabel(t('welcome.phone')).fill(phone);
    await tapControl('welcome.sendCode');
    await page.getByLabel(t('code.label')).waitFor();
    await captureScreen('code');
    await page.getByLabel(t('code.label')).fill(await driver.getLatestCode(phone));
    await page.getByText(t('consent.title')).waitFor();
    await captureScreen('consent');
    await tapControl('consent.accept');
    await tapControl('common.continue');
    await captureScreen('profile-setup-errors');
    await page.getByLabel(t('profileForm.name')).fill('Venkata Satyanarayana Chowdary');
    await tapControl('places.search');
    await page.getByLabel(t('places.searchLabel')).fill('Adilabad');
    await captureScreen('area-search');
    await page.getByRole('dialog').getByRole('button').nth(1).click();
    await tapControl('common.continue');
    await page.getByText(t('tour.stops.Home')).waitFor();
    await captureScreen('first-run-tour', [UNNAMED_TOUR_DIALOG]);
    await tapControl('tour.skip');
    await captureScreen('home-empty');
    await tapControl('tabs.browse', 'tab');
    await captureScreen('browse-empty');
    await tapControl('tabs.chats', 'tab');
    await captureScreen('chats-empty');
    await tapControl('tabs.home', 'tab');
    await tapControl('taskForm.post');
    await tapControl('categories.photographer', 'radio');
    await chooseFiles(page, t('media.gallery'), await createRotatedPhoto());
    await page.locator('img[src*="fakeMedia"]').waitFor();
    await page.getByLabel(t('taskForm.budget'), { exact: true }).fill('500-800');
    await tapControl('modes.online', 'tab');
    await tapControl('taskForm.post');
    await captureScreen('post-task-errors');
    await page.getByLabel(t('taskForm.budget'), { exact: true }).fill('800');
    await tapControl('timePresets.tomorrow', 'radio');
    await tapControl('taskForm.post');
    await page.getByText(t('offers.noneYet')).waitFor();
    await captureScreen('task-posted');
    await page
        .getByRole('button')
        .filter({ has: page.locator('img') })
        .click();
    await captureScreen('photo-viewer');
}

async function tourPoster({ page, ids, t, openScreen, tapControl, captureScreen }) {
    const { taskIds, users } = ids;
    await captureScreen('home');
    await tapControl('taskForm.post');
    await captureScreen('post-task');
    await tapControl('places.pin');
    await captureScreen('pin-picker');
    await openScreen(`/task/${taskIds.open}`, 'task-offers');
    await tapControl('offers.counter');
    await captureScreen('counter-offer-sheet');
    await openScreen(`/edit/${taskIds.open}`, 'edit-task');
    await openScreen(`/checkout/${taskIds.open}/${users.imran.id}`, 'checkout');
    await openScreen(`/job/${taskIds.done_pending}`, 'job-done');
    await tapControl('actions.confirm.label');
    await captureScreen('confirm-dialog');
    await tapControl('common.goBack');
    await tapControl('actions.raiseIssue.label');
    await captureScreen('raise-issue');
    await tapControl('common.back');
    await tapControl('extra.pay');
    await captureScreen('extra-checkout');
    await openScreen(`/job/${taskIds.disputed}`, 'job-disputed');
    await openScreen(`/review/${taskIds.done_pending}`, 'review');
    await openScreen(`/user/${users.ramesh.id}`, 'user-profile');
    await openScreen(`/job/${taskIds.assigned}`, 'job-poster');
    await openScreen(`/repost/${taskIds.completed}`, 'book-again');
    await openScreen('/chats', 'chats');
    await openScreen(`/chat/${taskIds.open}/${users.srinivas.id}`, 'chat-phrases');
    await tapControl('safety.title');
    await captureScreen('safety-sheet');
    await page.getByText(t('safety.report')).click();
    await captureScreen('report');
    await openScreen('/blocked', 'blocked');
    await openScreen('/inbox', 'inbox');
    await openScreen('/payments', 'payments');
    await openScreen(`/payments/${ids.refundedPaymentId}`, 'receipt');
    await openScreen('/credits', 'credits');
    await openScreen('/profile/delete', 'delete-account');
    await openScreen('/task/unknown', 'task-closed');
    await tapControl('common.back');
    await page.context().setOffline(true);
    await captureScreen('home-offline');
}

async function tourHelper({ ids, openScreen, tapControl, captureScreen }) {
    const { taskIds, users } = ids;
    await tapControl('home.segments.work', 'tab');
    await captureScreen('my-work');
    await openScreen('/browse', 'browse');
    await tapControl('browse.showMap');
    await captureScreen('browse-map');
    await openScreen(`/task/${taskIds.open}`, 'task');
    await tapControl('offers.make');
    await captureScreen('offer-sheet');
    await openScreen(`/job/${taskIds.assigned}`, 'job-helper');
    await tapControl('actions.requestExtra.label');
    await captureScreen('request-extra');
    await tapControl('common.back');
    await tapControl('actions.proposeTime.label');
    await captureScreen('propose-time');
    await tapControl('common.back');
    await tapControl('actions.markDone.label');
    await captureScreen('mark-done');
    await openScreen(`/chat/${taskIds.assigned}/${users.ramesh.id}`, 'chat');
    await tapControl('chat.allPhrases');
    await captureScreen('chat-all-phrases');
    await tapControl('media.voiceNote');
    await captureScreen('chat-recorder');
    await openScreen(`/sanction/${ids.sanctionId}`, 'sanction');
    await openScreen('/alerts', 'alerts');
    await openScreen('/profile', 'profile');
    await openScreen('/profile/edit', 'edit-profile');
    await openScreen('/earnings', 'earnings');
    await openScreen('/payout', 'payout');
    await tapControl('payout.methods.bank', 'tab');
    await captureScreen('payout-bank');
}

async function tourSupport({ ids: { caseIds }, openScreen }) {
    await openScreen('/support', 'support-desk');
    for (const [kind, caseId] of Object.entries(caseIds)) {
        await openScreen(`/support/${caseId}`, `support-${kind}`);
    }
}

/** `userKey` is the sample person who is signed in, if any. */
const TOURS = [
    { run: tourSignUp },
    { run: tourPoster, userKey: 'ananya' },
    { run: tourHelper, userKey: 'ramesh' },
    { run: tourSupport, userKey: 'kavya' },
];

module.exports = { TOURS };
