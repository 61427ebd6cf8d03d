// Usage: npm run areas -- [--input neighbourhoods.csv] [--output areas.json]
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { loadTowns } = require('./areas/loadTowns');
const { mergeAreas } = require('./areas/mergeAreas');
const { readTable } = require('./areas/readTable');
const { cityRowSchema, neighbourhoodRowSchema, regionRowSchema } = require('./areas/rowSchemas');
const { serialiseAreas } = require('./areas/serialiseAreas');

const OPTIONS = {
    input: { type: 'string', default: path.join(__dirname, 'areas/neighbourhoods.csv') },
    output: { type: 'string', default: path.join(__dirname, '../assets/places/areas.json') },
};

function buildAreas({ input, output }) {
    const neighbourhoodRows = readTable(input, neighbourhoodRowSchema);
    const cityRows = readTable(path.join(__dirname, 'areas/cities.csv'), cityRowSchema);
    const regionRows = readTable(path.join(__dirname, 'areas/regions.csv'), regionRowSchema);
    const areas = mergeAreas({ towns: loadTowns(), cityRows, neighbourhoodRows });
    fs.writeFileSync(output, serialiseAreas(areas, [...cityRows, ...regionRows]));
    console.log(`Wrote ${areas.length} areas, ${neighbourhoodRows.length} of them neighbourhoods.`);
}

try {
    buildAreas(parseArgs({ options: OPTIONS }).values);
} catch (error) {
    console.error(`${error.message}\nNothing was written.`);
    process.exitCode = 1;
}
