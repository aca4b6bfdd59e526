const AAC = 'audio/mp4;codecs=mp4a.40.2';

/** AAC, which every phone plays, where the browser can record it. An iPhone may not play WebM. */
export const SPEECH = {
    web: {
        mimeType: globalThis.MediaRecorder?.isTypeSupported(AAC) ? AAC : 'audio/webm',
        bitsPerSecond: 48_000,
    },
};

/** A browser's player calls itself loaded from the start, and stops doing so only on an error. */
export const hasFailed = ({ isLoaded }) => !isLoaded;
