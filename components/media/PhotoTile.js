import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import { useUploadProgress } from '../../stores/uploads';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import ProgressBar from './ProgressBar';
import StoredImage from './StoredImage';

/** One attachment of a form, with its progress, Retry and remove button. */
export default function PhotoTile({ photo, number, onRetry, onRemove }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const progress = useUploadProgress((progressById) => progressById[photo.id]);
    const isUploading = progress !== undefined;
    const label = t('media.photoNumber', { number });
    return (
        <View style={tw`h-26 w-26 overflow-hidden rounded-xl bg-surfaceMuted`}>
            {photo.url ? (
                <StoredImage url={photo.url} label={label} style={tw`flex-1`} />
            ) : (
                <Image
                    source={photo.thumbnailUri}
                    accessible
                    accessibilityLabel={label}
                    style={tw`flex-1`}
                />
            )}
            {isUploading && (
                <ProgressBar
                    label={t('media.uploading')}
                    fraction={progress}
                    colour="accent"
                    style={tw`absolute inset-x-2 bottom-2`}
                />
            )}
            {!photo.url && !isUploading && (
                <Touchable
                    onPress={onRetry}
                    style={tw`absolute inset-0 items-center justify-end bg-scrim/60 pb-2`}
                >
                    <Icon name="refresh" colour="onScrim" />
                    <AppText variant="micro" colour="onScrim" style={tw`text-center`}>
                        {t('common.retry')}
                    </AppText>
                </Touchable>
            )}
            <Touchable
                aria-label={t('media.removePhoto', { number })}
                onPress={onRemove}
                style={tw`absolute right-0 top-0 h-11 w-11 items-end p-1.5`}
            >
                <View style={tw`rounded-full bg-scrim/70 p-1`}>
                    <Icon name="close" size={16} colour="onScrim" />
                </View>
            </Touchable>
        </View>
    );
}
