const { getDistanceKm } = require('../../functions/domain/geo');
const { getRowNames } = require('./rowSchemas');

// GeoNames gives some villages their district's population, so only towns that cities.csv
// confirms may rank above this.
const MAX_UNCONFIRMED_POPULATION = 150000;
// A nominal size, which ranks a neighbourhood above a village and below a city.
const NEIGHBOURHOOD_POPULATION = 50000;
const MAX_CITY_DISTANCE_KM = 50;
const DUPLICATE_DISTANCE_KM = 10;

function listComparableNames({ names, otherNames }) {
    return [names.en, ...otherNames].map(toComparableName);
}

function toComparableName(name) {
    return name.toLowerCase().replace(/[ .-]/g, '');
}

function hasName(area, name) {
    return listComparableNames(area).includes(toComparableName(name));
}

function isDuplicate(first, second) {
    return (
        getDistanceKm(first, second) <= DUPLICATE_DISTANCE_KM &&
        listComparableNames(first).some((name) => hasName(second, name))
    );
}

/** Keeps the first of the towns that share a name and a district, which no label tells apart. */
function removeIndistinguishableTowns(towns) {
    const townByLabel = new Map();
    for (const town of towns) {
        const label = [town.names.en, town.district, town.state].join();
        if (!townByLabel.has(label)) {
            townByLabel.set(label, town);
        }
    }
    return [...townByLabel.values()];
}

function applyCityRow(town, row) {
    return {
        ...town,
        names: getRowNames(row),
        otherNames: [...new Set([...town.otherNames, ...row.other_names])],
        lat: row.lat ?? town.lat,
        lng: row.lng ?? town.lng,
    };
}

function applyCityRows(towns, cityRows) {
    const rowByTown = new Map();
    for (const row of cityRows) {
        const town = towns.find(({ names, state }) => names.en === row.name && state === row.state);
        if (!town) {
            throw new Error(`${row.location}: GeoNames has no such town in ${row.state}`);
        }
        rowByTown.set(town, row);
    }
    return towns.map((town) =>
        rowByTown.has(town)
            ? applyCityRow(town, rowByTown.get(town))
            : { ...town, population: Math.min(town.population, MAX_UNCONFIRMED_POPULATION) },
    );
}

function createNeighbourhood(row, towns) {
    return {
        names: getRowNames(row),
        otherNames: row.other_names,
        city: towns.find(
            (town) => hasName(town, row.city) && getDistanceKm(town, row) <= MAX_CITY_DISTANCE_KM,
        ),
        lat: row.lat,
        lng: row.lng,
        population: NEIGHBOURHOOD_POPULATION,
    };
}

function createNeighbourhoods(rows, towns) {
    const neighbourhoods = rows.map((row) => createNeighbourhood(row, towns));
    const errors = neighbourhoods.flatMap((neighbourhood, index) => {
        const { location, city, lat, lng } = rows[index];
        if (!neighbourhood.city) {
            return `${location}: no city "${city}" within ${MAX_CITY_DISTANCE_KM} km of lat ${lat}, lng ${lng}`;
        }
        const firstIndex = neighbourhoods.findIndex((other) => isDuplicate(other, neighbourhood));
        return firstIndex < index ? `${location}: duplicate of ${rows[firstIndex].location}` : [];
    });
    if (errors.length > 0) {
        throw new Error(errors.join('\n'));
    }
    return neighbourhoods;
}

function sortByPopulation(areas) {
    return areas.toSorted((first, second) => second.population - first.population);
}

/** Returns towns and neighbourhoods, largest first. A neighbourhood replaces its GeoNames row. */
function mergeAreas({ towns, cityRows, neighbourhoodRows }) {
    const namedTowns = applyCityRows(
        removeIndistinguishableTowns(sortByPopulation(towns)),
        cityRows,
    );
    const neighbourhoods = createNeighbourhoods(neighbourhoodRows, namedTowns);
    const cities = new Set(neighbourhoods.map(({ city }) => city));
    const remainingTowns = namedTowns.filter(
        (town) =>
            cities.has(town) ||
            !neighbourhoods.some((neighbourhood) => isDuplicate(neighbourhood, town)),
    );
    return sortByPopulation([...neighbourhoods, ...remainingTowns]);
}

module.exports = { mergeAreas };
