import { getDistanceKm } from '../../functions/domain/geo';

// Areas within this distance are about equally near.
const LOCAL_DISTANCE_KM = 10;
// A tenfold distance outweighs a tenfold population.
const DISTANCE_WEIGHT = 1.3;

function getProminence(entry, near) {
    const distanceKm = near ? getDistanceKm(near, entry) : 0;
    return (
        Math.log10(entry.population) - DISTANCE_WEIGHT * Math.log10(LOCAL_DISTANCE_KM + distanceKm)
    );
}

/** Returns the entries of `matches` (entry to text score), by text score, size and nearness. */
export function rankMatches(matches, near) {
    return Array.from(matches, ([entry, textScore]) => ({
        entry,
        score: textScore + getProminence(entry, near),
    }))
        .sort((first, second) => second.score - first.score)
        .map(({ entry }) => entry);
}
