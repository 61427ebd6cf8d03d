import { getDistanceKm } from '../../functions/domain/geo';
import { entries } from './areaList';

// A lower bound for a degree of latitude or longitude anywhere in India.
const MIN_KM_PER_DEGREE = 85;
const INITIAL_SPAN_DEGREES = 0.1;
const MAX_SPAN_DEGREES = 720;
const CANDIDATE_COUNT = 30;
const LOCALITY_RADIUS_KM = 2.5;
// A neighbourhood's name is better known than that of a village inside the city.
const NEIGHBOURHOOD_PREFERENCE_KM = 1.5;
const PEOPLE_PER_SQUARE_KM = 6000;

export function listEntriesInBounds({ south, north, west, east }) {
    return entries.filter(
        ({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east,
    );
}

function listNeighboursInSpan(point, spanDegrees) {
    return listEntriesInBounds({
        south: point.lat - spanDegrees,
        north: point.lat + spanDegrees,
        west: point.lng - spanDegrees,
        east: point.lng + spanDegrees,
    })
        .map((entry) => ({ entry, distanceKm: getDistanceKm(point, entry) }))
        .filter(({ distanceKm }) => distanceKm <= spanDegrees * MIN_KM_PER_DEGREE);
}

/** Returns `count` pairs of { entry, distanceKm }, nearest to `point` first. */
export function listNearestNeighbours(point, count) {
    let neighbours = [];
    for (
        let span = INITIAL_SPAN_DEGREES;
        neighbours.length < count && span < MAX_SPAN_DEGREES;
        span *= 4
    ) {
        neighbours = listNeighboursInSpan(point, span);
    }
    return neighbours.sort((first, second) => first.distanceKm - second.distanceKm).slice(0, count);
}

/** Returns the distance in units of the area's radius, which is estimated from its population. */
function getRelativeDistance({ entry, distanceKm }) {
    const radiusKm = Math.sqrt(entry.population / PEOPLE_PER_SQUARE_KM / Math.PI);
    return distanceKm / Math.max(radiusKm, LOCALITY_RADIUS_KM);
}

/** Returns a close neighbourhood or town, or else the area likeliest to contain `point`. */
export function findEntryAtPoint(point) {
    const neighbours = listNearestNeighbours(point, CANDIDATE_COUNT);
    const [nearest] = neighbours;
    const maxDistanceKm = Math.min(
        nearest.distanceKm + NEIGHBOURHOOD_PREFERENCE_KM,
        LOCALITY_RADIUS_KM,
    );
    const neighbourhood = neighbours.find(
        ({ entry, distanceKm }) => entry.isNeighbourhood && distanceKm <= maxDistanceKm,
    );
    if (neighbourhood) {
        return neighbourhood.entry;
    }
    if (nearest.distanceKm <= LOCALITY_RADIUS_KM) {
        return nearest.entry;
    }
    return neighbours.sort(
        (first, second) => getRelativeDistance(first) - getRelativeDistance(second),
    )[0].entry;
}
