import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { MAX_IMAGE_COUNT } from '../../functions/domain/media';
import useAppTheme from '../../hooks/useAppTheme';
import useAttachments from '../../hooks/useAttachments';
import usePhotoPicker from '../../hooks/usePhotoPicker';
import Chip from '../ui/Chip';
import ErrorBanner from '../ui/ErrorBanner';
import PhotoTile from './PhotoTile';

export default function PhotoInput({ value: photos, onChange, maxCount = MAX_IMAGE_COUNT }) {
    const { t } = useTranslation();
    const { tw, colours } = useAppTheme();
    const { add, retry, remove, uploadError } = useAttachments(photos, onChange);
    const { pick, isPreparing, error } = usePhotoPicker(maxCount - photos.length, add);
    return (
        <View style={tw`gap-2`}>
            {photos.length > 0 && (
                <View style={tw`flex-row flex-wrap gap-2`}>
                    {photos.map((photo, index) => (
                        <PhotoTile
                            key={photo.id}
                            photo={photo}
                            number={index + 1}
                            onRetry={() => retry(photo)}
                            onRemove={() => remove(photo)}
                        />
                    ))}
                </View>
            )}
            {photos.length < maxCount && (
                <View style={tw`flex-row flex-wrap gap-2`}>
                    <Chip
                        icon="camera-outline"
                        label={t('media.camera')}
                        disabled={isPreparing}
                        onPress={() => pick('camera')}
                    />
                    <Chip
                        icon="image-outline"
                        label={t('media.gallery')}
                        disabled={isPreparing}
                        onPress={() => pick('gallery')}
                    />
                    {isPreparing && (
                        <ActivityIndicator
                            aria-label={t('common.loading')}
                            color={colours.primary}
                        />
                    )}
                </View>
            )}
            <ErrorBanner error={error ?? uploadError} />
        </View>
    );
}
