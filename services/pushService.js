import { createUnconnectedService } from '../functions/domain/serviceRegistry';

/**
 * PushService: the app's half of push notifications.
 *
 * requestPermission() -> Promise
 *     Shows the system prompt unless the user has already answered it.
 * getToken() -> Promise<string | null>
 *     Returns this installation's token, or null without the permission.
 * deleteToken() -> Promise
 *     Invalidates the token; the next getToken() returns a new one.
 * listenToTaps(onTap) -> unsubscribe function
 *     Calls `onTap({ userId, link })` for each tapped notification, also the one that launched
 *     the app.
 */
export const unconnectedPushService = {
    ...createUnconnectedService('push', ['requestPermission', 'getToken', 'deleteToken']),
    listenToTaps: () => () => {},
};
