import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import useAppTheme from '../../hooks/useAppTheme';

/**
 * A dimmed layer over the app, which traps screen reader focus and closes on Android's back
 * button. It is a separate native window, so it needs its own gesture root and insets.
 */
export default function ModalLayer({ label, onClose, children }) {
    const { tw } = useAppTheme();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={onClose}
        >
            <SafeAreaProvider>
                <GestureHandlerRootView style={tw`flex-1 bg-scrim/50`}>
                    <View style={tw`w-full max-w-app flex-1 self-center overflow-hidden`}>
                        {children}
                    </View>
                </GestureHandlerRootView>
            </SafeAreaProvider>
        </Modal>
    );
}
