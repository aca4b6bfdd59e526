import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { MEGABYTE } from '@expert-market/domain/media';
import fc from 'fast-check';
import sharp from 'sharp';
import {
    PDF,
    blankImage,
    fetchMedia,
    fixture,
    makePhoto,
    upload,
    uploadPhoto,
} from '../../testing/media.js';
import { assertRefused, eventually, startServer } from '../../testing/server.js';

const server = await startServer({ LOG_LEVEL: 'silent' });
const person = await server.signUp();
const download = async (url) => Buffer.from(await (await fetchMedia(person, url)).arrayBuffer());
const paddedTo = (bytes, size) => Buffer.concat([bytes], size);
const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);
const noise = (width, height) =>
    sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
const workFolders = () => readdir(path.join(server.env.DATA_DIR, 'incoming'));

test('a photo is turned upright, resized, stripped of metadata and given a thumbnail', async () => {
    const sideways = await blankImage({ width: 4000, height: 3000 })
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD0: { Make: 'Test camera' }, IFD3: { GPSLatitudeRef: 'S' } })
        .jpeg()
        .toBuffer();
    assert.ok(sideways.includes('Test camera'));
    const media = await upload(person, 'portfolio', sideways, 'my-house.jpg');
    assert.deepEqual([media.width, media.height, media.fileName], [1200, 1600, null]);

    for (const [url, size] of [
        [media.url, [1200, 1600]],
        [media.thumbnailUrl, [360, 480]],
    ]) {
        const { width, height, exif, xmp, orientation } = await sharp(
            await download(url),
        ).metadata();
        assert.deepEqual([width, height], size);
        assert.deepEqual([exif, xmp, orientation], [undefined, undefined, undefined]);
    }
});

test('PNG, WebP, GIF and AVIF are taken whatever they are called', async () => {
    for (const format of ['png', 'webp', 'gif', 'avif']) {
        const bytes = await blankImage().toFormat(format).toBuffer();
        const media = await upload(person, 'showcase', bytes, 'notes.txt');
        assert.deepEqual([media.kind, media.contentType], ['photo', 'image/jpeg']);
    }
});

test('a video loses its location tags and keeps its picture and length', async () => {
    for (const name of ['clip.mp4', 'clip.webm']) {
        assert.ok(fixture(name).includes('036.8170'));
        const media = await upload(person, 'chat', fixture(name));
        assert.equal(media.contentType, `video/${name.split('.')[1]}`);
        assert.deepEqual(
            [media.width, media.height, Math.round(media.durationMs / 1000)],
            [96, 64, 2],
        );
        assert.ok(!(await download(media.url)).includes('036.8170'));
    }
});

test("a phone's and a browser's voice recordings are both known as audio", async () => {
    for (const [name, contentType] of [
        ['voice.m4a', 'audio/mp4'],
        ['voice.webm', 'audio/webm'],
    ]) {
        const media = await upload(person, 'chat', fixture(name));
        assert.deepEqual([media.kind, media.contentType], ['audio', contentType]);
        assert.equal(Math.round(media.durationMs / 1000), 2);
    }
});

const photo = await makePhoto();
const COMPOUND_FILE = paddedTo(Buffer.from('d0cf11e0a1b11ae1', 'hex'), 1024);
const REFUSED = {
    'a photo over 10 MB': ['status', paddedTo(photo, 10 * MEGABYTE + 1), 'PHOTO_TOO_LARGE'],
    'a chat photo over 10 MB': ['chat', paddedTo(photo, 10 * MEGABYTE + 1), 'PHOTO_TOO_LARGE'],
    'a file many times the limit': ['avatar', paddedTo(photo, 40 * MEGABYTE), 'PHOTO_TOO_LARGE'],
    'a document over 10 MB': [
        'application',
        paddedTo(PDF, 10 * MEGABYTE + 1),
        'DOCUMENT_TOO_LARGE',
    ],
    'a video over 50 MB': [
        'chat',
        paddedTo(fixture('clip.mp4'), 50 * MEGABYTE + 1),
        'VIDEO_TOO_LARGE',
    ],
    'a video over 60 s': ['chat', fixture('long.mp4'), 'VIDEO_TOO_LONG'],
    'audio over 3 min': ['chat', fixture('long-voice.webm'), 'AUDIO_TOO_LONG'],
    'a small file of huge pixels': [
        'avatar',
        await blankImage({ width: 9000, height: 9000 }).png().toBuffer(),
        'TOO_MANY_PIXELS',
    ],
    HEIC: [
        'avatar',
        paddedTo(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 200),
        'HEIC_NOT_SUPPORTED',
    ],
    'half a JPEG': ['avatar', firstHalf(await noise(200, 200).jpeg().toBuffer()), 'DAMAGED_FILE'],
    'half a PNG': ['avatar', firstHalf(await noise(200, 200).png().toBuffer()), 'DAMAGED_FILE'],
    'half an MP4': ['chat', firstHalf(fixture('clip.mp4')), 'DAMAGED_FILE'],
    'half a WebM': ['chat', firstHalf(fixture('clip.webm')), 'DAMAGED_FILE'],
    'half an M4A': ['chat', firstHalf(fixture('voice.m4a')), 'DAMAGED_FILE'],
    'half a PDF': ['application', firstHalf(PDF), 'DAMAGED_FILE'],
    'an empty file': ['avatar', Buffer.alloc(0), 'DAMAGED_FILE'],
    SVG: [
        'avatar',
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        'UNSUPPORTED_FILE',
    ],
    'a web page': ['verification', '<!doctype html><p>Hello', 'UNSUPPORTED_FILE'],
    'an Office file that is not Word': ['application', COMPOUND_FILE, 'UNSUPPORTED_FILE'],
    'a PDF as a Status': ['status', PDF, 'UNSUPPORTED_FILE'],
    'a video as an avatar': ['avatar', fixture('clip.mp4'), 'UNSUPPORTED_FILE'],
};

