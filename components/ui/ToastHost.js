import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useAppTheme from '../../hooks/useAppTheme';
import { useToast } from '../../stores/toast';
import AppText from './AppText';

export default function ToastHost() {
    const { tw } = useAppTheme();
    const insets = useSafeAreaInsets();
    const message = useToast((toast) => toast.message);
    if (!message) {
        return null;
    }
    return (
        <View
            role="status"
            style={[
                tw`absolute inset-x-6 rounded-xl bg-ink px-4 py-3`,
                { bottom: insets.bottom + 92, pointerEvents: 'none' },
            ]}
        >
            <AppText colour="background" style={tw`text-center`}>
                {message}
            </AppText>
        </View>
    );
}
