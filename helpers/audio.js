import {
    RecordingPresets,
    getRecordingPermissionsAsync,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import { RequestError } from '../functions/domain/RequestError';
import { SECOND_MS } from '../functions/domain/durations';
import { MAX_VOICE_SECS } from '../functions/domain/media';
import { createId } from './database';

// Mono speech at 32 kbit/s keeps the longest note under 500 kB.
const BIT_RATE = 32000;
const SILENCE_DECIBELS = -60;

export const RECORDING_OPTIONS = {
    ...RecordingPresets.HIGH_QUALITY,
    sampleRate: 22050,
    numberOfChannels: 1,
    bitRate: BIT_RATE,
    isMeteringEnabled: true,
    web: { mimeType: 'audio/webm', bitsPerSecond: BIT_RATE },
};

export async function fetchHasMicrophoneAccess() {
    return (await getRecordingPermissionsAsync()).granted;
}

export async function startRecording(recorder) {
    // On Android a request can pause the activity even when granted, which cancels the hold.
    const isGranted =
        (await fetchHasMicrophoneAccess()) || (await requestRecordingPermissionsAsync()).granted;
    if (!isGranted) {
        throw new RequestError('microphoneDenied');
    }
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    // Without the options, iOS records over the previous note's file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
}

// While recording is allowed, iOS plays to a Bluetooth headset at call quality.
export function enablePlayback() {
    return setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}

/** Stops `recorder` and returns the recording as an attachment. */
export async function finishRecording(recorder) {
    const { durationMillis } = recorder.getStatus();
    await recorder.stop();
    await enablePlayback();
    if (durationMillis < SECOND_MS) {
        throw new RequestError('recordingTooShort');
    }
    return {
        id: createId(),
        extension: Platform.OS === 'web' ? 'webm' : 'm4a',
        uri: recorder.uri,
        secs: Math.min(MAX_VOICE_SECS, Math.round(durationMillis / SECOND_MS)),
        url: null,
    };
}

/** Maps a metering value in dBFS to a fraction from 0 to 1. */
export function toInputLevel(decibels = SILENCE_DECIBELS) {
    return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** Returns "1:05" for 65 seconds. */
export function formatDuration(secs) {
    const wholeSecs = Math.floor(secs);
    return `${Math.floor(wholeSecs / 60)}:${String(wholeSecs % 60).padStart(2, '0')}`;
}
