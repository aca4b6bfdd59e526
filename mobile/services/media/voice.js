import { RecordingPresets } from 'expo-audio';

/** AAC, which every phone plays, at a rate that suits speech and a slow network. */
export const SPEECH = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 48_000 };

/** Android falls back to "idle" on an error. iOS may say nothing, and only time then tells. */
export const hasFailed = ({ playbackState }) => ['failed', 'idle'].includes(playbackState);
