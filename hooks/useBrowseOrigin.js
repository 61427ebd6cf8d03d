import { useEffect, useState } from 'react';
import { getDistanceKm } from '../functions/domain/geo';
import { getHomeLocation } from '../helpers/account';
import { toRequestError } from '../helpers/errors';
import { fetchCurrentPoint, resolveLocation } from '../helpers/location';
import { useAccount } from '../stores/session';
import { useLastOrigin } from '../stores/viewPreferences';
import useForegroundEffect from './useForegroundEffect';

// A smaller move keeps the origin, so that GPS jitter does not reload the list.
const MIN_MOVE_KM = 0.25;

async function fetchPosition(canPrompt) {
    try {
        return {
            location: await resolveLocation(
                await fetchCurrentPoint({ precision: 'approximate', canPrompt }),
            ),
        };
    } catch (error) {
        return { error: toRequestError(error) };
    }
}

/**
 * Returns the location that Nearby measures from: the phone's, or on `error` the home area.
 * `origin` is null until the first attempt ends.
 */
export default function useBrowseOrigin() {
    const home = getHomeLocation(useAccount());
    const [position, setPosition] = useState(null);

    async function updatePosition(canPrompt) {
        const next = await fetchPosition(canPrompt);
        setPosition((previous) => {
            const isUnmoved =
                previous?.location &&
                next.location &&
                getDistanceKm(previous.location, next.location) < MIN_MOVE_KM;
            return isUnmoved ? previous : next;
        });
    }

    useEffect(() => {
        fetchPosition(false).then(setPosition);
    }, []);
    useForegroundEffect(() => updatePosition(false));
    useEffect(() => {
        useLastOrigin.setState({ origin: position?.location ?? null });
        return () => useLastOrigin.setState({ origin: null });
    }, [position]);

    return {
        origin: position && (position.location ?? home),
        error: position?.error,
        refreshPosition: () => updatePosition(false),
        requestPosition: () => updatePosition(true),
    };
}
