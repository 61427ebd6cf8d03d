const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { mergeAreas } = require('../../../scripts/areas/mergeAreas');
const { readTable } = require('../../../scripts/areas/readTable');
const { neighbourhoodRowSchema } = require('../../../scripts/areas/rowSchemas');

const SCRIPT_PATH = require.resolve('../../../scripts/buildAreas');
const COMMITTED_LIST_PATH = require.resolve('../../../assets/places/areas.json');
const HEADER = 'name,name_hi,name_te,city,lat,lng,other_names';
const ROW = 'Uppal,उप्पल,ఉప్పల్,Hyderabad,17.402,78.56,Uppal Kalan';
const CSV = `${HEADER}\n${ROW}\n`;
const TOWNS = [
    { names: { en: 'Hyderabad' }, otherNames: [], lat: 17.38, lng: 78.46, population: 100000 },
    { names: { en: 'Uppal Kalan' }, otherNames: [], lat: 17.41, lng: 78.56, population: 9000 },
];

let directory;
let inputPath;
let outputPath;

beforeEach(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'areas-'));
    inputPath = path.join(directory, 'neighbourhoods.csv');
    outputPath = path.join(directory, 'areas.json');
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

function readRows(csv) {
    fs.writeFileSync(inputPath, csv);
    return readTable(inputPath, neighbourhoodRowSchema);
}

function mergeCsv(csv) {
    return mergeAreas({ towns: TOWNS, cityRows: [], neighbourhoodRows: readRows(csv) });
}

function runScript(...args) {
    return spawnSync(process.execPath, [SCRIPT_PATH, '--output', outputPath, ...args], {
        encoding: 'utf8',
    });
}

test('the committed list is the output of npm run areas', () => {
    runScript();
    expect(fs.readFileSync(outputPath, 'utf8')).toBe(fs.readFileSync(COMMITTED_LIST_PATH, 'utf8'));
});

test('an invalid row fails the script and nothing is written', () => {
    fs.writeFileSync(inputPath, `${CSV}Alwal,,,Hyderabad,north,78.5,`);
    expect(runScript('--input', inputPath)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('line 3 (Alwal)'),
    });
    expect(fs.existsSync(outputPath)).toBe(false);
});

test('a neighbourhood replaces the GeoNames town of the same name', () => {
    expect(mergeCsv(CSV).map(({ names }) => names.en)).toEqual(['Hyderabad', 'Uppal']);
});

test.each([
    ['a byte order mark', `\ufeff${CSV}`],
    ['CRLF line endings', CSV.replaceAll('\n', '\r\n')],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['a title row', `Our areas,,\n${CSV}`],
    ['empty rows', `${HEADER}\n\n${ROW}\n,,,,,,\n`],
    ['an upper-case header', `${HEADER.toUpperCase()}\n${ROW}`],
])('readTable accepts %s', (_, csv) => {
    expect(readRows(csv)).toMatchObject([
        { name: 'Uppal', name_te: 'ఉప్పల్', lat: 17.402, lng: 78.56, other_names: ['Uppal Kalan'] },
    ]);
});

test.each([
    ['a missing coordinate', 'Alwal,,,Hyderabad,,78.5,', 'lat "" must be decimal degrees'],
    ['swapped coordinates', 'Alwal,,,Hyderabad,78.5,17.5,', 'no city "Hyderabad" within 50 km'],
    ['a latitude over 90', 'Alwal,,,Hyderabad,91.7,26.1,', 'lat "91.7" must be at most 90'],
    ['an unknown city', 'Alwal,,,Hydrabad,17.5,78.5,', 'no city "Hydrabad"'],
    ['a name lost to an encoding', 'Alwal,???,,Hyderabad,17.5,78.5,', 'name_hi "???"'],
    [
        'a cell without a column',
        'Alwal,,,Hyderabad,17.5,78.5,Alval,Old Alwal',
        'a cell has no column',
    ],
    ['markup', 'Alwal,,,Hyderabad,17.5,78.5,<b>Alval</b>', 'other_names "<b>Alval</b>" has a'],
    ['a duplicate', 'Alwal,,,Hyderabad,17.4,78.56,Uppal', 'duplicate of'],
])('the error names the row with %s', (_, row, expectedMessage) => {
    expect(() => mergeCsv(CSV + row)).toThrow(`line 3 (Alwal): ${expectedMessage}`);
});

test('a file without rows is rejected', () => {
    expect(() => readRows(HEADER)).toThrow('no rows below the header');
});

test('the error names a missing column', () => {
    expect(() => readRows(CSV.replace('lng', 'long'))).toThrow('column "lng"');
});

test('a line break in a cell is rejected, since it could separate two names', () => {
    expect(() => readRows(CSV.replace('Uppal Kalan', '"Uppal\nKalan"'))).toThrow(
        'not part of a name',
    );
});
