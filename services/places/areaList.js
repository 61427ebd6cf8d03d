import areaData from '../../assets/places/areas.json';

// `hi` and `te` are optional, and any other names follow them. `thousands` is the population.
// Rows are read by index: destructuring 7,000 arrays is slow without a JIT.
const COLUMNS = {
    en: 0,
    regionIndex: 1,
    lat: 2,
    lng: 3,
    thousands: 4,
    isNeighbourhood: 5,
    hi: 6,
    te: 7,
};
const MIN_POPULATION = 5000;

/** Every bundled area, largest first. */
export const entries = areaData.rows.map((row) => ({
    row,
    lat: row[COLUMNS.lat],
    lng: row[COLUMNS.lng],
    population: Math.max(row[COLUMNS.thousands] * 1000, MIN_POPULATION),
    isNeighbourhood: row[COLUMNS.isNeighbourhood] === 1,
}));

function createNames(en, hi, te) {
    return { en, ...(hi && { hi }), ...(te && { te }) };
}

export function listNames({ row }) {
    return [row[COLUMNS.en], row[COLUMNS.hi], row[COLUMNS.te]].filter(Boolean);
}

export function listOtherNames({ row }) {
    return row.slice(COLUMNS.te + 1);
}

export function listRegionNames({ row }) {
    return areaData.regions[row[COLUMNS.regionIndex]];
}

export function toArea(entry) {
    const { row, lat, lng } = entry;
    return {
        // Unlike a row index, this id survives a rebuild of the list.
        id: `${row[COLUMNS.en]}@${lat},${lng}`,
        names: createNames(row[COLUMNS.en], row[COLUMNS.hi], row[COLUMNS.te]),
        regionNames: createNames(...listRegionNames(entry)),
        lat,
        lng,
    };
}
