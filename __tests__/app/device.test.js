import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, screen } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { File } from 'expo-file-system';
import {
    getCurrentPositionAsync,
    getForegroundPermissionsAsync,
    requestForegroundPermissionsAsync,
} from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { Linking, Platform, Share } from 'react-native';
import {
    advanceTime,
    describeOnPlatform,
    returnToForeground,
    sendEvent,
    tapLabel,
    tapText,
} from './harness/actions';
import { stubCallable } from './harness/backend';
import { JOB, saveMessages } from './harness/fixtures';
import { launchScreen } from './harness/launchApp';

describe('the deadline', () => {
    const PRESET_TEXT = 'Tomorrow, 6:00 pm';
    const PICKED_TIME = new Date(2027, 2, 15, 10, 30);
    const PICKED_TEXT = '15 Mar, 10:30 am';

    beforeEach(async () => {
        await launchScreen('post');
        await tapText('Tomorrow');
        await tapText(PRESET_TEXT);
    });

    describeOnPlatform('android', 'dialogs', () => {
        const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
        const confirmDialog = (date) => act(async () => getOpenDialog().onValueChange({}, date));

        test('ask for the time of the picked date', async () => {
            expect(getOpenDialog().mode).toBe('date');
            await confirmDialog(PICKED_TIME);
            expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_TIME });
        });

        test('set it after both are confirmed', async () => {
            await confirmDialog(new Date(2027, 2, 15, 18, 0));
            await confirmDialog(PICKED_TIME);
            expect(screen.getByText(PICKED_TEXT)).toBeOnTheScreen();
        });

        test('keep the old one if the time is cancelled', async () => {
            await confirmDialog(PICKED_TIME);
            // A cancelled dialog does not call onValueChange.
            await advanceTime();
            expect(screen.getByText(PRESET_TEXT)).toBeOnTheScreen();
        });
    });

    describeOnPlatform('ios', 'wheel', () => {
        beforeEach(() =>
            sendEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, PICKED_TIME),
        );

        test('sets it on Done', async () => {
            await tapText('Done');
            expect(screen.getByText(PICKED_TEXT)).toBeOnTheScreen();
        });

        test('keeps the old one on Close', async () => {
            await tapLabel('Close');
            expect(screen.getByText(PRESET_TEXT)).toBeOnTheScreen();
        });
    });
});

describe('the radius picker', () => {
    beforeEach(() => launchScreen('browse'));

    describeOnPlatform('android', 'dialog', () => {
        test('sets the radius', async () => {
            const event = { nativeEvent: { position: 2 } };
            await sendEvent(screen.getByLabelText('Distance'), 'select', event);
            expect(screen.getByText('10 km', { includeHiddenElements: true })).toBeOnTheScreen();
        });
    });

    describeOnPlatform('ios', 'sheet', () => {
        test('sets the radius', async () => {
            await tapLabel('Distance: 5 km');
            await sendEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '10', 2);
            await tapLabel('Close');
            expect(screen.getByLabelText('Distance: 10 km')).toBeOnTheScreen();
        });
    });
});

describe('location', () => {
    test('denied in Browse, the banner opens the settings', async () => {
        getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
        await launchScreen('browse');
        await tapText('Allow location');
        expect(Linking.openSettings).toHaveBeenCalled();
    });

    test('denied in a form, the hint opens the settings', async () => {
        requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
        await launchScreen('profile/edit');
        await tapText('My location');
        await tapText('Open settings');
        expect(Linking.openSettings).toHaveBeenCalled();
    });

    test('granted in the settings, Browse uses it on return', async () => {
        await launchScreen('browse');
        getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
        getCurrentPositionAsync.mockResolvedValue({
            coords: { latitude: 17.44, longitude: 78.349 },
        });
        await returnToForeground();
        expect(screen.getByText('Near Gachibowli')).toBeOnTheScreen();
    });

    test('granted but never answering, Browse uses the home area', async () => {
        getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
        getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
        await launchScreen('browse');
        expect(screen.getByText('Finding you…')).toBeOnTheScreen();
        await advanceTime(4000);
        expect(screen.getByText('Near Madhapur')).toBeOnTheScreen();
    });
});

describe('other apps', () => {
    test('Directions opens the maps app at the exact point', async () => {
        await launchScreen('job/job');
        await tapText('Directions');
        expect(Linking.openURL).toHaveBeenCalledWith(
            Platform.select({
                android: 'geo:17.4501,78.3902?q=17.4501,78.3902',
                ios: 'maps:?daddr=17.4501,78.3902',
            }),
        );
    });

    test('Call opens the dialler', async () => {
        await launchScreen('job/job');
        await tapText('Call');
        expect(Linking.openURL).toHaveBeenCalledWith('tel:+919123456789');
    });

    test("Add to calendar opens the system's editor", async () => {
        await launchScreen('job/job');
        await tapText('Add to calendar');
        expect(createEventInCalendarAsync).toHaveBeenCalledWith(
            expect.objectContaining({ title: JOB.title, startDate: new Date(JOB.dueAt) }),
        );
    });

    test("Share passes the task's https link", async () => {
        jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
        await launchScreen('task/nearby');
        await tapLabel('Share');
        expect(Share.share).toHaveBeenCalledWith({
            message: expect.stringContaining('https://sameep.example/task/nearby'),
        });
    });

    test('Download my data shares a file with the export', async () => {
        stubCallable('accounts', { exportData: { json: '{"name":"Asha"}' } });
        await launchScreen('profile');
        await tapText('Download my data');
        expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('{"name":"Asha"}');
    });
});

describe('Listen on a Telugu message', () => {
    beforeEach(() => {
        saveMessages([{ text: 'నమస్తే' }]);
        return launchScreen('chat/job/asha');
    });

    test('speaks Telugu', async () => {
        getAvailableVoicesAsync.mockResolvedValue([{ language: 'te-IN' }]);
        await tapLabel('Listen');
        expect(speak).toHaveBeenCalledWith('నమస్తే', expect.objectContaining({ language: 'te' }));
    });

    test('names the voice that the phone lacks', async () => {
        getAvailableVoicesAsync.mockResolvedValue([{ language: 'en-IN' }]);
        await tapLabel('Listen');
        expect(screen.getByText(/no Telugu voice/)).toBeOnTheScreen();
    });
});
