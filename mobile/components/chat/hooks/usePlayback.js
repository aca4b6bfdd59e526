import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { hasFailed } from '../../../services/media/voice';

const TICK_MS = 200;
const PATIENCE_MS = 30_000;

/** Plays a recording from when it mounts. `onEnd` is told whether it failed. */
export function usePlayback(source, onEnd) {
    const player = useAudioPlayer(source, { updateInterval: TICK_MS });
    const { playing, currentTime } = useAudioPlayerStatus(player);
    const end = useStableCallback(onEnd);
    const isStarting = !currentTime;

    useEffect(() => {
        const updates = player.addListener('playbackStatusUpdate', (status) => {
            if (status.didJustFinish) end({ isFailure: false });
            else if (hasFailed(status)) end({ isFailure: true });
        });
        player.play();
        return () => updates.remove();
    }, [player, end]);

    useEffect(() => {
        if (!isStarting) return undefined;
        const timer = setTimeout(() => end({ isFailure: true }), PATIENCE_MS);
        return () => clearTimeout(timer);
    }, [isStarting, end]);

    function toggle() {
        if (isStarting) end({ isFailure: false });
        else if (playing) player.pause();
        else player.play();
    }

    return { isStarting, isPlaying: playing, playedMs: currentTime * 1000, toggle };
}
