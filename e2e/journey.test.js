const { expect, test } = require('./support/fixtures');
const {
    fillField,
    getButton,
    getText,
    payWithCard,
    signUp,
    submitTask,
    tapAndConfirm,
    tapButton,
    tapElement,
    tapRadio,
    tapTab,
} = require('./support/steps');

const TITLE = 'A/C & "fan" <b>';

async function writeReview(page, stars, comment) {
    await tapButton(page, 'Write a review');
    await tapRadio(page, `${stars} stars`);
    await fillField(page, 'Comment', comment);
    await tapButton(page, 'Save review');
    await expect(getButton(page, 'Your review')).toBeVisible();
}

test('journey: two new accounts go from sign-up to both reviews', async ({ openApp }) => {
    const poster = await openApp();
    const helper = await openApp();
    await signUp(poster, 'Meera Nair');
    await signUp(helper, 'Suresh Goud');

    await test.step('the poster posts a task', async () => {
        await tapButton(poster, 'Post Task');
        await tapRadio(poster, 'Electrician');
        await fillField(poster, 'Title', TITLE);
        await fillField(poster, 'Budget', 'Rs. 800/-');
        await tapButton(poster, 'Home');
        await fillField(poster, 'Flat and street', 'Flat 402, Green Park');
        await tapRadio(poster, 'Tomorrow');
        await submitTask(poster);
    });

    await test.step('the helper finds it and makes an offer', async () => {
        await tapTab(helper, 'Browse');
        await tapElement(getText(helper, TITLE));
        await tapButton(helper, 'Make Offer');
        await expect(helper.getByText(/Flat 402/)).toBeHidden();
        await fillField(helper, 'Your price', '750');
        await tapButton(helper, 'Send offer');
    });

    await test.step('the poster pays', async () => {
        await tapButton(poster, 'Accept ₹750');
        await expect(poster.getByLabel('Total ₹787.50')).toBeVisible();
        await payWithCard(poster);
    });

    await test.step('the helper gets the address and does the job', async () => {
        await tapButton(helper, 'Open the job');
        await expect(getText(helper, 'Work address: Flat 402, Green Park, Madhapur')).toBeVisible();
        await expect(getButton(helper, 'Call')).toBeVisible();
        await tapButton(helper, 'Mark Done');
        await tapButton(helper, 'Yes, it is done');
        await tapAndConfirm(poster, 'Confirm Complete', 'Release ₹750');
    });

    await test.step('both review', async () => {
        await writeReview(poster, 5, 'Quick and tidy.');
        await writeReview(helper, 4, 'Clear instructions.');
        await expect(getButton(poster, 'Suresh Goud 5.0 (1 review)')).toBeVisible();
        await expect(getButton(helper, 'Meera Nair 4.0 (1 review)')).toBeVisible();
    });

    await helper.goto('/profile');
    await expect(getButton(helper, 'Earnings ₹750')).toBeVisible();
});
