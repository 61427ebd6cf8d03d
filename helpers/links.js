import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { getService } from '../services';

const SHARED_LINK = /\/(task|invite)\/([A-Za-z0-9]+)/;

export const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

/** Returns the https link of an app path such as "task/abc". */
export function getPublicLink(path) {
    return `${getService('config').linkBaseUrl}/${path}`;
}

export function listLinkPrefixes() {
    return [Linking.createURL('/'), getPublicLink('')];
}

/** Returns `{ kind: 'task' | 'invite', id }`, or null if `url` is any other link. */
export function parseSharedLink(url) {
    const match = url?.match(SHARED_LINK);
    return match ? { kind: match[1], id: match[2] } : null;
}

export function getLaunchLink() {
    return Linking.getLinkingURL();
}

export function clearLaunchLink() {
    Linking.clearInitialURL();
}

/** Calls `onUrl` with the link that launched the app, and with each later one. */
export function listenToLinks(onUrl) {
    onUrl(getLaunchLink());
    const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
    return () => subscription.remove();
}

export function openDialler(phone) {
    return Linking.openURL(`tel:${phone}`);
}

export function openMailComposer(address) {
    return Linking.openURL(`mailto:${address}`);
}

export function openDirections({ lat, lng }) {
    const point = `${lat},${lng}`;
    return Linking.openURL(
        Platform.OS === 'ios' ? `maps:?daddr=${point}` : `geo:${point}?q=${point}`,
    );
}

export function openAppSettings() {
    return Linking.openSettings();
}
