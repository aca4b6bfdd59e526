// Copies a recording's picture and sound into a new container, without re-encoding. That leaves
// its tags and location tracks behind, and puts its index first so that it plays while it loads.
import { writeFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '@expert-market/domain/errors';
import { checkMediaLimits } from '@expert-market/domain/media';
import {
    ADTS,
    BufferTarget,
    Conversion,
    FilePathSource,
    Input,
    MATROSKA,
    MP3,
    MP4,
    Mp3OutputFormat,
    Mp4OutputFormat,
    OGG,
    OggOutputFormat,
    Output,
    QTFF,
    WAVE,
    WEBM,
    WavOutputFormat,
    WebMOutputFormat,
} from 'mediabunny';

const MISSING_SECONDS_ALLOWED = 0.5;
const mp4 = new Mp4OutputFormat({ fastStart: 'in-memory' });
const webm = new WebMOutputFormat();

/** For each container that is read, those that may be written, best first. */
const OUTPUTS = new Map([
    [MP4, [mp4]],
    [QTFF, [mp4]],
    [ADTS, [mp4]],
    [WEBM, [webm, mp4]],
    [MATROSKA, [webm, mp4]],
    [MP3, [new Mp3OutputFormat()]],
    [OGG, [new OggOutputFormat()]],
    [WAVE, [new WavOutputFormat()]],
]);

const openInput = (file) =>
    new Input({ source: new FilePathSource(file), formats: [...OUTPUTS.keys()] });

async function chooseFormat(input, tracks) {
    const codecs = await Promise.all(tracks.map((track) => track.getCodec()));
    const format = OUTPUTS.get(await input.getFormat()).find((candidate) =>
        codecs.every((codec) => candidate.getSupportedCodecs().includes(codec)),
    );
    if (!format) throw new Refusal('UNSUPPORTED_FILE');
    return format;
}

async function repack({ upload, bytes, file }) {
    const input = openInput(upload);
    const video = await input.getPrimaryVideoTrack();
    const tracks = [video, await input.getPrimaryAudioTrack()].filter(Boolean);
    if (tracks.length === 0) throw new Refusal('DAMAGED_FILE');
    const kind = video ? 'video' : 'audio';
    const start = Math.max(0, await input.getFirstTimestamp(tracks));
    const seconds = (await input.computeDuration(tracks)) - start;
    checkMediaLimits({ kind, bytes, durationMs: seconds * 1000 });

    const format = await chooseFormat(input, tracks);
    // The library's file target ignores a short write, so a disk that fills would cut the copy short.
    const target = new BufferTarget();
    const conversion = await Conversion.init({
        input,
        output: new Output({ format, target }),
        tracks: 'primary',
        tags: {},
        copy: { mode: 'forced', shiftTolerance: Infinity },
        showWarnings: false,
    });
    if (conversion.utilizedTracks.length < tracks.length) throw new Refusal('UNSUPPORTED_FILE');
    await conversion.execute();
    await writeFile(file, new Uint8Array(target.buffer));

    // A file that was cut short still declares its full length.
    const declared = (await input.getDurationFromMetadata(tracks)) ?? 0;
    const copied = await openInput(file).computeDuration();
    if (!(copied > Math.max(0, declared - start - MISSING_SECONDS_ALLOWED))) {
        throw new Refusal('DAMAGED_FILE');
    }
    return {
        kind,
        contentType: format.mimeType.replace(/^\w+/, kind),
        width: await video?.getDisplayWidth(),
        height: await video?.getDisplayHeight(),
        durationMs: Math.round(seconds * 1000),
    };
}

parentPort.postMessage(await repack(workerData));
