const fc = require('fast-check');
const { deleteApp } = require('firebase/app');
const { CITY_CENTRE, createCityGenerator } = require('../../bench/support/cityTasks');
const { createClientDatabase } = require('../../dev/backend/createClientDatabase');
const { writeDocuments } = require('../../dev/backend/writeDocuments');
const { offsetPoint } = require('../../dev/sample/offsetPoint');
const { RADII_KM } = require('../../functions/domain/alertSettings');
const { CATEGORIES } = require('../../functions/domain/categories');
const { shownKm } = require('../../functions/domain/geo');
const { SORT_ORDERS, fetchBrowsePage } = require('../../helpers/browse');
const { provideServices } = require('../../services');
const { getWorkerProjectId } = require('./harness/projectIds');
const { setUpBackend } = require('./harness/setUpBackend');

const TASK_COUNT = 300;
const ONLINE_FIELDS = { mode: 'online', geohashPrefixes: [] };

const driver = setUpBackend();
const city = createCityGenerator(1);
const tasks = Array.from({ length: TASK_COUNT }, (_, index) => ({
    ...city.createTask(),
    ...(index % 6 === 0 && ONLINE_FIELDS),
    id: `task${index}`,
}));
let database;

beforeEach(async () => {
    database = createClientDatabase((await driver.createUser()).id, getWorkerProjectId());
    provideServices({ clock: Date, firebase: { database } });
    await writeDocuments(tasks.map((task) => [`tasks/${task.id}`, task]));
});

afterEach(() => deleteApp(database.app));

async function fetchAllTaskIds(search) {
    const taskIds = [];
    let cursor;
    do {
        const page = await fetchBrowsePage(search, cursor);
        taskIds.push(...page.items.map(({ id }) => id));
        cursor = page.cursor;
    } while (cursor);
    return taskIds;
}

function listExpectedTaskIds({ mode, origin, radiusKm, category, sort }) {
    const [field, direction] = SORT_ORDERS[sort];
    const ascendingIds = tasks
        .filter((task) =>
            mode === 'online'
                ? task.mode === 'online'
                : task.mode !== 'online' && shownKm(origin, task) <= radiusKm,
        )
        .filter((task) => !category || task.category === category)
        .sort((first, second) => first[field] - second[field] || (first.id < second.id ? -1 : 1))
        .map(({ id }) => id);
    return direction === 'asc' ? ascendingIds : ascendingIds.reverse();
}

test('the pages of any Nearby search equal the brute-force result', async () => {
    const searches = fc.record({
        mode: fc.constant('nearby'),
        origin: fc
            .tuple(fc.nat(20000), fc.nat(359))
            .map(([metres, bearing]) => offsetPoint(CITY_CENTRE, metres / 1000, bearing)),
        radiusKm: fc.constantFrom(...RADII_KM),
        category: fc.oneof(fc.constant(null), fc.constantFrom(...CATEGORIES)),
        sort: fc.constantFrom(...Object.keys(SORT_ORDERS)),
    });
    await fc.assert(
        fc.asyncProperty(searches, async (search) => {
            expect(await fetchAllTaskIds(search)).toEqual(listExpectedTaskIds(search));
        }),
        { seed: 3, numRuns: 40 },
    );
});

describe.each([null, 'plumber'])('Online with category %s', (category) => {
    test.each(Object.keys(SORT_ORDERS))(
        'sorted by %s equals the brute-force result',
        async (sort) => {
            const search = { mode: 'online', category, sort };
            expect(await fetchAllTaskIds(search)).toEqual(listExpectedTaskIds(search));
        },
    );
});
