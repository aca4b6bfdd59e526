import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { storageKeysOf } from '../features/media/index.js';
import { isMissingFile } from '../platform/storage.js';

/**
 * Test patterns and tones. clip.mp4 and clip.webm last 2 s and carry location tags; long.mp4 lasts
 * 62 s. voice.m4a and voice.webm last 2 s, long-voice.webm 182 s; as a browser's recordings do,
 * the WebM ones declare no length.
 */
export const fixture = (name) => readFileSync(new URL(`./fixtures/${name}`, import.meta.url));

export const PDF = Buffer.from(
    '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);

export const blankImage = ({ width = 64, height = 48, background = '#0069ec' } = {}) =>
    sharp({ create: { width, height, channels: 3, background } });

export const makePhoto = (look) => blankImage(look).jpeg().toBuffer();

export function upload(person, purpose, bytes, name = 'upload', headers = {}) {
    const form = new FormData();
    form.append('file', new Blob([bytes]), name);
    return person.post(`/media?purpose=${purpose}`, form, headers);
}

export const uploadPhoto = async (person, purpose) =>
    upload(person, purpose, await makePhoto(), 'photo.jpg');
export const uploadDocument = (person, purpose) => upload(person, purpose, PDF, 'document.pdf');
export const uploadVideo = (person) => upload(person, 'chat', fixture('clip.mp4'), 'clip.mp4');
export const uploadAudio = (person) => upload(person, 'chat', fixture('voice.m4a'), 'voice.m4a');

/** The raw response to a GET of a media `url`. */
export const fetchMedia = (person, url, headers) =>
    person.send('GET', url.replace(/^\/api/, ''), { headers });

export async function assertFilesDeleted({ storage }, media) {
    for (const key of storageKeysOf(media)) {
        await assert.rejects(async () => (await storage.read(key)).destroy(), isMissingFile);
    }
}
