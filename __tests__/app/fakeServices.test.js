import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { render } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { signInWithCustomToken } from 'firebase/auth';
import TestCardSheet from '../../dev/app/TestCardSheet';
import { fakeMediaStore } from '../../dev/app/fakeMediaStore';
import { fakePaymentSheet, usePaymentRequest } from '../../dev/app/fakePaymentSheet';
import { fakePushService } from '../../dev/app/fakePushService';
import { getFunctionUrl } from '../../dev/endpoints';
import { createId } from '../../helpers/database';
import { provideServices } from '../../services';
import { createFirebaseClient } from '../../services/firebase';
import { describeAppPushServiceContract } from '../contracts/appPushServiceContract';
import { describeMediaStoreContract } from '../contracts/mediaStoreContract';
import { describePaymentSheetContract } from '../contracts/paymentSheetContract';
import { advanceTime, tapLabel, tapText } from './harness/actions';
import { FIREBASE_OPTIONS, stubAuth } from './harness/backend';
import { setRoute } from './mocks/network';

jest.mock('@notifee/react-native', () => {
    require('react-native').NativeModules.NotifeeApiModule = {};
    return require('@notifee/react-native/jest-mock');
});
jest.useFakeTimers();

beforeAll(async () => {
    const firebase = createFirebaseClient(FIREBASE_OPTIONS);
    provideServices({ firebase });
    stubAuth('asha');
    setRoute('/devTools', () => ({ json: { result: null } }));
    await signInWithCustomToken(firebase.auth, 'token');
});

describe('fakeMediaStore', () => {
    const textsByUrl = new Map();

    setRoute('/fakeMedia/', ({ method, url, body }) => {
        const [fileUrl, query] = url.split('?');
        if (method === 'DELETE') {
            textsByUrl.delete(fileUrl);
        } else if (query === 'grant=valid') {
            textsByUrl.set(fileUrl, Buffer.from(body).toString());
        } else {
            return { status: 403 };
        }
        return { status: 204 };
    });

    describeMediaStoreContract(fakeMediaStore, {
        createUpload(text) {
            const file = new File(Paths.cache, `${createId()}.jpg`);
            file.create();
            file.write(text);
            const url = `${getFunctionUrl('fakeMedia')}/asha/${file.name}`;
            return { uri: file.uri, contentType: 'image/jpeg', target: { url, grant: 'valid' } };
        },
        readStoredText: (url) => textsByUrl.get(url) ?? null,
    });
});

describe('fakePaymentSheet', () => {
    describePaymentSheetContract(fakePaymentSheet, {
        createOrder: () => ({ orderId: 'order', sheetToken: 'token', amountPaise: 84000 }),
        waitForSheet() {
            render(<TestCardSheet request={usePaymentRequest.getState().request} />);
            return advanceTime();
        },
        payInSheet: () => tapText('Test card that pays'),
        dismissSheet: () => tapLabel('Close'),
    });
});

describe('fakePushService with notifee', () => {
    const eventListeners = new Set();
    notifee.getInitialNotification.mockResolvedValue(null);
    notifee.onForegroundEvent.mockImplementation((listener) => {
        eventListeners.add(listener);
        return () => eventListeners.delete(listener);
    });

    describeAppPushServiceContract(fakePushService, {
        setPermission: (isGranted) =>
            notifee.getNotificationSettings.mockResolvedValue({
                authorizationStatus: AuthorizationStatus[isGranted ? 'AUTHORIZED' : 'DENIED'],
            }),
        tapNotification: (data) =>
            eventListeners.forEach((listener) =>
                listener({ type: EventType.PRESS, detail: { notification: { data } } }),
            ),
        setLaunchNotification: (data) =>
            notifee.getInitialNotification.mockResolvedValueOnce({ notification: { data } }),
        waitForDelivery: () => jest.advanceTimersByTimeAsync(0),
    });
});
