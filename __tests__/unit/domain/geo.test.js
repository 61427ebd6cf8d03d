const fc = require('fast-check');
const {
    coverCells,
    getDistanceKm,
    getGeohashFields,
    publicPoint,
    shownKm,
} = require('../../../functions/domain/geo');
const { offsetPoint } = require('../../../dev/sample/offsetPoint');

const PROPERTY_OPTIONS = { seed: 2, numRuns: 300 };
const createRange = (min, max) =>
    fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const pointInIndia = fc.record({ lat: createRange(8, 35), lng: createRange(69, 97) });
const bearing = createRange(0, 360);
const radius = fc.constantFrom(2, 5, 10, 25);

test('publicPoint is the same for every point of a grid square', () => {
    const expectedCentre = { lat: 17.44125, lng: 78.39125 };
    expect(publicPoint({ lat: 17.4401, lng: 78.3901 })).toEqual(expectedCentre);
    expect(publicPoint({ lat: 17.4424, lng: 78.3924 })).toEqual(expectedCentre);
});

describe('shownKm', () => {
    test('is 3 for a task 3 km away in any direction', () => {
        fc.assert(
            fc.property(pointInIndia, bearing, (from, degrees) => {
                expect(shownKm(from, publicPoint(offsetPoint(from, 3, degrees)))).toBe(3);
            }),
            PROPERTY_OPTIONS,
        );
    });

    test('is never below 0.5', () => {
        const point = { lat: 17.44, lng: 78.39 };
        expect(shownKm(point, publicPoint(point))).toBe(0.5);
    });

    test('understates the exact distance by at most 0.45 km', () => {
        fc.assert(
            fc.property(pointInIndia, createRange(0, 25), bearing, (from, distanceKm, degrees) => {
                const point = offsetPoint(from, distanceKm, degrees);
                const errorKm = getDistanceKm(from, point) - shownKm(from, publicPoint(point));
                expect(errorKm).toBeLessThanOrEqual(0.45);
            }),
            PROPERTY_OPTIONS,
        );
    });
});

describe('coverCells', () => {
    test('returns at most 24 prefixes', () => {
        fc.assert(
            fc.property(pointInIndia, radius, (from, radiusKm) => {
                expect(coverCells(from, radiusKm).length).toBeLessThanOrEqual(24);
            }),
            PROPERTY_OPTIONS,
        );
    });

    test('contains every task shown at the edge of the radius', () => {
        fc.assert(
            fc.property(
                pointInIndia,
                radius,
                createRange(-0.3, 0.4),
                bearing,
                (from, radiusKm, extraKm, degrees) => {
                    const point = publicPoint(offsetPoint(from, radiusKm + extraKm, degrees));
                    fc.pre(shownKm(from, point) <= radiusKm);
                    const cells = coverCells(from, radiusKm);
                    const { geohashPrefixes } = getGeohashFields(point);
                    expect(geohashPrefixes.filter((prefix) => cells.includes(prefix))).toHaveLength(
                        1,
                    );
                },
            ),
            PROPERTY_OPTIONS,
        );
    });
});
