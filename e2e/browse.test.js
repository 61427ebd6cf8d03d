const { AREAS } = require('../dev/sample/areas');
const { getDistanceKm } = require('../functions/domain/geo');
const { expect, test } = require('./support/fixtures');
const { createRemoteLocation, moveLocation, readRecord } = require('./support/scenarios');
const {
    fillOnlineTask,
    getButton,

    submitTask,
    tapButton,
    tapTab,
} = require('./support/steps');

async function createNeighbours(driver) {
    const home = createRemoteLocation();
    return { home, poster: await driver.signUp({ home }), helper: await driver.signUp({ home }) };
}

test('with location denied, Nearby uses the home area and offers to allow it', async ({
    openApp,
    driver,
}) => {
    const { home, poster, helper } = await createNeighbours(driver);
    await driver.postTask(poster, { location: moveLocation(home, 1) });

    const page = await openApp({ user: helper, path: '/browse', permissions: [] });

    await expect(getButton(page, /1\.0 km/)).toBeVisible();
    await expect(getButton(page, 'Allow location')).toBeVisible();
});

test('the empty state widens the radius, which a restart keeps', async ({ openApp, driver }) => {
    const { home, poster, helper } = await createNeighbours(driver);
    await driver.postTask(poster, { location: moveLocation(home, 8) });
    const page = await openApp({ user: helper, path: '/browse' });

    await tapButton(page, 'Search within 10 km');
    await page.reload();

    await expect(getButton(page, /8\.0 km/)).toBeVisible();
});

test('a new task waits behind a pill', async ({ openApp, driver }) => {
    const { home, poster, helper } = await createNeighbours(driver);
    await driver.postTask(poster, { location: home });
    const page = await openApp({ user: helper, path: '/browse' });
    await expect(getButton(page, /Fix a leaking tap/)).toBeVisible();

    await driver.postTask(poster, { title: 'Just posted', location: home });

    await expect(getButton(page, 'New tasks')).toBeVisible();
    await expect(getButton(page, /Just posted/)).toBeHidden();
    await tapButton(page, 'New tasks');
    await expect(getButton(page, /Just posted/)).toBeVisible();
});

test('tapping a pin on the map shows its card', async ({ openApp, driver }) => {
    const { home, poster, helper } = await createNeighbours(driver);
    await driver.postTask(poster, { location: moveLocation(home, 2) });
    const page = await openApp({ user: helper, path: '/browse' });

    await tapButton(page, 'Show map');
    await tapButton(page, 'Fix a leaking tap, ₹800');

    await expect(getButton(page, /Fix a leaking tap 2\.0 km/)).toBeVisible();
});

test('dragging the map west puts the pin east of the home area', async ({ openApp, driver }) => {
    const page = await openApp({ user: await driver.signUp({ home: AREAS.madhapur }) });
    await fillOnlineTask(page, 'Pinned task');
    await tapTab(page, 'In person');
    await tapButton(page, 'Map pin');
    await expect(getButton(page, 'Zoom in')).toBeVisible();

    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(100, 400, { steps: 10 });
    await page.mouse.up();
    await tapButton(page, 'Use this spot');

    const contact = await readRecord('tasks', await submitTask(page), 'private/contact');
    expect(getDistanceKm(contact, moveLocation(AREAS.madhapur, 2))).toBeLessThan(0.4);
});
