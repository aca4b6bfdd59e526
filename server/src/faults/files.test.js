import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import { KINDS_BY_PURPOSE } from '@expert-market/domain/media';
import { PDF, blankImage, fetchMedia, fixture, makePhoto } from '../testing/media.js';
import { DEPTH, SEED, randomFor } from './effort.js';
import { faultOf, isTaken, startWatchedServer } from './outcomes.js';
import { FORM_TYPE, exchange, toForm } from './wire.js';

const server = await startWatchedServer();
const person = await server.signUp();
const photo = await makePhoto();

const imageAs = (format) => blankImage().toFormat(format).toBuffer();
const ORIGINALS = {
    JPEG: ['chat', photo],
    PNG: ['avatar', await imageAs('png')],
    WebP: ['status', await imageAs('webp')],
    GIF: ['showcase', await imageAs('gif')],
    AVIF: ['verification', await imageAs('avif')],
    PDF: ['application', PDF],
    MP4: ['chat', fixture('clip.mp4')],
    WebM: ['chat', fixture('clip.webm')],
    M4A: ['chat', fixture('voice.m4a')],
    'WebM voice note': ['chat', fixture('voice.webm')],
};

const post = (purpose, payload, type = FORM_TYPE) =>
    exchange(server.address, {
        method: 'POST',
        path: `/api/media?purpose=${purpose}`,
        headers: { authorization: `Bearer ${person.accessToken}`, 'content-type': type },
        payload: Buffer.from(payload),
    });

/** What is taken must be readable afterwards. Gives the outcome. */
async function tryUpload(what, ...request) {
    const outcome = await post(...request);
    assert.equal(faultOf(outcome), undefined, `${what} (FAULT_SEED=${SEED})`);
    if (isTaken(outcome)) {
        const file = await fetchMedia(person, outcome.answer.url);
        assert.equal((await file.arrayBuffer()).byteLength, outcome.answer.bytes, what);
    }
    assert.deepEqual(await readdir(path.join(server.env.DATA_DIR, 'incoming')), [], what);
    await server.assertUnharmed();
    return outcome;
}

function overwritten(bytes, at, part) {
    const copy = Buffer.from(bytes);
    Buffer.from(part).copy(copy, at);
    return copy;
}

// Sizes, counts and lengths are near the start of most formats.
const nearStart = (bytes, random) => random.int(0, Math.min(bytes.length - 1, 700));

const DAMAGE = {
    'cut short': (bytes, random) => bytes.subarray(0, random.int(1, bytes.length - 1)),
    'an extreme number': (bytes, random) =>
        overwritten(bytes, nearStart(bytes, random), Buffer.alloc(4, random.pick([0, 0x7f, 0xff]))),
    'a wrong byte': (bytes, random) =>
        overwritten(bytes, nearStart(bytes, random), [random.int(0, 255)]),
    'the rest of another kind of file': (bytes, random) =>
        Buffer.concat([
            bytes.subarray(0, nearStart(bytes, random)),
            random.pick(Object.values(ORIGINALS))[1],
        ]),
};

for (const [format, [purpose, bytes]] of Object.entries(ORIGINALS)) {
    test(`a damaged ${format} is taken or clearly refused`, async () => {
        const random = randomFor(format);
        assert.ok(isTaken(await tryUpload('whole', purpose, toForm(bytes))));
        for (let round = 0; round < DEPTH; round++) {
            for (const [what, damage] of Object.entries(DAMAGE)) {
                await tryUpload(`${what}, round ${round}`, purpose, toForm(damage(bytes, random)));
            }
        }
    });
}

test('a file is judged by its contents, whatever its name, type and purpose', async () => {
    const label = 'name="file"; filename="film.mp4"\r\nContent-Type: video/mp4';
    for (const [purpose, kinds] of Object.entries(KINDS_BY_PURPOSE)) {
        for (const [kind, bytes] of Object.entries({ photo, document: PDF })) {
            const { answer } = await tryUpload(purpose, purpose, toForm(bytes, label));
            const expected = kinds.includes(kind) ? kind : 'UNSUPPORTED_FILE';
            assert.equal(answer.kind ?? answer.code, expected);
        }
    }
});

