import { bundledPlaceSearch } from '../../../services/placeSearch';
import { describePlaceSearchContract } from '../../contracts/placeSearchContract';

const HYDERABAD = { lat: 17.44, lng: 78.39 };
const WORLD_BOUNDS = { south: -90, north: 90, west: -180, east: 180 };

async function findFirstArea(query) {
    return (await bundledPlaceSearch.searchAreas(query, { near: HYDERABAD }))[0];
}

function listAllAreas() {
    return bundledPlaceSearch.listAreasInBounds(WORLD_BOUNDS, Infinity);
}

describePlaceSearchContract(bundledPlaceSearch);

test.each([
    ['Hindi for a town with only a Latin name', 'बेगूसराय', 'Begusarai'],
    ['Telugu for a town with only a Latin name', 'మంచిర్యాల', 'Mancherial'],
    ['Telugu without its zero-width non-joiner', 'కూకట్పల్లి', 'Kukatpally'],
    ['Devanagari digits', 'सेक्टर १८', 'Sector 18'],
    ['dotted initials', 'L.B. Nagar', 'LB Nagar'],
    ['transposed letters', 'gahcibowli', 'Gachibowli'],
    ['a typo in a prefix', 'kukutp', 'Kukatpally'],
    ['a street after the name', 'Banjara Hills Road No 12', 'Banjara Hills'],
])('searchAreas accepts %s', async (_, query, expectedName) => {
    expect((await findFirstArea(query)).names.en).toBe(expectedName);
});

test('a state after the name selects the namesake', async () => {
    expect((await findFirstArea('Aurangabad, Bih')).regionNames.en).toBe('Bihar');
});

test('a pasted paragraph matches nothing', async () => {
    expect(await bundledPlaceSearch.searchAreas('fix my tap '.repeat(5000))).toEqual([]);
});

test('findNearestArea returns the city where no neighbourhood is close', async () => {
    const area = await bundledPlaceSearch.findNearestArea({ lat: 26.45, lng: 80.3 });
    expect(area.names.en).toBe('Kanpur');
});

test('findNearestArea returns an area for a point outside India', async () => {
    const area = await bundledPlaceSearch.findNearestArea({ lat: 1.35, lng: 103.82 });
    expect(area.regionNames.en).toMatch('Andaman and Nicobar');
});

describe('the bundled list', () => {
    test('has unique ids', async () => {
        const areas = await listAllAreas();
        expect(new Set(areas.map(({ id }) => id)).size).toBe(areas.length);
    });

    test('has no two areas with the same name and region', async () => {
        const areas = await listAllAreas();
        const labels = areas.map(({ names, regionNames }) => `${names.en}, ${regionNames.en}`);
        expect(new Set(labels).size).toBe(areas.length);
    });

    test('has no empty name in any language', async () => {
        const areas = await listAllAreas();
        const allNames = areas.flatMap(({ names, regionNames }) => [names, regionNames]);
        expect(allNames.filter((names) => !Object.values(names).every(Boolean))).toEqual([]);
    });

    test('has every state in Hindi and Telugu', async () => {
        const regions = (await listAllAreas()).map(({ regionNames }) => regionNames);
        expect(regions.filter(({ hi, te }) => /[a-z]$/.test(hi) || /[a-z]$/.test(te))).toEqual([]);
    });
});
