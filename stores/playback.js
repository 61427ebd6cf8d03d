import { createAudioPlayer } from 'expo-audio';
import { create } from 'zustand';
import { enablePlayback } from '../helpers/audio';

const STATUS_INTERVAL_MS = 200;

// A native player holds a decoder and a media session, so only the active note has one.
let player = null;
let statusSubscription = null;

/** The status of the one voice note that is loaded, which `noteId` identifies. */
export const usePlayback = create(() => ({
    noteId: null,
    isPlaying: false,
    positionSecs: 0,
    hasFailed: false,
}));

function releasePlayer() {
    statusSubscription?.remove();
    // On Android, release() alone leaves the player in the module's registry.
    player?.remove();
    player?.release();
    player = null;
    statusSubscription = null;
    usePlayback.setState(usePlayback.getInitialState());
}

function loadNote(noteId, uri) {
    releasePlayer();
    usePlayback.setState({ noteId });
    player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    statusSubscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) {
            releasePlayer();
            usePlayback.setState({ noteId, hasFailed: true });
        } else if (status.didJustFinish) {
            releasePlayer();
        } else {
            usePlayback.setState({ isPlaying: status.playing, positionSecs: status.currentTime });
        }
    });
}

function isNoteLoaded(noteId) {
    return player !== null && usePlayback.getState().noteId === noteId;
}

export async function playNote(noteId, uri) {
    if (!isNoteLoaded(noteId)) {
        loadNote(noteId, uri);
    }
    await enablePlayback();
    // A released player throws on any call.
    if (isNoteLoaded(noteId)) {
        player.play();
    }
}

export function pauseNote(noteId) {
    if (isNoteLoaded(noteId)) {
        player.pause();
    }
}

export function unloadNote(noteId) {
    if (isNoteLoaded(noteId)) {
        releasePlayer();
    }
}
