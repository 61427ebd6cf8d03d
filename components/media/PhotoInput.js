import { View } from 'react-native';
import { MAX_IMAGE_COUNT } from '../../functions/domain/media';
import useAppTheme from '../../hooks/useAppTheme';
import useAttachments from '../../hooks/useAttachments';
import usePhotoPicker from '../../hooks/usePhotoPicker';
import ErrorBanner from '../ui/ErrorBanner';
import PhotoSourceChips from './PhotoSourceChips';
import PhotoTile from './PhotoTile';

export default function PhotoInput({ value: photos, onChange, maxCount = MAX_IMAGE_COUNT }) {
    const { tw } = useAppTheme();
    const { addAttachment, retryUpload, removeAttachment, uploadError } = useAttachments(
        photos,
        onChange,
    );
    const picker = usePhotoPicker(maxCount - photos.length, addAttachment);
    return (
        <View style={tw`gap-2`}>
            {photos.length > 0 && (
                <View style={tw`flex-row flex-wrap gap-2`}>
                    {photos.map((photo, index) => (
                        <PhotoTile
                            key={photo.id}
                            photo={photo}
                            number={index + 1}
                            onRetry={() => retryUpload(photo)}
                            onRemove={() => removeAttachment(photo)}
                        />
                    ))}
                </View>
            )}
            {photos.length < maxCount && <PhotoSourceChips picker={picker} />}
            <ErrorBanner error={picker.error ?? uploadError} />
        </View>
    );
}
