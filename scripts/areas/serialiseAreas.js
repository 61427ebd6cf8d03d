const { LANGUAGES } = require('../../functions/domain/languages');
const { getRowNames } = require('./rowSchemas');

/** Returns the English names that locate `area`: its city or district, then its state. */
function listRegionParts({ names, city, district, state }) {
    const parts = city ? [city.names.en, city.state] : [district !== names.en && district, state];
    return [...new Set(parts.filter(Boolean))];
}

function roundDegrees(degrees) {
    return Number(degrees.toFixed(3));
}

function createRow({ names, otherNames, lat, lng, population, city }, regionIndex) {
    const row = [
        names.en,
        regionIndex,
        roundDegrees(lat),
        roundDegrees(lng),
        Math.round(population / 1000),
        city ? 1 : 0,
        names.hi ?? '',
        names.te ?? '',
        ...otherNames,
    ];
    return row.slice(0, row.findLastIndex((value) => value !== '') + 1);
}

/**
 * Returns the JSON that services/places/areaList.js reads, one row a line for readable diffs.
 * A region that `translationRows` lacks keeps its Latin name in every language.
 */
function serialiseAreas(areas, translationRows) {
    const translations = new Map(translationRows.map((row) => [row.name, getRowNames(row)]));
    const areaRegions = areas
        .map(listRegionParts)
        .map((parts) =>
            JSON.stringify(
                LANGUAGES.map((language) =>
                    parts.map((part) => translations.get(part)?.[language] || part).join(', '),
                ),
            ),
        );
    const regions = [...new Set(areaRegions)];
    const rows = areas.map((area, index) =>
        JSON.stringify(createRow(area, regions.indexOf(areaRegions[index]))),
    );
    return `{"regions":[\n${regions.join(',\n')}\n],"rows":[\n${rows.join(',\n')}\n]}\n`;
}

module.exports = { serialiseAreas };
