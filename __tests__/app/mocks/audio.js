import { useState } from 'react';

export const RecordingPresets = { HIGH_QUALITY: {} };
export const getRecordingPermissionsAsync = jest.fn();
export const requestRecordingPermissionsAsync = jest.fn();
export const setAudioModeAsync = jest.fn();

const STOP_DURATION_MS = 50;

/** Like the native recorder, it refuses a second preparation and loses its duration on stop. */
class FakeRecorder {
    isPrepared = false;
    startedAt = null;
    uri = null;

    async prepareToRecordAsync() {
        if (this.isPrepared) {
            throw new Error('The recorder is already prepared');
        }
        this.isPrepared = true;
        this.uri = 'file:///cache/recording.m4a';
    }

    record() {
        this.startedAt = Date.now();
    }

    getStatus() {
        return { durationMillis: this.startedAt ? Date.now() - this.startedAt : 0, metering: -20 };
    }

    async stop() {
        await new Promise((resolve) => setTimeout(resolve, STOP_DURATION_MS));
        this.isPrepared = false;
        this.startedAt = null;
    }
}

export function useAudioRecorder() {
    return useState(() => new FakeRecorder())[0];
}

export const createAudioPlayer = jest.fn(() => {
    const listeners = new Set();
    const emitStatus = (fields) =>
        listeners.forEach((listener) => listener({ playing: false, currentTime: 0, ...fields }));
    return {
        emitStatus,
        addListener(eventName, listener) {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },
        play: jest.fn(() => emitStatus({ playing: true })),
        pause: jest.fn(() => emitStatus({ playing: false })),
        remove: jest.fn(),
        release: jest.fn(),
    };
});
