import { Refusal } from '@expert-market/domain/errors';
import { MEDIA_LIMITS } from '@expert-market/domain/media';
import { requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { describeRecording } from '../../../services/media';
import { SPEECH } from '../../../services/media/voice';

const TICK_MS = 250;
export const MAX_RECORDING_MS = MEDIA_LIMITS.audio.seconds * 1000;

const allowRecording = (allowsRecording) =>
    setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

function startRecording(recorder, { onTick, onStop, onFailure }) {
    let ticker;
    let stopping;

    async function begin() {
        const { granted } = await requestRecordingPermissionsAsync();
        if (!granted) throw new Error('The microphone was denied');
        await allowRecording(true);
        await recorder.prepareToRecordAsync();
        recorder.record();
        ticker = setInterval(() => {
            const { durationMillis } = recorder.getStatus();
            onTick(durationMillis);
            if (durationMillis >= MAX_RECORDING_MS - TICK_MS) halt();
        }, TICK_MS);
    }

    async function end() {
        leaving.remove();
        await begun;
        clearInterval(ticker);
        try {
            const { durationMillis } = recorder.getStatus();
            await recorder.stop();
            return { uri: recorder.uri, durationMillis };
        } finally {
            await allowRecording(false);
        }
    }

    const stop = () => (stopping ??= end());
    const halt = () => stop().then(onStop, () => {});
    const begun = begin();
    begun.catch(() => onFailure(new Refusal('MICROPHONE_UNAVAILABLE')));
    // Timers sleep in the background, so a recording could run past the limit there.
    const leaving = AppState.addEventListener(
        'change',
        (state) => state === 'background' && ticker && halt(),
    );
    return stop;
}

/** Records from when it mounts until `finish`, which gives the file, or until the time limit. */
export function useRecording(onFailure) {
    const recorder = useAudioRecorder(SPEECH);
    const [elapsedMs, setElapsedMs] = useState(0);
    const [hasStopped, setStopped] = useState(false);
    const fail = useStableCallback(onFailure);
    const stop = useRef(null);

    useEffect(() => {
        const listeners = { onTick: setElapsedMs, onStop: () => setStopped(true), onFailure: fail };
        stop.current = startRecording(recorder, listeners);
        // On phones the recorder has been released by now, which also stops it.
        return () => void stop.current().catch(() => {});
    }, [recorder, fail]);

    async function finish() {
        const { uri, durationMillis } = await stop.current();
        setStopped(true);
        return describeRecording(uri, durationMillis);
    }

    return { elapsedMs, hasStopped, finish };
}
