import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';
import { installFakeNetwork } from './mocks/network';

// The stack navigator uses a deprecated API, and the test renderer has no node handle for a sheet.
const LIBRARY_WARNING =
    /^(InteractionManager has been deprecated|Couldn't find the scrollable node)/;

// Only native modules are mocked. jest-expo mocks the rest of them.
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-audio', () => require('./mocks/audio'));
jest.mock('expo-calendar/legacy', () => ({
    createEventInCalendarAsync: jest.fn(),
    requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { executionEnvironment: 'bare', expoConfig: require('../../app.json').expo },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => require('./mocks/imageManipulator'));
jest.mock('expo-image-picker', () => ({
    getPendingResultAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-linking', () => {
    const getLinkingURL = jest.fn();
    const clearInitialURL = () => getLinkingURL.mockReturnValue(null);
    return { ...jest.requireActual('expo-linking'), getLinkingURL, clearInitialURL };
});
jest.mock('expo-location', () => ({
    Accuracy: { Balanced: 3, High: 4 },
    getCurrentPositionAsync: jest.fn(),
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
    getAvailableVoicesAsync: jest.fn(),
    speak: jest.fn(),
    stop: jest.fn(),
}));

// With a cold cache, the first test of a worker also compiles the screens that it opens.
jest.setTimeout(60000);

installFakeNetwork();

// React and the navigator report a defect only by logging it, so a log fails the test.
const logLines = [];
for (const level of ['warn', 'error']) {
    console[level] = (...args) => logLines.push(format(...args));
}
afterEach(() => {
    expect(logLines.splice(0).filter((line) => !LIBRARY_WARNING.test(line))).toEqual([]);
});
