import { useEffect, useId } from 'react';
import { pauseNote, playNote, unloadNote, usePlayback } from '../stores/playback';
import useAction from './useAction';

/** Plays `uri`, which is downloaded only on a tap to save data. */
export default function useVoicePlayer(uri) {
    const noteId = useId();
    const { isPlaying, positionSecs, hasFailed } = usePlayback((playback) =>
        playback.noteId === noteId ? playback : usePlayback.getInitialState(),
    );
    // iOS refuses the audio session during a phone call.
    const { run, error } = useAction(() => (isPlaying ? pauseNote(noteId) : playNote(noteId, uri)));
    useEffect(() => () => unloadNote(noteId), [noteId]);
    return { isPlaying, positionSecs, hasFailed: hasFailed || Boolean(error), togglePlayback: run };
}
