const { distanceBetween, geohashForLocation } = require('geofire-common');

const GRID_DEGREES = 0.0025;
const PREFIX_LENGTHS = [4, 5, 6];
const MAX_COVER_CELLS = 24;
// A public point lies up to 0.25 km beyond its displayed distance: half a grid square's
// diagonal plus the rounding in shownKm.
const COVER_MARGIN_KM = 0.26;
const SERVICE_BOUNDS = { south: 6, north: 38, west: 68, east: 98 };

function getDistanceKm(from, to) {
    return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

function clampToBounds({ lat, lng }, { south, north, west, east }) {
    return { lat: Math.min(Math.max(lat, south), north), lng: Math.min(Math.max(lng, west), east) };
}

/** Tests whether `point` is inside the bounding box of India. */
function isInServiceArea(point) {
    const clampedPoint = clampToBounds(point, SERVICE_BOUNDS);
    return clampedPoint.lat === point.lat && clampedPoint.lng === point.lng;
}

function snapToGridCentre(degrees) {
    return Number(((Math.floor(degrees / GRID_DEGREES) + 0.5) * GRID_DEGREES).toFixed(5));
}

/** Returns the centre of the grid square (about 270 m) that contains the exact point. */
function publicPoint({ lat, lng }) {
    return { lat: snapToGridCentre(lat), lng: snapToGridCentre(lng) };
}

/**
 * Returns the displayed distance: from `from` to the nearest edge of the grid square around
 * `centre`, rounded to 0.1 km and then up to 0.5 km.
 */
function shownKm(from, centre) {
    const nearestPoint = clampToBounds(from, {
        south: centre.lat - GRID_DEGREES / 2,
        north: centre.lat + GRID_DEGREES / 2,
        west: centre.lng - GRID_DEGREES / 2,
        east: centre.lng + GRID_DEGREES / 2,
    });
    const hectometres = Math.round(getDistanceKm(from, nearestPoint) * 10);
    return Math.max(1, Math.ceil(hectometres / 5)) / 2;
}

/** Returns the indexed fields that let a query on coverCells() match `point`. */
function getGeohashFields(point) {
    const geohash = geohashForLocation([point.lat, point.lng]);
    return { geohash, geohashPrefixes: PREFIX_LENGTHS.map((length) => geohash.slice(0, length)) };
}

/** Returns those of the 32 geohash cells inside `cell` that intersect the circle. */
function splitCell(cell, centre, radiusKm) {
    // A geohash character adds 5 bits, which alternate between longitude and latitude.
    const [rowCount, columnCount] = cell.precision % 2 === 0 ? [4, 8] : [8, 4];
    const height = (cell.north - cell.south) / rowCount;
    const width = (cell.east - cell.west) / columnCount;
    const children = Array.from({ length: rowCount * columnCount }, (_, index) => {
        const south = cell.south + Math.floor(index / columnCount) * height;
        const west = cell.west + (index % columnCount) * width;
        const precision = cell.precision + 1;
        return { south, north: south + height, west, east: west + width, precision };
    });
    return children.filter(
        (child) => getDistanceKm(centre, clampToBounds(centre, child)) <= radiusKm,
    );
}

function getCellArea(cell) {
    return (cell.north - cell.south) * (cell.east - cell.west);
}

/** Returns the split that removes the most area and stays within MAX_COVER_CELLS, if any. */
function findBestSplit(cells, centre, radiusKm) {
    return cells
        .filter((cell) => cell.precision < PREFIX_LENGTHS.at(-1))
        .map((cell) => {
            const children = splitCell(cell, centre, radiusKm);
            const keptArea = children.reduce((sum, child) => sum + getCellArea(child), 0);
            return { cell, children, removedArea: getCellArea(cell) - keptArea };
        })
        .filter(({ children }) => cells.length - 1 + children.length <= MAX_COVER_CELLS)
        .sort((first, second) => second.removedArea - first.removedArea)[0];
}

/** Returns geohash prefixes that contain every public point with shownKm <= `radiusKm`. */
function coverCells(from, radiusKm) {
    const coverRadiusKm = radiusKm + COVER_MARGIN_KM;
    let cells = [{ south: -90, north: 90, west: -180, east: 180, precision: 0 }];
    while (cells[0].precision < PREFIX_LENGTHS[0]) {
        cells = cells.flatMap((cell) => splitCell(cell, from, coverRadiusKm));
    }
    let split = findBestSplit(cells, from, coverRadiusKm);
    while (split) {
        cells.splice(cells.indexOf(split.cell), 1, ...split.children);
        split = findBestSplit(cells, from, coverRadiusKm);
    }
    return cells.map(({ south, north, west, east, precision }) =>
        geohashForLocation([(south + north) / 2, (west + east) / 2], precision),
    );
}

module.exports = {
    SERVICE_BOUNDS,
    coverCells,
    getDistanceKm,
    getGeohashFields,
    isInServiceArea,
    publicPoint,
    shownKm,
};
