import { useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { SECOND_MS } from '../functions/domain/durations';
import { MAX_VOICE_SECS } from '../functions/domain/media';
import {
    RECORDING_OPTIONS,
    fetchHasMicrophoneAccess,
    finishRecording,
    startRecording,
    toInputLevel,
} from '../helpers/audio';
import { toRequestError } from '../helpers/errors';
import { playSelectionHaptic } from '../helpers/haptics';
import { useRecording } from '../stores/recording';
import useForegroundEffect from './useForegroundEffect';

const POLL_INTERVAL_MS = 100;
const INITIAL_METER = { secs: 0, level: 0 };

/** Records a voice note and passes it to `onRecorded` as an attachment. */
export default function useVoiceRecorder(onRecorded) {
    const recorder = useAudioRecorder(RECORDING_OPTIONS);
    const [isRecording, setIsRecording] = useState(false);
    const [meter, setMeter] = useState(INITIAL_METER);
    const [error, setError] = useState(null);
    // The finger can lift before the recorder has started, so endRecording() awaits this promise.
    const startPromiseRef = useRef(null);
    // Android throws if the recorder is prepared again before it has stopped.
    const isStoppingRef = useRef(false);

    async function beginRecording() {
        if (startPromiseRef.current || isStoppingRef.current) {
            return;
        }
        setError(null);
        setMeter(INITIAL_METER);
        playSelectionHaptic();
        startPromiseRef.current = startRecording(recorder);
        try {
            await startPromiseRef.current;
            setIsRecording(true);
        } catch (startError) {
            startPromiseRef.current = null;
            setError(toRequestError(startError));
        }
    }

    async function endRecording() {
        const startPromise = startPromiseRef.current;
        if (!startPromise) {
            return;
        }
        startPromiseRef.current = null;
        isStoppingRef.current = true;
        try {
            await startPromise;
            onRecorded(await finishRecording(recorder));
        } catch (stopError) {
            setError(toRequestError(stopError));
        }
        isStoppingRef.current = false;
        setIsRecording(false);
    }

    const pollRecorder = useEffectEvent(() => {
        const { durationMillis, metering } = recorder.getStatus();
        setMeter({ secs: durationMillis / SECOND_MS, level: toInputLevel(metering) });
        if (durationMillis >= MAX_VOICE_SECS * SECOND_MS) {
            endRecording();
        }
    });
    useEffect(() => {
        if (!isRecording) {
            return undefined;
        }
        useRecording.setState({ isRecording: true });
        const intervalId = setInterval(() => pollRecorder(), POLL_INTERVAL_MS);
        return () => {
            clearInterval(intervalId);
            useRecording.setState({ isRecording: false });
        };
    }, [isRecording]);

    const isDenied = error?.reason === 'microphoneDenied';
    useForegroundEffect(async () => {
        if (isDenied && (await fetchHasMicrophoneAccess())) {
            setError(null);
        }
    });

    return { ...meter, isRecording, isDenied, error, beginRecording, endRecording };
}
