import { registerRootComponent } from 'expo';
import { provideServices } from '../services';
import { bundledPlaceSearch } from '../services/placeSearch';
import DevApp from './app/DevApp';
import { devClock } from './app/devState';
import { EMULATOR_HOST, createEmulatorClient } from './app/emulatorClient';
import { fakeMediaStore } from './app/fakeMediaStore';
import { fakePaymentSheet } from './app/fakePaymentSheet';
import { fakePushService } from './app/fakePushService';
import { getFunctionUrl } from './endpoints';

provideServices({
    clock: devClock,
    config: { linkBaseUrl: getFunctionUrl('pages', EMULATOR_HOST) },
    firebase: createEmulatorClient(),
    mediaStore: fakeMediaStore,
    paymentSheet: fakePaymentSheet,
    placeSearch: bundledPlaceSearch,
    pushService: fakePushService,
});

registerRootComponent(DevApp);
