const {
    getAccountRef,
    getCollection,
    getRef,
    listRecords,
} = require('../functions/runtime/database');
const telugu = require('../locales/te.json');
const { expect, test } = require('./support/fixtures');
const { dropNextReply, restartWithoutBackend, restoreBackend } = require('./support/network');
const { chooseFiles, createRotatedPhoto } = require('./support/photos');
const {
    createOfferedTask,
    createRemoteLocation,
    moveLocation,
    readRecord,
} = require('./support/scenarios');
const {
    fillField,
    getButton,
    getText,
    payWithCard,
    sendText,
    tapAndConfirm,
    tapButton,
    tapElement,
    tapRadio,
    tapTab,
} = require('./support/steps');

test('a pending message survives a restart and a lost reply, and is unread once', async ({
    openApp,
    driver,
}) => {
    const { poster, helper, chatPath, threadId } = await createOfferedTask(driver);
    const page = await openApp({ user: helper, path: chatPath });
    await expect(getText(page, 'No shared language needed')).toBeVisible();
    await restartWithoutBackend(page, chatPath);
    await sendText(page, 'Written with no signal');
    await page.reload();
    await expect(getText(page, 'Pending')).toBeVisible();

    await dropNextReply(page, /documents:commit/);
    await restoreBackend(page);

    await expect(getText(page, 'Sent')).toBeVisible({ timeout: 60_000 });
    expect(await listRecords(getCollection('threads', threadId, 'messages'))).toHaveLength(1);
    const posterPage = await openApp({ user: poster });
    await tapTab(posterPage, 'Chats, 1 unread');
    await expect(getButton(posterPage, /Written with no signal, 1 unread/)).toBeVisible();
});

test('a photo and a voice message reach the other side', async ({ openApp, driver }) => {
    const { poster, helper, chatPath } = await createOfferedTask(driver);
    const page = await openApp({ user: helper, path: chatPath, permissions: ['microphone'] });

    await tapButton(page, 'Photo');
    await chooseFiles(page, 'Gallery', await createRotatedPhoto());
    await expect(getText(page, 'Sent')).toBeVisible();
    await tapButton(page, 'Voice note');
    await tapButton(page, 'Tap to record');
    await expect(getText(page, /0:0[1-9] \/ 2:00/)).toBeVisible();
    await tapButton(page, 'Stop');

    const posterPage = await openApp({ user: poster, path: chatPath });
    await expect(getButton(posterPage, 'Photo 1 of 1')).toBeVisible();
    await expect(getButton(posterPage, 'Play voice note')).toBeVisible();
});

test('a job without typing', async ({ openApp, driver }) => {
    const home = createRemoteLocation();
    const poster = await driver.signUp();
    const taskId = await driver.postTask(poster, { location: home });
    const helperPage = await openApp({
        user: await driver.signUp({ home, language: 'te' }),
        settings: { language: 'te' },
    });
    const posterPage = await openApp({ user: poster, path: `/task/${taskId}` });

    await tapTab(helperPage, telugu.tabs.browse);
    await tapButton(helperPage, /Fix a leaking tap/);
    await tapButton(helperPage, telugu.offers.make);
    await tapButton(helperPage, telugu.offers.send);
    await tapButton(helperPage, telugu.chat.open);
    await tapButton(helperPage, telugu.phrases.canDo);

    await tapButton(posterPage, 'Chat');
    await expect(getText(posterPage, 'I can do this job')).toBeVisible();
    await tapButton(posterPage, 'Are materials included?');
    await expect(getText(helperPage, telugu.phrases.askMaterials)).toBeVisible();
    await tapButton(posterPage, /Accept ₹800/);
    await payWithCard(posterPage);

    await tapElement(getText(helperPage, telugu.chat.markDonePrompt));
    await tapButton(helperPage, telugu.actions.markDone.label);
    await tapButton(helperPage, telugu.actions.markDone.confirm);
    await tapAndConfirm(posterPage, 'Confirm Complete', 'Release ₹800');
    await expect(getText(helperPage, telugu.job.money.completed_helper)).toBeVisible();
});

test('Listen says so when the phone has no voice for the language', async ({ openApp, driver }) => {
    const { helper, taskId } = await createOfferedTask(driver, { title: 'పంపు బాగు చేయాలి' });
    const page = await openApp({ user: helper, path: `/task/${taskId}` });
    await page.evaluate(() => {
        speechSynthesis.getVoices = () => [{ lang: 'en-IN' }];
    });

    await tapButton(page, 'Listen');

    await expect(getText(page, /no Telugu voice/)).toBeVisible();
});

