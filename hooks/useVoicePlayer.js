import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useRef } from 'react';
import { enablePlayback } from '../helpers/audio';

/** Plays `uri`, which is downloaded only on the first tap to save data. */
export default function useVoicePlayer(uri) {
    const player = useAudioPlayer(null, { updateInterval: 200 });
    const { playing, currentTime, didJustFinish, error } = useAudioPlayerStatus(player);
    const loadedUriRef = useRef(null);

    useEffect(() => {
        if (didJustFinish) {
            player.pause();
            player.seekTo(0);
        }
    }, [player, didJustFinish]);

    async function togglePlayback() {
        if (playing) {
            player.pause();
            return;
        }
        await enablePlayback();
        if (loadedUriRef.current !== uri || error) {
            loadedUriRef.current = uri;
            player.replace({ uri });
        }
        player.play();
    }

    return {
        isPlaying: playing,
        positionSecs: currentTime,
        hasFailed: Boolean(error),
        togglePlayback,
    };
}
