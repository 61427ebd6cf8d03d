import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import Chip from '../ui/Chip';

/** `picker` comes from usePhotoPicker. */
export default function PhotoSourceChips({ picker: { pick, isPreparing } }) {
    const { t } = useTranslation();
    const { tw, colours } = useAppTheme();
    return (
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
                <ActivityIndicator aria-label={t('common.loading')} color={colours.primary} />
            )}
        </View>
    );
}
