const { getDistanceKm } = require('../../functions/domain/geo');

const MADHAPUR = { lat: 17.448, lng: 78.391 };
const PATNA = { lat: 25.594, lng: 85.137 };
const HYDERABAD_BOUNDS = { south: 17.3, north: 17.55, west: 78.3, east: 78.6 };

/** Declares the tests that every PlaceSearch implementation must pass. */
function describePlaceSearchContract(placeSearch) {
    async function findFirstArea(query, near) {
        return (await placeSearch.searchAreas(query, { near }))[0];
    }

    describe('searchAreas', () => {
        test.each([
            ['a prefix', 'gachi', 'Gachibowli'],
            ['a typo', 'Kukatpaly', 'Kukatpally'],
            ['an extra space', ' gachi bowli ', 'Gachibowli'],
            ['a missing space', 'JUBILEEHILLS', 'Jubilee Hills'],
            ['an old name', 'Bangalore', 'Bengaluru'],
            ['a short name', 'Vizag', 'Visakhapatnam'],
            ['Hindi', 'अमीरपेट', 'Ameerpet'],
            ['Telugu', 'కొండాపూర్', 'Kondapur'],
        ])('accepts %s', async (_, query, expectedName) => {
            expect((await findFirstArea(query, MADHAPUR)).names.en).toBe(expectedName);
        });

        test('returns the fields of an Area', async () => {
            expect(await findFirstArea('Banjara Hills', null)).toEqual({
                id: expect.any(String),
                names: expect.objectContaining({ en: 'Banjara Hills' }),
                regionNames: expect.objectContaining({ en: 'Hyderabad, Telangana' }),
                lat: expect.closeTo(17.42, 1),
                lng: expect.closeTo(78.43, 1),
            });
        });

        test('returns 10 areas by default', async () => {
            expect(await placeSearch.searchAreas('ma', {})).toHaveLength(10);
        });

        test('returns at most limit areas', async () => {
            expect(await placeSearch.searchAreas('ma', { limit: 3 })).toHaveLength(3);
        });

        test('ranks the nearer namesake first', async () => {
            expect((await findFirstArea('Aurangabad', PATNA)).regionNames.en).toMatch('Bihar');
        });

        test('ranks the larger namesake first without near', async () => {
            expect((await findFirstArea('Aurangabad')).regionNames.en).toMatch('Maharashtra');
        });

        test('sorts by distance for a blank query with near', async () => {
            const areas = await placeSearch.searchAreas(' ', { near: MADHAPUR });
            const distances = areas.map((area) => getDistanceKm(MADHAPUR, area));
            expect(areas[0].names.en).toBe('Madhapur');
            expect(distances).toEqual([...distances].sort((first, second) => first - second));
        });

        test('returns the largest cities for a blank query without near', async () => {
            const areas = await placeSearch.searchAreas('', { near: null, limit: 2 });
            expect(areas.map(({ names }) => names.en).sort()).toEqual(['Delhi', 'Mumbai']);
        });

        test.each(['zzzzqqxx', '???', '🙂'])('returns nothing for %s', async (query) => {
            expect(await placeSearch.searchAreas(query, { near: MADHAPUR })).toEqual([]);
        });
    });

    describe('findNearestArea', () => {
        test('returns the neighbourhood at the point', async () => {
            expect((await placeSearch.findNearestArea(MADHAPUR)).names.en).toBe('Madhapur');
        });

        test("prefers a close neighbourhood to the city's centre point", async () => {
            const area = await placeSearch.findNearestArea(await findFirstArea('Hyderabad'));
            expect(area.regionNames.en).toBe('Hyderabad, Telangana');
        });
    });

    describe('listAreasInBounds', () => {
        test('returns limit areas inside the bounds', async () => {
            const { south, north, west, east } = HYDERABAD_BOUNDS;
            const areas = await placeSearch.listAreasInBounds(HYDERABAD_BOUNDS, 20);
            expect(areas).toHaveLength(20);
            expect(
                areas.filter(
                    ({ lat, lng }) => lat < south || lat > north || lng < west || lng > east,
                ),
            ).toEqual([]);
        });

        test('returns the most important area first', async () => {
            const [area] = await placeSearch.listAreasInBounds(HYDERABAD_BOUNDS, 5);
            expect(area.names.en).toBe('Hyderabad');
        });

        test('returns nothing at sea', async () => {
            const bounds = { south: 14, north: 15, west: 85, east: 86 };
            expect(await placeSearch.listAreasInBounds(bounds, 5)).toEqual([]);
        });
    });
}

module.exports = { describePlaceSearchContract };
