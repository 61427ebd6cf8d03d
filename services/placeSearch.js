/**
 * @typedef {{ en: string, hi?: string, te?: string }} Names A missing language is an absent key.
 * @typedef {{ lat: number, lng: number }} Point
 * @typedef {{ south: number, north: number, west: number, east: number }} Bounds
 * @typedef {{ id: string, names: Names, regionNames: Names, lat: number, lng: number }} Area
 *     `regionNames` tells namesakes apart: a neighbourhood's city or a town's district, and state.
 *
 * @typedef {object} PlaceSearch
 * @property {(query: string, options?: { near?: ?Point, limit?: number }) => Promise<Area[]>} searchAreas
 *     Best match first; `limit` defaults to 10. A blank query gives the areas nearest to `near`,
 *     or else the largest cities.
 * @property {(point: Point) => Promise<Area>} findNearestArea The area that best names `point`.
 * @property {(bounds: Bounds, limit: number) => Promise<Area[]>} listAreasInBounds
 *     Most important first.
 */

// The dynamic import keeps the list and the search library out of start-up.
function loadBundledAreas() {
    return import('./places/bundledAreas');
}

/** @type {PlaceSearch} */
export const bundledPlaceSearch = {
    async searchAreas(query, options) {
        return (await loadBundledAreas()).searchAreas(query, options);
    },
    async findNearestArea(point) {
        return (await loadBundledAreas()).findNearestArea(point);
    },
    async listAreasInBounds(bounds, limit) {
        return (await loadBundledAreas()).listAreasInBounds(bounds, limit);
    },
};
