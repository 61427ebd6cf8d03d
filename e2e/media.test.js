const { setFaults } = require('../dev/functions/faults');
const { expect, test } = require('./support/fixtures');
const { chooseFiles, createRotatedPhoto, fetchImageMetadata } = require('./support/photos');
const { createParties, readRecord } = require('./support/scenarios');
const { fillOnlineTask, getButton, getText, submitTask, tapButton } = require('./support/steps');

test('a held recording is posted and plays for another user', async ({ openApp, driver }) => {
    const { poster, helper } = await createParties(driver);
    const page = await openApp({ user: poster, permissions: ['microphone'] });
    await fillOnlineTask(page, 'Spoken task');

    await getButton(page, 'Hold to record').hover();
    await page.mouse.down();
    await expect(getText(page, /0:0[3-9] \/ 2:00/)).toBeVisible();
    await page.mouse.up();
    await expect(getButton(page, 'Remove voice note')).toBeVisible();
    const taskId = await submitTask(page);

    const helperPage = await openApp({ user: helper, path: `/task/${taskId}` });
    await tapButton(helperPage, 'Play voice note');
    await expect(helperPage.getByRole('progressbar', { name: 'Voice note' })).not.toHaveAttribute(
        'aria-valuenow',
        '0',
    );
});

test('a brief press gives a hint, and the tap alternative records', async ({ openApp, driver }) => {
    const page = await openApp({
        user: await driver.signUp(),
        path: '/post',
        permissions: ['microphone'],
    });

    await getButton(page, 'Hold to record').click({ delay: 100 });
    await expect(getText(page, 'Keep holding the button while you speak.')).toBeVisible();

    await tapButton(page, 'Tap to record');
    await expect(getText(page, /0:0[1-9] \/ 2:00/)).toBeVisible();
    await tapButton(page, 'Stop');
    await expect(getButton(page, 'Play voice note')).toBeVisible();
});

test('a denied microphone hides the record button behind a hint', async ({ openApp, driver }) => {
    const page = await openApp({ user: await driver.signUp(), path: '/post' });
    // The browser's fake prompt always grants the microphone.
    await page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () =>
            Promise.reject(new DOMException('', 'NotAllowedError'));
    });

    await tapButton(page, 'Tap to record');

    await expect(getText(page, /The microphone is turned off/)).toBeVisible();
    await expect(getButton(page, 'Hold to record')).toBeHidden();
});

test('a photo is stored upright at 1600 px with no tags, and another user sees it', async ({
    openApp,
    driver,
}) => {
    const { poster, helper } = await createParties(driver);
    const page = await openApp({ user: poster });
    await fillOnlineTask(page, 'Task with a photo');

    await chooseFiles(page, 'Gallery', await createRotatedPhoto());
    await expect(getButton(page, 'Remove photo 1')).toBeVisible();
    const taskId = await submitTask(page);

    const [imageUrl] = (await readRecord('tasks', taskId)).imageUrls;
    const { width, height, exif } = await fetchImageMetadata(imageUrl);
    expect({ width, height, exif }).toEqual({ width: 1067, height: 1600, exif: undefined });
    const helperPage = await openApp({ user: helper, path: `/task/${taskId}` });
    await tapButton(helperPage, 'Photo 1 of 1');
    await expect(helperPage.locator(`img[src="${imageUrl}"]`)).toHaveJSProperty(
        'naturalHeight',
        1600,
    );
});

test('a failed upload shows Retry, and the task posts without that photo', async ({
    openApp,
    driver,
}) => {
    const page = await openApp({ user: await driver.signUp() });
    await fillOnlineTask(page, 'Task with a failed photo');
    await setFaults({ upload: 'failNext' });

    await chooseFiles(page, 'Gallery', await createRotatedPhoto());
    await expect(getButton(page, 'Retry')).toBeVisible();

    expect(await readRecord('tasks', await submitTask(page))).toMatchObject({ imageUrls: [] });
});

test('Retry uploads a failed profile photo', async ({ openApp, driver }) => {
    const user = await driver.signUp();
    const page = await openApp({ user, path: '/profile/edit' });
    await setFaults({ upload: 'failNext' });
    await chooseFiles(page, 'Gallery', await createRotatedPhoto());

    await tapButton(page, 'Retry');
    await tapButton(page, 'Save');

    await expect
        .poll(async () => (await readRecord('users', user.id)).photoUrl)
        .toContain(`/${user.id}/`);
});

test('an unreadable or oversized file is refused with its cause', async ({ openApp, driver }) => {
    const page = await openApp({ user: await driver.signUp(), path: '/post' });
    const file = { name: 'a.jpg', mimeType: 'image/jpeg' };

    await chooseFiles(page, 'Gallery', { ...file, buffer: Buffer.from('not an image') });
    await expect(getText(page, 'That file is not a JPEG or PNG photo.')).toBeVisible();

    await chooseFiles(page, 'Gallery', { ...file, buffer: Buffer.alloc(11 * 1024 * 1024) });
    await expect(getText(page, /over 10 MB/)).toBeVisible();
});
