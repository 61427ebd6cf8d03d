import { render } from '@testing-library/react-native';
import { getRecordingPermissionsAsync } from 'expo-audio';
import { getPendingResultAsync } from 'expo-image-picker';
import { getLinkingURL } from 'expo-linking';
import { getForegroundPermissionsAsync } from 'expo-location';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { disableNetwork, setLogLevel } from 'firebase/firestore';
import { AppState, DeviceEventEmitter, Linking, View } from 'react-native';
import App from '../../../App';
import { expo as appConfig } from '../../../app.json';
import { provideServices } from '../../../services';
import { createFirebaseClient } from '../../../services/firebase';
import { unconnectedPaymentSheet } from '../../../services/paymentSheet';
import { bundledPlaceSearch } from '../../../services/placeSearch';
import { unconnectedPushService } from '../../../services/pushService';
import { useConnection } from '../../../stores/connection';
import { usePendingLinks } from '../../../stores/pendingLinks';
import { resetUserStores } from '../../../stores/persistedStore';
import { useSession } from '../../../stores/session';
import { useSettings } from '../../../stores/settings';
import { useToast } from '../../../stores/toast';
import { clearRoutes } from '../mocks/network';
import { advanceTime, updateStore } from './actions';
import { FIREBASE_OPTIONS, stubAuth } from './backend';
import { ACCOUNT, MEDIA_BASE_URL, NOW, PROFILE, USER_ID, saveFixtures } from './fixtures';

jest.useFakeTimers({ now: NOW });

const firebase = createFirebaseClient(FIREBASE_OPTIONS);

export const mediaStore = {
    upload: jest.fn(async ({ target }) => target.url),
    resolveUrl: (url) => (url.startsWith(MEDIA_BASE_URL) ? url : null),
};

function connectNativeMocks() {
    const addListener = (eventName, listener) =>
        DeviceEventEmitter.addListener(eventName, listener);
    Linking.addEventListener.mockImplementation(addListener);
    AppState.addEventListener.mockImplementation(addListener);
    View.prototype.measure.mockImplementation((callback) => callback(0, 0, 360, 640, 0, 0));
    View.prototype.measureLayout.mockImplementation((parent, callback) => callback(0, 0, 360, 640));
}

beforeAll(async () => {
    connectNativeMocks();
    // The SDK logs each failed request, and these tests run offline on purpose.
    setLogLevel('silent');
    await disableNetwork(firebase.database);
});

beforeEach(() => {
    jest.clearAllMocks();
    jest.setSystemTime(NOW);
    getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    getRecordingPermissionsAsync.mockResolvedValue({ granted: true });
    getPendingResultAsync.mockResolvedValue(null);
    clearRoutes();
    stubAuth(USER_ID);

    resetUserStores();
    [usePendingLinks, useToast].forEach((store) => store.setState(store.getInitialState()));
    useSettings.setState({ ...useSettings.getInitialState(), hasSeenTour: true });
    saveFixtures();
});

/** Starts the app from its saved stores, with Firestore's listeners offline. */
export async function launchApp({
    link = null,
    isSignedIn = true,
    profile,
    account,
    settings = {},
    pushService = unconnectedPushService,
} = {}) {
    provideServices({
        clock: Date,
        config: appConfig.extra,
        firebase,
        mediaStore,
        paymentSheet: unconnectedPaymentSheet,
        placeSearch: bundledPlaceSearch,
        pushService,
    });
    useSettings.setState(settings);
    getLinkingURL.mockReturnValue(link);
    if (isSignedIn) {
        await signInWithCustomToken(firebase.auth, 'token');
        useSession.setState({
            userId: USER_ID,
            profile: { ...PROFILE, ...profile },
            account: { ...ACCOUNT, ...account },
        });
    } else {
        await signOut(firebase.auth);
    }
    render(<App />);
    await advanceTime(0);
    await advanceTime();
}

export function launchScreen(path, options) {
    return launchApp({ ...options, link: `sameep://${path}` });
}

/** Reports what the profile's listener reports once it has reached the server. */
export async function setServerReachable() {
    await updateStore(useConnection, { isServerReachable: true });
    // A write that was in flight first ends the SDK's randomised backoff, and is then retried.
    await advanceTime(3000);
}
