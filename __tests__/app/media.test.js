import { act, fireEvent, screen } from '@testing-library/react-native';
import {
    createAudioPlayer,
    getRecordingPermissionsAsync,
    requestRecordingPermissionsAsync,
} from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import {
    getPendingResultAsync,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import { getTaskSource } from '../../helpers/tasks';
import {
    advanceTime,
    returnToForeground,
    sendEvent,
    tapLabel,
    tapText,
    typeText,
} from './harness/actions';
import { stubCallable } from './harness/backend';
import { JOB, MEDIA_BASE_URL, saveMessages, saveRecord } from './harness/fixtures';
import { launchScreen, mediaStore } from './harness/launchApp';

const PICKED_PHOTO = { assets: [{ uri: 'file:///camera/photo.jpg', fileSize: 1000 }] };
const HOLD_HINT = /^Keep holding the button/;

describe('the record button', () => {
    async function holdRecordButton(durationMs) {
        const button = screen.getByLabelText('Hold to record');
        fireEvent(button, 'pressIn');
        await advanceTime(durationMs);
        fireEvent(button, 'pressOut');
        await advanceTime(0);
    }

    beforeEach(() => launchScreen('post'));

    test('gives a hint and no note for a tap of 100 ms', async () => {
        await holdRecordButton(100);
        await advanceTime();
        expect(screen.getByText(HOLD_HINT)).toBeOnTheScreen();
        expect(screen.queryByLabelText('Play voice note')).not.toBeOnTheScreen();
    });

    test.each([
        [7, '0:07'],
        [125, '2:00'],
    ])('held for %i s records %s', async (heldSecs, expectedDuration) => {
        await holdRecordButton(heldSecs * 1000);
        await advanceTime();
        expect(screen.getByText(expectedDuration)).toBeOnTheScreen();
    });

    test('ignores a second tap while the recorder stops', async () => {
        await holdRecordButton(100);
        await holdRecordButton(10);
        expect(screen.queryByText(/^Something went wrong/)).not.toBeOnTheScreen();
        await advanceTime();
    });

    test('does not request a permission that it has', async () => {
        await tapText('Tap to record');
        expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
    });

    test('does not stay recording after the permission prompt ends the hold', async () => {
        getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
        requestRecordingPermissionsAsync.mockImplementation(
            () => new Promise((resolve) => setTimeout(resolve, 2000, { granted: true })),
        );
        await holdRecordButton(100);
        await advanceTime(3000);
        expect(screen.getByText(HOLD_HINT)).toBeOnTheScreen();
        expect(screen.getByText('Tap to record')).toBeOnTheScreen();
    });

    describe('with the microphone denied', () => {
        beforeEach(async () => {
            getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
            requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
            await holdRecordButton(100);
        });

        test('is replaced by a link to the settings', async () => {
            await tapText('Open settings');
            expect(Linking.openSettings).toHaveBeenCalled();
            expect(screen.queryByLabelText('Hold to record')).not.toBeOnTheScreen();
        });

        test('works again once the settings allow it', async () => {
            getRecordingPermissionsAsync.mockResolvedValue({ granted: true });
            await returnToForeground();
            await tapText('Tap to record');
            expect(screen.getByText('Stop')).toBeEnabled();
        });
    });
});

describe('voice notes in a chat', () => {
    const getPlayer = (index) => createAudioPlayer.mock.results[index].value;
    const playFirstNote = () => sendEvent(screen.getAllByLabelText('Play voice note')[0], 'press');

    beforeEach(() => {
        const note = { voiceUrl: `${MEDIA_BASE_URL}ravi/note.m4a`, voiceSecs: 5 };
        saveMessages([note, note]);
        return launchScreen('chat/job/asha');
    });

    test('have no native player before a tap', () => {
        expect(createAudioPlayer).not.toHaveBeenCalled();
    });

    test('pause on a second tap', async () => {
        await playFirstNote();
        await tapLabel('Pause voice note');
        expect(getPlayer(0).pause).toHaveBeenCalled();
    });

    test('play one at a time', async () => {
        await playFirstNote();
        await tapLabel('Play voice note');
        expect(getPlayer(0).release).toHaveBeenCalled();
        expect(getPlayer(1).play).toHaveBeenCalled();
    });

    test('release the player when the chat closes', async () => {
        await playFirstNote();
        await tapLabel('Back');
        expect(getPlayer(0).release).toHaveBeenCalled();
    });

    test('keep a failure on screen after the next status', async () => {
        await playFirstNote();
        act(() => getPlayer(0).emitStatus({ error: 'Source error' }));
        act(() => getPlayer(0).emitStatus({ error: null }));
        expect(screen.getByText(/^Could not play/)).toBeOnTheScreen();
    });
});

describe('photos', () => {
    test('a photo is uploaded at 1600 px after its thumbnail', async () => {
        const targets = ['a.jpg', 'a.thumb.jpg'].map((name) => ({ url: MEDIA_BASE_URL + name }));
        stubCallable('tasks', { createUpload: { targets } });
        launchImageLibraryAsync.mockResolvedValue(PICKED_PHOTO);
        await launchScreen('post');
        await tapText('Gallery');
        expect(mediaStore.upload.mock.calls.map(([{ uri }]) => uri)).toEqual([
            'file:///cache/213x320.jpeg',
            'file:///cache/1067x1600.jpeg',
        ]);
    });

    test('a denied camera links to the settings', async () => {
        requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
        await launchScreen('post');
        await tapText('Camera');
        await tapText('Open settings');
        expect(Linking.openSettings).toHaveBeenCalled();
    });

    describe('after the camera killed the app', () => {
        beforeEach(async () => {
            requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
            launchCameraAsync.mockReturnValue(new Promise(() => {}));
            await launchScreen('post');
            await typeText('Title', 'Mend the fan');
            await tapText('Camera');
            screen.unmount();
            getPendingResultAsync.mockResolvedValue(PICKED_PHOTO);
        });

        test('the draft is back with the photo', async () => {
            await launchScreen('post');
            expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mend the fan');
            expect(screen.getByLabelText('Remove photo 1')).toBeOnTheScreen();
        });

        test('a chat that is opened first does not send the photo', async () => {
            await launchScreen('chat/job/asha');
            expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
        });
    });
});

test('an online job takes a picked document', async () => {
    saveRecord(getTaskSource(JOB.id), { ...JOB, mode: 'online' });
    getDocumentAsync.mockResolvedValue({
        assets: [{ uri: 'file:///cache/logo.pdf', name: 'logo.pdf', size: 2048 }],
    });
    await launchScreen('job/job');
    await tapText('Mark Done');
    await tapText('Add a file');
    expect(screen.getByText('logo.pdf')).toBeOnTheScreen();
});
