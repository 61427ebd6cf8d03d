import * as Location from 'expo-location';
import { RequestError } from '../functions/domain/RequestError';
import { SECOND_MS } from '../functions/domain/durations';
import { isInServiceArea } from '../functions/domain/geo';
import { getService } from '../services';

const POSITION_REQUESTS = {
    // Browse has the home area to fall back on.
    approximate: { accuracy: Location.Accuracy.Balanced, timeoutMs: 4 * SECOND_MS },
    // A helper navigates to this point.
    exact: { accuracy: Location.Accuracy.High, timeoutMs: 15 * SECOND_MS },
};

function fetchCoordinates({ accuracy, timeoutMs }, canPrompt) {
    return new Promise((resolve, reject) => {
        const rejectAsUnavailable = () => reject(new RequestError('locationUnavailable'));
        const timeoutId = setTimeout(rejectAsUnavailable, timeoutMs);
        Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: canPrompt })
            .then(({ coords }) => resolve(coords), rejectAsUnavailable)
            .finally(() => clearTimeout(timeoutId));
    });
}

/** Returns `{ lat, lng }`. With `canPrompt`, asks for the permission if it is not yet granted. */
export async function fetchCurrentPoint({ precision, canPrompt }) {
    const { granted, canAskAgain } = canPrompt
        ? await Location.requestForegroundPermissionsAsync()
        : await Location.getForegroundPermissionsAsync();
    if (!granted) {
        throw new RequestError(canPrompt || !canAskAgain ? 'locationDenied' : 'locationNotAsked');
    }
    const { latitude, longitude } = await fetchCoordinates(POSITION_REQUESTS[precision], canPrompt);
    const point = { lat: latitude, lng: longitude };
    if (!isInServiceArea(point)) {
        throw new RequestError('locationOutsideIndia');
    }
    return point;
}

/** Returns the location `{ lat, lng, areaNames }` of a point, named after the nearest area. */
export async function resolveLocation({ lat, lng }) {
    const area = await getService('placeSearch').findNearestArea({ lat, lng });
    return { lat, lng, areaNames: area.names };
}

export function searchAreas({ query, near }) {
    return getService('placeSearch').searchAreas(query, { near });
}

export function listAreasInBounds({ bounds, limit }) {
    return getService('placeSearch').listAreasInBounds(bounds, limit);
}
