import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_600SemiBold } from '@expo-google-fonts/noto-sans-telugu/600SemiBold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { listenToLinks } from '../helpers/links';
import { waitForHydration } from '../stores/hydration';
import { deferLink } from '../stores/pendingLinks';

const FONTS = {
    Poppins_400Regular,
    Poppins_600SemiBold,
    NotoSansTelugu_400Regular,
    NotoSansTelugu_600SemiBold,
    MaterialDesignIcons,
};

SplashScreen.preventAutoHideAsync();
// Loads while the first render runs. After a failure the app opens with the system's fonts.
const fontsPromise = Promise.allSettled([loadAsync(FONTS)]);

/** Returns true once the bundled fonts and the saved stores are loaded. It uses no network. */
export default function useStartup() {
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
        // deferLink needs the saved session, and must run before the navigator reads the link.
        const subscription = waitForHydration().then(() => listenToLinks(deferLink));
        Promise.all([subscription, fontsPromise]).then(() => setIsReady(true));
        return () => {
            subscription.then((unsubscribe) => unsubscribe());
        };
    }, []);

    useEffect(() => {
        if (isReady) {
            SplashScreen.hide();
        }
    }, [isReady]);

    return isReady;
}
