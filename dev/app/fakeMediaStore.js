import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { RequestError } from '../../functions/domain/RequestError';
import { getService } from '../../services';
import { getFunctionUrl } from '../endpoints';
import { EMULATOR_HOST } from './emulatorClient';

// Stored URLs name the loopback host; a phone reaches the same function through the LAN address.
const STORED_BASE_URL = `${getFunctionUrl('fakeMedia')}/`;
const REACHABLE_BASE_URL = `${getFunctionUrl('fakeMedia', EMULATOR_HOST)}/`;
const HAS_FILE_SYSTEM = Platform.OS !== 'web';

function resolveUrl(url) {
    return url.startsWith(STORED_BASE_URL)
        ? url.replace(STORED_BASE_URL, REACHABLE_BASE_URL)
        : null;
}

function getLocalCopy(url) {
    return new File(Paths.document, url.split('/').at(-1));
}

// fetch reports no upload progress.
function putBytes(url, bytes, contentType, onProgress) {
    return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
        request.onloadend = () =>
            request.status === 204 ? resolve() : reject(new RequestError('uploadFailed'));
        request.open('PUT', url);
        request.setRequestHeader('Content-Type', contentType);
        request.send(bytes);
    });
}

/** Keeps a copy in the phone's storage, and sends the file to the fakeMedia function for other users. */
export const fakeMediaStore = {
    resolveUrl,
    async upload({ uri, contentType, target: { url, grant }, onProgress }) {
        const source = HAS_FILE_SYSTEM ? new File(uri) : await fetch(uri);
        await putBytes(
            `${resolveUrl(url)}?grant=${grant}`,
            await source.arrayBuffer(),
            contentType,
            onProgress,
        );
        if (HAS_FILE_SYSTEM) {
            await source.copy(getLocalCopy(url));
        }
        return url;
    },
    async remove(url) {
        const idToken = await getService('firebase').auth.currentUser.getIdToken();
        await fetch(resolveUrl(url), { method: 'DELETE', headers: { 'X-Id-Token': idToken } });
        if (HAS_FILE_SYSTEM && getLocalCopy(url).exists) {
            getLocalCopy(url).delete();
        }
    },
};
