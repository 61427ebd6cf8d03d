import { getDocumentAsync } from 'expo-document-picker';
import { RequestError } from '../functions/domain/RequestError';
import { MEDIA_FORMATS } from '../functions/domain/media';
import { createId } from './database';

const BYTES_PER_KILOBYTE = 1024;

/** Returns the picked file as an attachment, or null if the user cancelled. */
export async function pickDocument() {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset) {
        return null;
    }
    if (asset.size > MEDIA_FORMATS.bin.maxBytes) {
        throw new RequestError('fileTooLarge');
    }
    return {
        id: createId(),
        extension: 'bin',
        uri: asset.uri,
        name: asset.name,
        byteCount: asset.size ?? 0,
        url: null,
    };
}

export function formatByteCount(byteCount) {
    const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
    return kilobytes < BYTES_PER_KILOBYTE
        ? `${kilobytes} KB`
        : `${(kilobytes / BYTES_PER_KILOBYTE).toFixed(1)} MB`;
}
