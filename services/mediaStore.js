import { createUnconnectedService } from '../functions/domain/serviceRegistry';

/**
 * MediaStore: the app's half of the media store.
 *
 * upload({ uri, contentType, target, onProgress }) -> Promise<url>
 *     `target` is the { url, grant } that the server issued for this file.
 *     `onProgress` receives a fraction from 0 to 1.
 * remove(url) -> Promise
 *     Removes a file that the signed-in user uploaded.
 * resolveUrl(url) -> string | null
 *     Returns the URI to load, or null if `url` is outside the store.
 */
export const unconnectedMediaStore = {
    ...createUnconnectedService('media', ['upload', 'remove']),
    resolveUrl: () => null,
};
