const fc = require('fast-check');
const { AREAS } = require('../../dev/sample/areas');
const { DAY_MS } = require('../../functions/domain/durations');
const { LANGUAGES } = require('../../functions/domain/languages');
const { LEGAL_PAGES, OPERATOR } = require('../../functions/domain/legal');
const { SERVER_LOCALES } = require('../../functions/locales');
const { translateKey } = require('../../functions/runtime/translate');
const { dumpDatabase } = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');
const { setUpHttpServer } = require('./harness/setUpHttpServer');

const driver = setUpBackend();
const fetchPath = setUpHttpServer(driver.functions.pages);

async function getPage(path, headers) {
    const response = await fetchPath(path, { headers });
    return { status: response.status, html: await response.text() };
}

async function getTaskHtml(fields, query = '') {
    const taskId = await driver.postTask(await driver.createUser(), fields);
    return (await getPage(`/task/${taskId}${query}`)).html;
}

describe('the task page', () => {
    test('previews the title, budget and area', async () => {
        const html = await getTaskHtml({ location: AREAS.madhapur });
        expect(html).toContain('<meta property="og:title" content="Fix a leaking tap">');
        expect(html).toContain('<meta property="og:description" content="Budget ₹800 · Madhapur');
    });

    test.each([
        ['A/C & "fan" <b>', 'A&#x2F;C &amp; &quot;fan&quot; &lt;b&gt;'],
        ['{{amount}} $t(appName) $$', '{{amount}} $t(appName) $$'],
    ])('shows the title %s as typed', async (title, expectedHtml) => {
        const html = await getTaskHtml({ title });
        expect(html).toContain(`<h1>${expectedHtml}</h1>`);
        expect(html).toContain(`content="${expectedHtml}"`);
    });

    test('holds nothing private', async () => {
        const { poster, taskId } = await driver.createOfferedTask({
            location: AREAS.madhapur,
            addressText: 'Flat 402',
            landmark: 'Water tank',
            description: 'Ring twice',
        });
        const { html } = await getPage(`/task/${taskId}`);
        const privateTexts = [
            'Flat 402',
            'Water tank',
            'Ring twice',
            '17.44',
            poster.id,
            poster.phone,
        ];
        expect(privateTexts.filter((text) => html.includes(text))).toEqual([]);
    });

    test('names the area in the chosen language', async () => {
        expect(await getTaskHtml({ location: AREAS.madhapur }, '?lang=te')).toContain(
            AREAS.madhapur.areaNames.te,
        );
    });

    test('is the same for an assigned task as for an unknown one', async () => {
        const { taskId } = await driver.createAssignedJob();
        const page = await getPage(`/task/${taskId}`);
        expect(page).toEqual({ status: 404, html: expect.stringContaining('no longer open') });
        expect(page).toEqual(await getPage('/task/unknown'));
    });

    test('closes at the deadline, before the job has run', async () => {
        const { taskId } = await driver.createOfferedTask();
        driver.clock.advance(DAY_MS);
        expect((await getPage(`/task/${taskId}`)).status).toBe(404);
    });
});

describe.each(LEGAL_PAGES)('the %s page', (page) => {
    test.each(LANGUAGES)(
        'has its title, sections and grievance contact in %s',
        async (language) => {
            const { status, html } = await getPage(`/${page}?lang=${language}`);
            expect(status).toBe(200);
            expect(html).toContain(`<h1>${translateKey(language, `legal:${page}.title`)}</h1>`);
            expect(html.match(/<h2>[^<]+<\/h2><p>[^<]+<\/p>/g)).toHaveLength(
                Object.keys(SERVER_LOCALES.en.legal[page].sections).length,
            );
            expect(html).toContain(OPERATOR.grievanceEmail);
            expect(html).not.toContain('{{');
        },
    );
});

test('the invite page shows the code', async () => {
    expect((await getPage('/invite/krst2468')).html).toContain('KRST 2468');
});

test("the home page follows the browser's language", async () => {
    expect((await getPage('/', { 'Accept-Language': 'hi-IN,hi;q=0.9' })).html).toContain(
        '<html lang="hi">',
    );
});

test.each([
    ['assetlinks.json', [{ target: { package_name: 'app.sameep.dev' } }]],
    [
        'apple-app-site-association',
        { applinks: { details: [{ appIDs: ['DEVTEAM000.app.sameep.dev'] }] } },
    ],
])('%s names the app', async (fileName, expectedJson) => {
    expect(JSON.parse((await getPage(`/.well-known/${fileName}`)).html)).toMatchObject(
        expectedJson,
    );
});

test.each(['/missing', '/task/', '/task/a/b', '/task/%E0%A4%A', '/invite/%', '/invite/123'])(
    '%s gets the not-found page',
    async (path) => {
        expect(await getPage(path)).toEqual({
            status: 404,
            html: expect.stringContaining('This link does not work'),
        });
    },
);

test('any malformed id or query gets a page and writes nothing', async () => {
    const segment = fc.oneof(
        fc.string({ unit: 'grapheme' }).map(encodeURIComponent),
        fc.constantFrom(
            '',
            'a%2Fb',
            'a%2Fprivate%2Fcontact',
            '__id__',
            '%',
            '%00',
            'a'.repeat(8000),
        ),
    );
    const query = fc.constantFrom(
        '',
        '?lang',
        '?lang=%',
        '?lang=hi&lang=te',
        '?lang=__proto__',
        `?lang${'[a]'.repeat(1000)}=hi`,
    );
    const route = fc.constantFrom('/', '/task/', '/invite/', '/.well-known/');
    await fc.assert(
        fc.asyncProperty(fc.tuple(route, segment, query), async (parts) => {
            const { status, html } = await getPage(parts.join(''));
            expect([200, 404]).toContain(status);
            expect(html).toContain('og:title');
        }),
        { seed: 1 },
    );
    expect(await dumpDatabase()).toEqual({});
});
