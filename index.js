import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from './App';
import { provideServices } from './services';
import { createFirebaseClient } from './services/firebase';
import { unconnectedMediaStore } from './services/mediaStore';
import { unconnectedPaymentSheet } from './services/paymentSheet';
import { bundledPlaceSearch } from './services/placeSearch';
import { unconnectedPushService } from './services/pushService';

const { firebase: firebaseOptions, ...config } = Constants.expoConfig.extra;

provideServices({
    clock: Date,
    config,
    firebase: createFirebaseClient(firebaseOptions),
    mediaStore: unconnectedMediaStore,
    paymentSheet: unconnectedPaymentSheet,
    placeSearch: bundledPlaceSearch,
    pushService: unconnectedPushService,
});

registerRootComponent(App);
