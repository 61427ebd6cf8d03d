const { AREAS } = require('../dev/sample/areas');
const { getCollection, listRecords } = require('../functions/runtime/database');
const { expect, test } = require('./support/fixtures');
const { dropNextReply, restartWithoutBackend } = require('./support/network');
const { createAssignedJob, createRemoteLocation } = require('./support/scenarios');
const {
    fillOnlineTask,
    getButton,
    getText,
    submitTask,
    tapAndConfirm,
    tapButton,
    tapTab,
} = require('./support/steps');

function readStorage(page) {
    return page.evaluate(() => JSON.stringify(localStorage));
}

test('Home and Browse open from saved data when the back end is unreachable', async ({
    openApp,
    driver,
}) => {
    const home = createRemoteLocation();
    const user = await driver.signUp({ home });
    for (const title of ['Saved task 1', 'Saved task 2', 'Saved task 3']) {
        await driver.postTask(user, { title, location: home });
    }
    const page = await openApp({ user });
    await expect(getButton(page, /Saved task/)).toHaveCount(3);
    await tapTab(page, 'Browse');
    await expect(getButton(page, /Saved task.*km/)).toHaveCount(3);

    await restartWithoutBackend(page, '/');

    await expect(getText(page, 'Showing saved data')).toBeVisible();
    await expect(getButton(page, /Saved task/)).toHaveCount(3);
    await tapTab(page, 'Browse');
    await expect(getButton(page, /Saved task.*km/)).toHaveCount(3);
});

test('a job that was never opened keeps its address with no signal', async ({
    openApp,
    driver,
}) => {
    const { helper } = await createAssignedJob(driver, {
        location: AREAS.kondapur,
        addressText: 'Flat 9B',
    });
    const page = await openApp({ user: helper });
    await expect.poll(() => readStorage(page)).toContain('Flat 9B');

    await restartWithoutBackend(page, '/');
    await tapTab(page, 'My work');
    await tapButton(page, /Fix a leaking tap/);

    await expect(getText(page, 'Work address: Flat 9B, Kondapur')).toBeVisible();
    await expect(getButton(page, 'Call')).toBeVisible();
});

test('offline, Post is disabled and the draft survives a restart', async ({ openApp, driver }) => {
    const page = await openApp({ user: await driver.signUp() });
    await fillOnlineTask(page, 'Drafted task');

    await page.context().setOffline(true);
    await expect(getText(page, /Your draft is saved/)).toBeVisible();
    await expect(getButton(page, 'Post Task')).toBeDisabled();

    await page.context().setOffline(false);
    await page.reload();
    await expect(page.getByLabel('Title')).toHaveValue('Drafted task');
});

test('posting again after a lost reply creates one task', async ({ openApp, driver }) => {
    const user = await driver.signUp();
    const page = await openApp({ user });
    await fillOnlineTask(page, 'Posted once');
    await dropNextReply(page, '**/tasks');

    await tapButton(page, 'Post Task');
    await expect(getText(page, /We could not connect/)).toBeVisible();
    await submitTask(page);

    expect(await listRecords(getCollection('tasks').where('posterId', '==', user.id))).toHaveLength(
        1,
    );
});

test('the next task starts from an empty form', async ({ openApp, driver }) => {
    const page = await openApp({ user: await driver.signUp() });
    await fillOnlineTask(page, 'First task');
    await submitTask(page);

    await tapButton(page, 'Back');
    await tapButton(page, 'Post Task');

    await expect(page.getByLabel('Title')).toHaveValue('');
});

test('signing out leaves nothing of the user on the phone', async ({ openApp, driver }) => {
    const user = await driver.signUp();
    await driver.postTask(user, { title: 'Private listed task' });
    const page = await openApp({ user });
    await fillOnlineTask(page, 'Private draft');
    await tapButton(page, 'Back');
    await tapTab(page, 'Profile');

    await tapAndConfirm(page, 'Sign out', 'Yes, sign out');

    await expect(getButton(page, 'Send code')).toBeVisible();
    expect(await readStorage(page)).not.toMatch(new RegExp(`Private|${user.id}|${user.phone}`));
});

test('damaged stored data does not stop the app from starting', async ({ openApp, driver }) => {
    const page = await openApp({ user: await driver.signUp() });
    await page.addInitScript(() => {
        localStorage.setItem('sameep.session', '{"state":');
        localStorage.setItem('sameep.pinnedData', '{"version":1,"state":{"entries":null}}');
    });

    await page.reload();

    await expect(getText(page, 'Nothing posted yet')).toBeVisible();
});
