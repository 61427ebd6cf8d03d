import Supercluster from 'supercluster';

// A viewport is { centre: { lat, lng }, pxPerKm, width, height }. The projection is
// equirectangular, which is accurate to a pixel at the scale of a city.
const KM_PER_DEGREE = 111.195;
const MIN_PX_PER_KM = 4;
const MAX_PX_PER_KM = 1500;
const SCALE_LENGTHS_KM = [0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20];
const MAX_SCALE_BAR_PX = 96;
const CLUSTER_OPTIONS = { radius: 64, extent: 256, maxZoom: 20 };
const LABEL_CLEARANCE_PX = { x: 88, y: 30 };

function getPxPerDegree({ centre, pxPerKm }) {
    const pxPerLatDegree = KM_PER_DEGREE * pxPerKm;
    return { lat: pxPerLatDegree, lng: pxPerLatDegree * Math.cos((centre.lat * Math.PI) / 180) };
}

export function projectPoint(viewport, { lat, lng }) {
    const pxPerDegree = getPxPerDegree(viewport);
    return {
        x: viewport.width / 2 + (lng - viewport.centre.lng) * pxPerDegree.lng,
        y: viewport.height / 2 - (lat - viewport.centre.lat) * pxPerDegree.lat,
    };
}

function unprojectPoint(viewport, { x, y }) {
    const pxPerDegree = getPxPerDegree(viewport);
    return {
        lat: viewport.centre.lat - (y - viewport.height / 2) / pxPerDegree.lat,
        lng: viewport.centre.lng + (x - viewport.width / 2) / pxPerDegree.lng,
    };
}

export function getBounds(viewport) {
    const { lat: north, lng: west } = unprojectPoint(viewport, { x: 0, y: 0 });
    const { lat: south, lng: east } = unprojectPoint(viewport, {
        x: viewport.width,
        y: viewport.height,
    });
    return { south, north, west, east };
}

/** Returns `{ centre, pxPerKm }` after the content is scaled about the centre, then translated. */
export function transformViewport(viewport, { x = 0, y = 0, scale = 1 }) {
    const pxPerKm = Math.min(MAX_PX_PER_KM, Math.max(MIN_PX_PER_KM, viewport.pxPerKm * scale));
    const newCentre = { x: viewport.width / 2 - x, y: viewport.height / 2 - y };
    return { centre: unprojectPoint({ ...viewport, pxPerKm }, newCentre), pxPerKm };
}

export function getScaleBarKm({ pxPerKm }) {
    return SCALE_LENGTHS_KM.findLast((lengthKm) => lengthKm * pxPerKm <= MAX_SCALE_BAR_PX);
}

/** Projects `areas` in order, skipping each that would overlap an edge, a marker or a label. */
export function layOutLabels(viewport, areas, markers) {
    const labels = [];
    for (const area of areas) {
        const { x, y } = projectPoint(viewport, area);
        const hasOverlap = [...markers, ...labels].some(
            (other) =>
                Math.abs(other.x - x) < LABEL_CLEARANCE_PX.x &&
                Math.abs(other.y - y) < LABEL_CLEARANCE_PX.y,
        );
        const isClearOfEdges =
            Math.min(x, viewport.width - x) >= LABEL_CLEARANCE_PX.x / 2 &&
            Math.min(y, viewport.height - y) >= LABEL_CLEARANCE_PX.y;
        if (!hasOverlap && isClearOfEdges) {
            labels.push({ area, x, y });
        }
    }
    return labels;
}

export function createClusterIndex(tasks) {
    return new Supercluster(CLUSTER_OPTIONS).load(
        tasks.map((task) => ({
            type: 'Feature',
            properties: { task },
            geometry: { type: 'Point', coordinates: [task.lng, task.lat] },
        })),
    );
}

/** Returns `{ x, y, tasks }` for each visible task or cluster of tasks. */
export function listPins(viewport, clusterIndex) {
    const { west, south, east, north } = getBounds(viewport);
    const zoom = Math.log2((360 * getPxPerDegree(viewport).lng) / CLUSTER_OPTIONS.extent);
    return clusterIndex.getClusters([west, south, east, north], zoom).map((feature) => {
        const [lng, lat] = feature.geometry.coordinates;
        const leaves = feature.properties.cluster
            ? clusterIndex.getLeaves(feature.id, Infinity)
            : [feature];
        return {
            ...projectPoint(viewport, { lat, lng }),
            tasks: leaves.map((leaf) => leaf.properties.task),
        };
    });
}
