const { createPhoneNumber } = require('../../dev/backend/accountSteps');
const { expect } = require('./fixtures');

/** Matches text on the screen that is in front. */
function getText(page, text) {
    return page
        .getByText(text, { exact: typeof text === 'string' })
        .filter({ visible: true })
        .last();
}

function getButton(scope, name) {
    return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

/**
 * Waits until `locator` can be tapped, then taps it. A mouse click is lost if arriving data moves
 * the element between the press and the release, which does not happen to a touch on a phone.
 */
async function tapElement(locator) {
    await locator.click({ trial: true });
    await locator.dispatchEvent('click');
}

function tapButton(scope, name) {
    return tapElement(getButton(scope, name));
}

function tapTab(page, name) {
    return tapElement(page.getByRole('tab', { name }));
}

function tapRadio(page, name) {
    return tapElement(page.getByRole('radio', { name, exact: true }));
}

function fillField(page, label, text) {
    return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

async function tapAndConfirm(page, buttonName, confirmName) {
    await tapButton(page, buttonName);
    await tapButton(page.getByRole('dialog'), confirmName);
    await expect(page.getByRole('dialog')).toBeHidden();
}

/** Reads the code from the dev panel, as a developer does. */
async function enterCodeFromSms(page, phone, textPart = 'sign-in') {
    await tapButton(page, /Dev tools/);
    const sms = await page
        .getByText(new RegExp(`${phone}: \\d{6}.*${textPart}`))
        .first()
        .innerText();
    await tapButton(page, /Dev tools/);
    await fillField(page, '6-digit code', sms.match(/: (\d{6})/)[1]);
}

async function signIn(page, phone = createPhoneNumber()) {
    await fillField(page, 'Mobile number', phone);
    await tapButton(page, 'Send code');
    await enterCodeFromSms(page, phone);
    await tapButton(page, 'I am 18 or over, and I agree');
}

async function setUpProfile(page, name) {
    await fillField(page, 'Your name', name);
    await tapButton(page, 'Search for an area');
    await page.getByLabel('Area or town').fill('madapur');
    await tapButton(page, /^Madhapur Hyderabad/);
    await tapButton(page, 'Continue');
}

async function signUp(page, name) {
    await signIn(page);
    await setUpProfile(page, name);
}

/** Opens Post Task and fills everything that an online task needs. */
async function fillOnlineTask(page, title) {
    await tapButton(page, 'Post Task');
    await tapRadio(page, 'Other');
    await fillField(page, 'Title', title);
    await fillField(page, 'Budget', '800');
    await tapTab(page, 'Online');
    await tapRadio(page, 'Tomorrow');
}

async function submitTask(page) {
    await tapButton(page, 'Post Task');
    await expect(page).toHaveURL(/\/task\/\w+$/);
    return page.url().split('/').at(-1);
}

async function payWithCard(page, cardName = /Test card that pays/) {
    await tapButton(page, /^(Pay ₹|Retry)/);
    await tapButton(page, cardName);
}

async function sendText(page, text) {
    await fillField(page, 'Message', text);
    await tapButton(page, 'Send');
}

module.exports = {
    enterCodeFromSms,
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
    tapAndConfirm,
    tapButton,
    tapElement,
    tapRadio,
    tapTab,
};
