import { useEffect, useState } from 'react';
import { Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import App from '../../App';
import Touchable from '../../components/ui/Touchable';
import useAppTheme from '../../hooks/useAppTheme';
import useForegroundEffect from '../../hooks/useForegroundEffect';
import DevPanel from './DevPanel';
import PushBanner from './PushBanner';
import TestCardSheet from './TestCardSheet';
import { refreshDevState } from './devState';
import { usePaymentRequest } from './fakePaymentSheet';

/** The app above a collapsible panel, which takes its own space and covers no control. */
export default function DevApp() {
    const { tw } = useAppTheme();
    const [isPanelOpen, setIsPanelOpen] = useState(false);
    const { request: paymentRequest } = usePaymentRequest();

    // Another device may have moved the clock.
    useEffect(() => {
        refreshDevState();
    }, []);
    useForegroundEffect(refreshDevState);

    return (
        <SafeAreaProvider style={tw`bg-surfaceMuted`}>
            <App />
            <SafeAreaView edges={['bottom']} style={tw`w-full max-w-app self-center bg-scrim`}>
                <View style={tw`h-6 flex-row`}>
                    <PushBanner />
                    <Touchable
                        aria-expanded={isPanelOpen}
                        onPress={() => setIsPanelOpen(!isPanelOpen)}
                        style={tw`flex-1 items-center justify-center px-1`}
                    >
                        <Text numberOfLines={1} style={tw`text-xs text-onScrim`}>
                            Dev tools: SMS codes, clock, faults
                        </Text>
                    </Touchable>
                </View>
                {isPanelOpen && <DevPanel />}
            </SafeAreaView>
            {paymentRequest && <TestCardSheet request={paymentRequest} />}
        </SafeAreaProvider>
    );
}
