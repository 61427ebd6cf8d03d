const { text: readText } = require('node:stream/consumers');
const { AREAS } = require('../dev/sample/areas');
const { DAY_MS } = require('../functions/domain/durations');
const { expect, test } = require('./support/fixtures');
const { chooseFiles } = require('./support/photos');
const { createAssignedJob, createOfferedTask, readRecord } = require('./support/scenarios');
const {
    fillField,
    getButton,
    getText,
    payWithCard,
    submitTask,
    tapAndConfirm,
    tapButton,
    tapElement,
    tapRadio,
} = require('./support/steps');

async function openJobForBoth(openApp, { poster, helper, jobPath }) {
    return {
        posterPage: await openApp({ user: poster, path: jobPath }),
        helperPage: await openApp({ user: helper, path: jobPath }),
    };
}

async function downloadText(page, buttonName) {
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        tapElement(getButton(page, buttonName).first()),
    ]);
    return readText(await download.createReadStream());
}

test('job day: a reschedule', async ({ openApp, driver }) => {
    const job = await createAssignedJob(driver);
    const { posterPage, helperPage } = await openJobForBoth(openApp, job);

    await tapButton(helperPage, 'Suggest a new time');
    await tapRadio(helperPage, 'Tomorrow');
    await tapButton(helperPage, 'Suggest this time');
    await tapButton(posterPage, 'Accept the new time');

    await expect(getText(helperPage, 'New time agreed: Tomorrow, 6:00 pm')).toBeVisible();
    expect(await downloadText(helperPage, 'Add to calendar')).toMatch(/DTSTART:\d{8}T123000Z/);
});

test('job day: a wrong and a right start code', async ({ openApp, driver }) => {
    const job = await createAssignedJob(driver, { location: AREAS.ameerpet });
    const { posterPage, helperPage } = await openJobForBoth(openApp, job);
    await tapButton(helperPage, 'On my way');
    await expect(getText(posterPage, 'Harish is on the way.')).toBeVisible();
    const code = await getText(posterPage, /^\d{4}$/).innerText();

    await tapButton(helperPage, 'Enter start code');
    await fillField(helperPage, 'Start code', code === '1111' ? '2222' : '1111');
    await tapButton(helperPage, 'Start the job');
    await expect(getText(helperPage, /That is not the start code/)).toBeVisible();

    await fillField(helperPage, 'Start code', code);
    await tapButton(helperPage, 'Start the job');
    await expect(getText(posterPage, /This is Harish, the helper that you booked/)).toBeVisible();
});

test('job day: Mark Done made offline', async ({ openApp, driver }) => {
    const { helper, taskId, jobPath } = await createAssignedJob(driver);
    const page = await openApp({ user: helper, path: jobPath });
    await expect(getButton(page, 'Mark Done')).toBeVisible();

    await page.context().setOffline(true);
    await tapButton(page, 'Mark Done');
    await tapButton(page, 'Yes, it is done');
    await expect(getText(page, /Pending. It will be sent/)).toBeVisible();
    await page.context().setOffline(false);

    await expect(getText(page, 'Awaiting confirmation')).toBeVisible();
    expect(await readRecord('tasks', taskId)).toMatchObject({ deliveryCount: 1 });
});

test('job day: a ₹350 extra on an ₹800 job', async ({ openApp, driver }) => {
    const job = await createAssignedJob(driver);
    await driver.savePayoutDetails(job.helper);
    const { posterPage, helperPage } = await openJobForBoth(openApp, job);

    await tapButton(helperPage, 'Ask for an extra');
    await fillField(helperPage, 'Amount', '350');
    await fillField(helperPage, 'What is it for?', 'New valve');
    await tapButton(helperPage, 'Ask the poster');
    await tapButton(posterPage, 'Pay the extra');
    await expect(posterPage.getByLabel('Total ₹367.50')).toBeVisible();
    await payWithCard(posterPage);
    await expect(getText(posterPage, '₹1,150')).toBeVisible();

    await driver.completeJob(job);
    await driver.runSchedules();
    expect(await readRecord('users', job.helper.id, 'private/earnings')).toMatchObject({
        paidPaise: 115000,
    });
});

test('job day: a file delivered, changed and accepted', async ({ openApp, driver }) => {
    const { posterPage, helperPage } = await openJobForBoth(
        openApp,
        await createAssignedJob(driver),
    );

    async function deliverFile(name, content) {
        await tapButton(helperPage, 'Mark Done');
        await chooseFiles(helperPage, 'Add a file', {
            name,
            mimeType: 'image/svg+xml',
            buffer: Buffer.from(content),
        });
        await expect(getText(helperPage, name)).toBeVisible();
        await tapButton(helperPage, 'Yes, it is done');
    }

    await deliverFile('logo.svg', '<svg>red</svg>');
    await tapButton(posterPage, 'Ask for changes');
    await fillField(posterPage, 'What should change?', 'Please make it green.');
    await tapButton(posterPage, 'Send to the helper');
    await deliverFile('logo-2.svg', '<svg>green</svg>');

    expect(await downloadText(posterPage, /logo-2\.svg/)).toBe('<svg>green</svg>');
    await tapAndConfirm(posterPage, 'Confirm Complete', 'Release ₹800');
    await expect(getText(helperPage, 'Completed')).toBeVisible();
});

test('job day: a no-show replaced by an earlier bidder', async ({ openApp, driver }) => {
    const { poster, helper, taskId } = await createOfferedTask(driver);
    const bidder = await driver.signUp({ name: 'Bala' });
    await driver.makeOffer(bidder, taskId);
    await driver.payOrder(poster, await driver.startCheckout(poster, taskId, helper));
    await driver.advanceClock(DAY_MS);
    const posterPage = await openApp({ user: poster, path: `/job/${taskId}` });

    await tapAndConfirm(posterPage, 'The helper did not come', 'Refund and post again');
    const bidderPage = await openApp({ user: bidder, path: '/inbox' });
    await tapButton(bidderPage, /You are invited/);
    await tapButton(bidderPage, 'Make Offer');
    await tapButton(bidderPage, 'Send offer');
    await tapButton(posterPage, 'Open the new task');
    await tapButton(posterPage, 'Accept ₹800');
    await payWithCard(posterPage);

    await expect(getButton(bidderPage, 'Open the job')).toBeVisible();
});

test('job day: Book again', async ({ openApp, driver }) => {
    const job = await createAssignedJob(driver);
    await driver.completeJob(job);
    const page = await openApp({ user: job.poster, path: job.jobPath });

    await tapButton(page, 'Book again');
    await tapRadio(page, 'Tomorrow');
    await submitTask(page);

    const helperPage = await openApp({ user: job.helper, path: '/inbox' });
    await expect(
        getButton(helperPage, /invited to make an offer on “Fix a leaking tap”, ₹800/),
    ).toBeVisible();
});

test('job day: a counter-offer taken', async ({ openApp, driver }) => {
    const { poster, helper, taskId, chatPath } = await createOfferedTask(driver);
    const posterPage = await openApp({ user: poster, path: `/task/${taskId}` });

    await tapButton(posterPage, 'Suggest another price');
    await tapRadio(posterPage, '₹700');
    await tapButton(posterPage, 'Send');
    await tapButton(await openApp({ user: helper, path: chatPath }), 'Agree to ₹700');

    await expect(getButton(posterPage, /Accept ₹700/)).toBeVisible();
});