for (const [what, [purpose, bytes, code]] of Object.entries(REFUSED)) {
    test(`${what} is refused with ${code}`, async () => {
        await assertRefused(upload(person, purpose, bytes, 'photo.jpg'), code);
        assert.deepEqual(await workFolders(), []);
    });
}

test('a photo of exactly 10 MB is taken', async () => {
    assert.equal((await upload(person, 'status', paddedTo(photo, 10 * MEGABYTE))).kind, 'photo');
});

test('a corrupted file is taken or refused, and is never a fault of the server', async () => {
    const original = fc.constantFrom(photo, fixture('clip.mp4'), fixture('voice.webm'));
    const edits = fc.array(fc.tuple(fc.nat(1500), fc.nat(255)), { minLength: 5, maxLength: 30 });
    const property = fc.asyncProperty(original, edits, async (bytes, changes) => {
        const corrupted = Buffer.from(bytes);
        for (const [index, value] of changes) corrupted[index] = value;
        const { status = 201 } = await upload(person, 'chat', corrupted).catch((error) => error);
        assert.ok(status < 500);
    });
    await fc.assert(property, { seed: 5, numRuns: 15 });
});

test('a document keeps a clean name that ends in its true type', async () => {
    const word = Buffer.concat([COMPOUND_FILE, Buffer.from('WordDocument', 'utf16le')]);
    for (const [bytes, given, kept] of [
        [PDF, 'Diplôme d’État.pdf', 'Diplôme d’État.pdf'],
        [PDF, '../../cv\u202e.exe', 'cv.pdf'],
        [word, 'cv.doc', 'cv.doc'],
        [await blankImage().png().toBuffer(), 'scan.png', 'scan.jpg'],
    ]) {
        const media = await upload(person, 'application', bytes, given);
        assert.equal(media.fileName, kept);
        const { headers } = await fetchMedia(person, media.url);
        assert.match(headers.get('content-disposition'), /^attachment;/);
        assert.equal(headers.get('cache-control'), 'no-store');
    }
});

test('a request with no file or no known purpose names the field', async () => {
    const noFile = { file: 'REQUIRED' };
    await assertRefused(
        person.post('/media?purpose=chat', new FormData()),
        'INVALID_INPUT',
        noFile,
    );
    await assertRefused(person.post('/media?purpose=chat', {}), 'INVALID_INPUT', noFile);
    await assertRefused(upload(person, 'banner', photo), 'INVALID_INPUT', { purpose: 'INVALID' });
});

test('an upload that is retried under the same key is stored once', async () => {
    const sender = await server.signUp();
    const send = () => upload(sender, 'chat', photo, 'a.jpg', { 'idempotency-key': 'first' });
    const [first, ...repeats] = await Promise.all([send(), send(), send()]);
    assert.deepEqual(repeats, [first, first]);
    const rows = server.ctx.db.selectFrom('media').select('id').where('ownerId', '=', sender.id);
    assert.deepEqual(await rows.execute(), [{ id: first.id }]);
});

test('an upload that is cut off leaves nothing behind', async () => {
    const request = http.request(`${server.address}/api/media?purpose=chat`, {
        method: 'POST',
        headers: {
            authorization: `Bearer ${person.accessToken}`,
            'content-type': 'multipart/form-data; boundary=edge',
        },
    });
    request.on('error', () => {});
    request.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
    request.write(photo);
    await eventually(async () => assert.equal((await workFolders()).length, 1));
    request.destroy();
    await eventually(async () => assert.deepEqual(await workFolders(), []));
});

test('a full disk is named, and stores nothing', async (t) => {
    const sender = await server.signUp();
    t.mock.method(server.ctx.storage, 'put', async () => {
        throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    });
    await assertRefused(uploadPhoto(sender, 'chat'), 'STORAGE_FULL');
    const rows = server.ctx.db.selectFrom('media').select('id').where('ownerId', '=', sender.id);
    assert.deepEqual(await rows.execute(), []);
});

test('uploads are limited by account', async () => {
    const strict = await startServer({ RATE_LIMIT_FACTOR: '0.05' });
    const [eager, other] = [await strict.signUp(), await strict.signUp()];
    for (let count = 0; count < 6; count++) await uploadPhoto(eager, 'chat');
    await assertRefused(uploadPhoto(eager, 'chat'), 'RATE_LIMITED');
    await uploadPhoto(other, 'chat');
});
