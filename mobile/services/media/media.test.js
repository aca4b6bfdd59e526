import { MEDIA_LIMITS, MEGABYTE } from '@expert-market/domain/media';
import { LANGUAGES } from '@expert-market/domain/languages';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import i18n from '../../locales/i18n';
import {
    discardFile,
    forgetDownloads,
    formPartOf,
    keepFile,
    openDocument,
    pickPhotos,
    pickVideo,
} from '.';

const mockSizes = new Map();

jest.mock('expo-image-picker', () => ({
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image', () => ({
    Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
    function Entry(...parts) {
        const uri = parts.map((part) => part.uri ?? part).join('/');
        return {
            uri,
            extension: uri.match(/\.\w+$/)?.[0],
            size: mockSizes.get(uri),
            exists: mockSizes.has(uri),
            create: () => mockSizes.set(uri, 0),
            write: (bytes) => mockSizes.set(uri, bytes.length),
            copy: (target) => mockSizes.set(target.uri, mockSizes.get(uri)),
            delete: () => mockSizes.delete(uri),
        };
    }
    return {
        File: Entry,
        Directory: Entry,
        Paths: { cache: 'file:///cache', document: 'file:///documents' },
    };
});

function offer(bytes, asset) {
    const uri = 'file:///cache/picked.jpg';
    mockSizes.set(uri, bytes);
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, ...asset }] });
    return uri;
}

const gallery = { source: 'gallery' };

test('the picker is asked for JPEG, and a size that it leaves out is read from the file', async () => {
    offer(10 * MEGABYTE + 1);
    await expect(pickPhotos(gallery)).rejects.toMatchObject({ code: 'PHOTO_TOO_LARGE' });
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
        expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
    );
});

test("a phone gives a video's length in milliseconds", async () => {
    offer(1000, { duration: 60_040 });
    expect(await pickVideo(gallery)).toMatchObject({ kind: 'video', durationMs: 60_040 });
    offer(1000, { duration: 61_000 });
    await expect(pickVideo(gallery)).rejects.toMatchObject({ code: 'VIDEO_TOO_LONG' });
});

test('backing out gives nothing, and a refused camera is named', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect([await pickPhotos(gallery), await pickVideo(gallery)]).toEqual([[], null]);
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await expect(pickPhotos({ source: 'camera' })).rejects.toMatchObject({ code: 'CAMERA_DENIED' });
});

test('a kept file can be sent after the cache is emptied, until it is discarded', async () => {
    const uri = offer(1000, { mimeType: 'image/jpeg' });
    const [picked] = await pickPhotos(gallery);
    const kept = JSON.parse(JSON.stringify(await keepFile(picked)));
    mockSizes.delete(uri);
    expect(await formPartOf(kept)).toEqual({
        uri: `file:///documents/unsent/${picked.id}.jpg`,
        name: 'photo',
        type: 'image/jpeg',
    });
    await discardFile(kept);
    await expect(formPartOf(kept)).rejects.toMatchObject({ code: 'FILE_GONE' });
});

test("a document is handed to the phone's viewers under its own name", async () => {
    await openDocument({
        bytes: new ArrayBuffer(3),
        fileName: 'cv.pdf',
        mimeType: 'application/pdf',
    });
    expect(mockSizes.get('file:///cache/documents/cv.pdf')).toBe(3);
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/documents/cv.pdf', {
        mimeType: 'application/pdf',
    });
});

test('downloads can be forgotten', async () => {
    await openDocument({ bytes: new ArrayBuffer(3), fileName: 'cv.pdf' });
    await forgetDownloads();
    expect(mockSizes.has('file:///cache/documents')).toBe(false);
    expect(Image.clearDiskCache).toHaveBeenCalled();
});

test.each(LANGUAGES)('each refusal names its limit in %s', (lng) => {
    const numberIn = (code) => Number(i18n.t(`errors.${code}`, { lng }).match(/\d+/)[0]);
    for (const [kind, { megabytes }] of Object.entries(MEDIA_LIMITS)) {
        expect(numberIn(`${kind.toUpperCase()}_TOO_LARGE`)).toBe(megabytes);
    }
    expect(numberIn('VIDEO_TOO_LONG')).toBe(MEDIA_LIMITS.video.seconds);
    expect(numberIn('AUDIO_TOO_LONG') * 60).toBe(MEDIA_LIMITS.audio.seconds);
    expect(numberIn('TOO_MANY_PIXELS')).toBe(MEDIA_LIMITS.photo.megapixels);
});
