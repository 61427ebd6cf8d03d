import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashScreen from './components/ui/CrashScreen';
import ToastHost from './components/ui/ToastHost';
import useAppTheme from './hooks/useAppTheme';
import useStartup from './hooks/useStartup';
import RootStack from './navigation/RootStack';

export default function App() {
    const { tw } = useAppTheme();
    const isReady = useStartup();
    return (
        <GestureHandlerRootView style={tw`flex-1 bg-surfaceMuted`}>
            <SafeAreaProvider
                style={tw`w-full max-w-app self-center overflow-hidden bg-background`}
            >
                <ErrorBoundary FallbackComponent={CrashScreen}>
                    {isReady && <RootStack />}
                </ErrorBoundary>
                <ToastHost />
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
