import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import Touchable from '../ui/Touchable';
import PhotoViewer from './PhotoViewer';
import StoredImage from './StoredImage';

export default function PhotoStrip({ urls, size }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const [openIndex, setOpenIndex] = useState(null);
    if (urls.length === 0) {
        return null;
    }
    return (
        <View style={tw`flex-row flex-wrap gap-2`}>
            {urls.map((url, index) => (
                <Touchable
                    key={url}
                    aria-label={t('media.photoOf', { number: index + 1, total: urls.length })}
                    onPress={() => setOpenIndex(index)}
                >
                    <StoredImage
                        url={url}
                        style={[tw`h-24 w-24 rounded-xl bg-surfaceMuted`, size]}
                    />
                </Touchable>
            ))}
            {openIndex !== null && (
                <PhotoViewer
                    urls={urls}
                    initialIndex={openIndex}
                    onClose={() => setOpenIndex(null)}
                />
            )}
        </View>
    );
}
