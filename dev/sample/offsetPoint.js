const KM_PER_DEGREE = 111.195;

/** Returns the point `distanceKm` from `point` at `bearingDegrees` clockwise from north. */
function offsetPoint(point, distanceKm, bearingDegrees) {
    const bearing = (bearingDegrees * Math.PI) / 180;
    const kmPerLngDegree = KM_PER_DEGREE * Math.cos((point.lat * Math.PI) / 180);
    return {
        lat: point.lat + (distanceKm * Math.cos(bearing)) / KM_PER_DEGREE,
        lng: point.lng + (distanceKm * Math.sin(bearing)) / kmPerLngDegree,
    };
}

module.exports = { offsetPoint };
