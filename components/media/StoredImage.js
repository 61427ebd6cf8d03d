import { Image } from 'expo-image';
import { getThumbnailUrl } from '../../functions/domain/media';
import { resolveMediaUrl } from '../../helpers/attachments';

/** An image of the media store. It loads only the thumbnail unless `isFullSize` is set. */
export default function StoredImage({ url, label = '', isFullSize = false, style }) {
    const thumbnailUri = resolveMediaUrl(getThumbnailUrl(url));
    return (
        <Image
            accessible={label !== ''}
            accessibilityLabel={label}
            source={isFullSize ? resolveMediaUrl(url) : thumbnailUri}
            placeholder={isFullSize ? thumbnailUri : null}
            placeholderContentFit="contain"
            contentFit={isFullSize ? 'contain' : 'cover'}
            recyclingKey={url}
            style={style}
        />
    );
}
