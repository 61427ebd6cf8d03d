import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import useAppTheme from '../../hooks/useAppTheme';
import useLayoutSize from '../../hooks/useLayoutSize';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import ModalLayer from '../ui/ModalLayer';
import StoredImage from './StoredImage';

export default function PhotoViewer({ urls, initialIndex = 0, onClose }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const [currentIndex, setCurrentIndex] = useState(initialIndex);
    const { size, onLayout } = useLayoutSize();
    const getLabel = (index) => t('media.photoOf', { number: index + 1, total: urls.length });
    return (
        <ModalLayer label={t('media.photos')} onClose={onClose}>
            <SafeAreaView style={tw`flex-1 bg-scrim`}>
                <View style={tw`flex-row items-center p-2`}>
                    <IconButton
                        icon="close"
                        colour="onScrim"
                        label={t('common.close')}
                        onPress={onClose}
                    />
                    <AppText variant="strong" colour="onScrim">
                        {getLabel(currentIndex)}
                    </AppText>
                </View>
                <View style={tw`flex-1`} onLayout={onLayout}>
                    {size && (
                        <Gallery
                            data={urls}
                            initialIndex={initialIndex}
                            keyExtractor={(url) => url}
                            onIndexChange={setCurrentIndex}
                            renderItem={(url, index) => (
                                <StoredImage
                                    isFullSize
                                    url={url}
                                    label={getLabel(index)}
                                    style={size}
                                />
                            )}
                        />
                    )}
                </View>
            </SafeAreaView>
        </ModalLayer>
    );
}