function pngOfSize(width, height) {
    const png = Buffer.from(ORIGINALS.PNG[1]);
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
}

function jpegOfSize(width, height) {
    const jpeg = Buffer.from(photo);
    const frame = jpeg.indexOf('ffc0', 0, 'hex');
    jpeg.writeUInt16BE(height, frame + 5);
    jpeg.writeUInt16BE(width, frame + 7);
    return jpeg;
}

test('a small file that claims billions of pixels is refused before it is decoded', async () => {
    for (const bytes of [pngOfSize(60_000, 60_000), jpegOfSize(60_000, 60_000)]) {
        const { answer } = await tryUpload('huge', 'avatar', toForm(bytes));
        assert.equal(answer.code, 'TOO_MANY_PIXELS');
    }
    for (const side of [0, 2 ** 31 - 1, 2 ** 32 - 1]) {
        assert.ok(!isTaken(await tryUpload(side, 'avatar', toForm(pngOfSize(side, side)))));
    }
});

test('an image one pixel wide or high is taken or clearly refused', async () => {
    for (const [width, height] of [
        [1, 1],
        [1, 60_000],
        [60_000, 1],
        [2_000_000, 1],
    ]) {
        const png = await blankImage({ width, height }).png().toBuffer();
        await tryUpload(`${width} by ${height}`, 'chat', toForm(png));
    }
});

test('a document of any name can be downloaded', async () => {
    const quoted = ['.', '..', '../../a', 'C:\\\\a', '%', '😀'.repeat(150), 'a;b=c', ' ', '\u202e'];
    const escaped = ['%00', '%09', '%ed%a0%80', '%ff', '%22'];
    const names = [
        ...quoted.map((name) => `filename="${name}"`),
        ...escaped.map((name) => `filename*=utf-8''a${name}`),
        "filename*=utf-16le''%3d%d8",
        "filename*=nothing''a",
    ];
    for (const name of names) {
        const outcome = await tryUpload(name, 'application', toForm(PDF, `name="file"; ${name}`));
        assert.match(outcome.answer.fileName, /^[^\p{C}/\\]+\.pdf$/u, name);
    }
});

test('a broken form is taken or clearly refused', async () => {
    const form = toForm(photo);
    const opened = (disposition, value = 'a') => toForm(value, disposition).subarray(0, -24);
    const before = (...parts) =>
        Buffer.concat([...parts.flatMap((part) => [part, Buffer.from('\r\n')]), form]);
    const forms = {
        ...Object.fromEntries(
            [0, 1, 20, 60, 90, 200, -30, -10, -3].map((end) => [end, form.subarray(0, end)]),
        ),
        'no form at all': photo,
        'no file name': toForm(photo, 'name="file"'),
        'a line break in the name': toForm(photo, `name="file"; filename*=utf-8''a%0d%0a`),
        'no field name': toForm(photo, 'filename="a"'),
        'a prototype as the field': toForm(photo, 'name="__proto__"; filename="a"'),
        'a prototype first': before(opened('name="constructor"')),
        'a huge header': toForm(photo, `name="file"; filename="${'x'.repeat(200_000)}"`),
        'a huge field first': before(opened('name="note"', 'x'.repeat(200_000))),
        'broken JSON first': before(opened('name="note"\r\nContent-Type: application/json', '{')),
        'many fields first': before(...Array(2000).fill(opened('name="note"'))),
        'two files': before(opened('name="file"; filename="a"', photo)),
    };
    for (const [what, payload] of Object.entries(forms)) await tryUpload(what, 'chat', payload);
    for (const type of ['multipart/form-data', 'multipart/mixed; boundary=a', 'image/jpeg']) {
        assert.ok(!isTaken(await tryUpload(type, 'chat', form, type)));
    }
});