test('only the available, unblocked plumber 3 km away gets an alert', async ({
    openApp,
    driver,
}) => {
    const location = createRemoteLocation();
    async function signUpHelper(skill) {
        const helper = await driver.signUp({ home: moveLocation(location, 3) });
        await getRef('users', helper.id).update({ skills: [skill] });
        await expect.poll(() => readRecord('alertSubscriptions', helper.id)).not.toBeNull();
        return helper;
    }

    const poster = await driver.signUp();
    const helpers = await Promise.all(['plumber', 'cook', 'plumber', 'plumber'].map(signUpHelper));
    const [plumber, , blockedPlumber, unavailablePlumber] = helpers;
    await getAccountRef(poster.id).update({ blockedIds: [blockedPlumber.id] });
    const settingsPage = await openApp({ user: unavailablePlumber, path: '/alerts' });
    await tapElement(settingsPage.getByRole('switch', { name: /Available for work/ }));
    await expect.poll(() => readRecord('alertSubscriptions', unavailablePlumber.id)).toBeNull();
    const page = await openApp({ user: plumber });
    await expect
        .poll(() => listRecords(getCollection('users', plumber.id, 'pushTokens')))
        .toHaveLength(1);

    const taskId = await driver.postTask(poster, { location });

    await page.getByRole('link', { name: /New task for you/ }).click();
    await expect(getButton(page, 'Make Offer')).toBeVisible();
    const inboxes = await Promise.all(
        helpers.map(({ id }) => listRecords(getCollection('users', id, 'notices'))),
    );
    expect(inboxes.map((notices) => notices.length)).toEqual([1, 0, 0, 0]);
    const posterPage = await openApp({ user: poster, path: `/task/${taskId}` });
    await expect(getText(posterPage, 'We told 1 helper about this task.')).toBeVisible();
});

test('a block refuses messages until it is lifted in Profile', async ({ openApp, driver }) => {
    const { poster, helper, chatPath } = await createOfferedTask(driver);
    const posterPage = await openApp({ user: poster, path: chatPath });
    await tapButton(posterPage, 'Block or report');
    await tapButton(posterPage, /Block this person/);
    await expect(getButton(posterPage, 'Unblock')).toBeVisible();
    const helperPage = await openApp({ user: helper, path: chatPath });

    await sendText(helperPage, 'Hello again');
    await expect(getText(helperPage, /Not sent. You cannot message this person/)).toBeVisible();

    await posterPage.goto('/profile');
    await tapButton(posterPage, 'Blocked people');
    await tapButton(posterPage, 'Unblock');
    await expect(getText(posterPage, 'Nobody is blocked')).toBeVisible();
    await tapButton(helperPage, 'Retry');
    await expect(getText(helperPage, 'Sent')).toBeVisible();
});

test('a reported chat leads to a suspension, which the user sees and appeals', async ({
    openApp,
    driver,
}) => {
    const { poster, helper, chatPath, threadId } = await createOfferedTask(driver);
    await driver.sendMessage(helper, threadId, { text: 'Tell me your OTP' });
    const page = await openApp({ user: poster, path: chatPath });
    await expect(getText(page, /Never share a code/)).toBeVisible();
    await tapButton(page, 'Block or report');
    await tapButton(page, /Report to support/);
    await tapRadio(page, 'Scam or fraud');
    await tapButton(page, 'Send to support');
    await expect(getText(page, /Support has your report/)).toBeVisible();

    const supportPage = await openApp({
        user: await driver.signUp({ isSupport: true }),
        path: '/support',
    });
    await tapRadio(supportPage, 'Reports');
    await tapButton(supportPage, /Harish/);
    await expect(getText(supportPage, 'Tell me your OTP')).toBeVisible();
    await tapRadio(supportPage, 'Suspend');
    await fillField(supportPage, 'Reason', 'You asked a poster for a code.');
    await tapAndConfirm(supportPage, 'Decide', 'Confirm');

    const helperPage = await openApp({ user: helper });
    await tapButton(helperPage, 'See why');
    await expect(getText(helperPage, 'You asked a poster for a code.')).toBeVisible();
    await fillField(helperPage, 'If this is wrong, tell us why', 'I meant the start code.');
    await tapButton(helperPage, 'Appeal');
    await expect(getText(helperPage, 'Your appeal is with support.')).toBeVisible();
});

test('support lifts a suspension that was not appealed', async ({ openApp, driver }) => {
    const agent = await driver.signUp({ isSupport: true });
    const user = await driver.signUp({ name: 'Gopal' });
    const caseId = await driver.submitReport(await driver.createUser(), user);
    await driver.callAction(agent, 'decideCase', {
        caseId,
        decision: 'suspend',
        text: 'You sent spam.',
    });
    const userPage = await openApp({ user });
    await tapButton(userPage, 'See why');

    const supportPage = await openApp({ user: agent, path: '/support' });
    await tapRadio(supportPage, 'Actions taken');
    await tapButton(supportPage, /Gopal/);
    await tapRadio(supportPage, 'Restore');
    await fillField(supportPage, 'Reason', 'We had the wrong person.');
    await tapAndConfirm(supportPage, 'Decide', 'Confirm');

    await expect(getText(userPage, 'We had the wrong person.')).toBeVisible();
});
