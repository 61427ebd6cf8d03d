import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';
import IconButton from './IconButton';
import ModalLayer from './ModalLayer';

// The library's own handle and background carry untranslated accessibility labels.
function SheetHandle() {
    const { tw } = useAppTheme();
    return (
        <View style={tw`items-center py-3`}>
            <View style={tw`h-1 w-10 rounded-full bg-lineStrong`} />
        </View>
    );
}

function SheetBackground({ style }) {
    const { tw } = useAppTheme();
    return <View style={[style, tw`rounded-t-3xl bg-surface`]} />;
}

/** A bottom sheet that is open while it is mounted. */
export default function Sheet({ title, isDraggable = true, onClose, children }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <ModalLayer label={title} onClose={onClose}>
            <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
                <View style={tw`flex-1`}>
                    <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={tw`flex-1`} />
                    <BottomSheet
                        accessible={false}
                        accessibilityRole="none"
                        accessibilityLabel={null}
                        enablePanDownToClose={isDraggable}
                        enableContentPanningGesture={false}
                        topInset={insets.top}
                        handleComponent={SheetHandle}
                        backgroundComponent={SheetBackground}
                        onClose={onClose}
                    >
                        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                            <View style={[tw`gap-4 px-4`, { paddingBottom: insets.bottom + 16 }]}>
                                <View style={tw`-mb-2 flex-row items-center`}>
                                    <AppText role="heading" variant="heading" style={tw`flex-1`}>
                                        {title}
                                    </AppText>
                                    <IconButton
                                        icon="close"
                                        label={t('common.close')}
                                        onPress={onClose}
                                    />
                                </View>
                                {children}
                            </View>
                        </BottomSheetScrollView>
                    </BottomSheet>
                </View>
            </KeyboardAvoidingView>
        </ModalLayer>
    );
}
