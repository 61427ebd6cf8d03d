import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import PendingState from '../components/ui/PendingState';
import useAppTheme from '../hooks/useAppTheme';
import useSessionSync from '../hooks/useSessionSync';
import { getSessionStatus, useSession, useUserId } from '../stores/session';
import IncomingLinkHandler from './IncomingLinkHandler';
import MainTabs from './MainTabs';
import { createLinkingOptions } from './linking';
import { STACK_ROUTES } from './routes';

// Keeps hidden screens out of a browser's focus order. On a phone it is the default, and the call
// would query the legacy UIManager at launch.
if (Platform.OS === 'web') {
    enableScreens();
}

const Stack = createStackNavigator();

const SCREENS_BY_STATUS = {
    signedOut: (
        <>
            <Stack.Screen
                name="Welcome"
                getComponent={() => require('../screens/WelcomeScreen').default}
            />
            <Stack.Screen
                name="SignInCode"
                getComponent={() => require('../screens/SignInCodeScreen').default}
            />
        </>
    ),
    needsConsent: (
        <Stack.Screen
            name="Consent"
            getComponent={() => require('../screens/ConsentScreen').default}
        />
    ),
    needsProfile: (
        <Stack.Screen
            name="ProfileSetup"
            getComponent={() => require('../screens/ProfileSetupScreen').default}
        />
    ),
    ready: (
        <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            {Object.entries(STACK_ROUTES).map(([name, { load }]) => (
                // The id gives each task or user its own screen, with its own state.
                <Stack.Screen
                    key={name}
                    name={name}
                    getComponent={() => load().default}
                    getId={({ params }) => JSON.stringify(params)}
                />
            ))}
        </>
    ),
};

export default function RootStack() {
    const { tw, colours, isDark } = useAppTheme();
    const status = useSession(getSessionStatus);
    const userId = useUserId();
    const { error, retry } = useSessionSync();
    const prefersReducedMotion = useReducedMotion();
    const [linking] = useState(createLinkingOptions);
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return (
        <NavigationContainer
            linking={linking}
            documentTitle={{ enabled: false }}
            theme={{
                ...baseTheme,
                colors: { ...baseTheme.colors, background: colours.background },
            }}
        >
            {status === 'loading' ? (
                <SafeAreaView style={tw`flex-1 justify-center bg-background p-4`}>
                    <PendingState error={error} onRetry={retry} />
                </SafeAreaView>
            ) : (
                <Stack.Navigator
                    // Unmounts a user's screens at sign-out, before a transition renders them with no user.
                    key={userId}
                    screenOptions={{
                        headerShown: false,
                        cardStyle: tw`flex-1`,
                        ...(prefersReducedMotion && { animation: 'none' }),
                    }}
                >
                    {SCREENS_BY_STATUS[status]}
                    <Stack.Group navigationKey={status}>
                        <Stack.Screen
                            name="Help"
                            getComponent={() => require('../screens/HelpScreen').default}
                        />
                        <Stack.Screen
                            name="Legal"
                            getComponent={() => require('../screens/LegalScreen').default}
                        />
                    </Stack.Group>
                </Stack.Navigator>
            )}
            {status === 'ready' && <IncomingLinkHandler />}
        </NavigationContainer>
    );
}
