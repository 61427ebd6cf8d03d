import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { RequestError } from '../functions/domain/RequestError';
import { MEDIA_FORMATS } from '../functions/domain/media';
import { createId } from './database';

const FULL_SIZE = { longEdgePx: 1600, compress: 0.8 };
const THUMBNAIL_SIZE = { longEdgePx: 320, compress: 0.6 };

/** Returns the picked assets. `source` is 'camera' or 'gallery'. */
export async function pickPhotos(source, selectionLimit) {
    if (source === 'gallery') {
        // The system photo picker needs no permission.
        const options = { allowsMultipleSelection: selectionLimit > 1, selectionLimit };
        return (await ImagePicker.launchImageLibraryAsync(options)).assets ?? [];
    }
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        throw new RequestError('cameraDenied');
    }
    return (await ImagePicker.launchCameraAsync()).assets ?? [];
}

/** Returns the assets that were picked while Android had killed the app behind the camera. */
export async function fetchInterruptedPhotos() {
    return (await ImagePicker.getPendingResultAsync())?.assets ?? [];
}

async function encodeJpeg(image, { longEdgePx, compress }) {
    const scale = Math.min(1, longEdgePx / Math.max(image.width, image.height));
    const size = {
        width: Math.round(image.width * scale),
        height: Math.round(image.height * scale),
    };
    const context = ImageManipulator.manipulate(image).resize(size);
    const resizedImage = await context.renderAsync();
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress });
    context.release();
    resizedImage.release();
    return uri;
}

/** Re-encodes `asset` as an attachment, which applies its orientation and drops all metadata. */
export async function preparePhoto(asset) {
    if (asset.fileSize > MEDIA_FORMATS.jpg.maxBytes) {
        throw new RequestError('imageTooLarge');
    }
    const context = ImageManipulator.manipulate(asset.uri);
    const image = await context.renderAsync().catch(() => {
        throw new RequestError('imageUnreadable');
    });
    const uri = await encodeJpeg(image, FULL_SIZE);
    const thumbnailUri = await encodeJpeg(image, THUMBNAIL_SIZE);
    // A decoded photo holds tens of megabytes, which a cheap phone cannot leave to the collector.
    context.release();
    image.release();
    return { id: createId(), extension: 'jpg', uri, thumbnailUri, url: null };
}
