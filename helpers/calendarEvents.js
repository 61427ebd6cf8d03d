import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { RequestError } from '../functions/domain/RequestError';

// From iOS 17, and on Android, the system's event editor needs no permission.
const NEEDS_PERMISSION = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

export async function addCalendarEvent({ title, location, startMs, endMs }) {
    if (NEEDS_PERMISSION && !(await requestCalendarPermissionsAsync()).granted) {
        throw new RequestError('calendarDenied');
    }
    await createEventInCalendarAsync({
        title,
        location,
        startDate: new Date(startMs),
        endDate: new Date(endMs),
    });
}
