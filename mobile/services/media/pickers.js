import { Refusal } from '@expert-market/domain/errors';
import { MEDIA_LIMITS, checkMediaLimits } from '@expert-market/domain/media';
import { randomUUID } from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { DURATION_UNIT_MS, sizeOf } from './files';

const DOCUMENT_TYPES = [
    'application/pdf',
    'application/msword',
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'image/jpeg',
    'image/png',
    'image/webp',
];

/** A file on the device, as plain JSON. Throws the refusal that names a limit it passes. */
async function describeFile(kind, { uri, name, mimeType, width, height, durationMs }) {
    const file = {
        id: randomUUID(),
        kind,
        uri,
        name: name ?? kind,
        mimeType: mimeType ?? 'application/octet-stream',
        // Pickers do not always report a size.
        bytes: await sizeOf(uri),
        width,
        height,
        durationMs,
    };
    checkMediaLimits(file);
    return file;
}

async function launchPicker(source, options) {
    const settings = {
        // Makes iOS hand over JPEG and H.264 in place of HEIC and HEVC.
        preferredAssetRepresentationMode: 'compatible',
        ...options,
    };
    const isCamera = source === 'camera';
    if (isCamera && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
        throw new Refusal('CAMERA_DENIED');
    const launch = isCamera ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    try {
        return await launch(settings);
    } catch (error) {
        // A browser lets any file be chosen, and the picker's error for it has no code.
        throw /^Unsupported file type/.test(error.message)
            ? new Refusal('UNSUPPORTED_FILE')
            : error;
    }
}

/** `source` is "gallery" or "camera". Gives no files if the person backs out. */
export async function pickPhotos({ source, limit = 1 }) {
    const { assets } = await launchPicker(source, {
        mediaTypes: ['images'],
        quality: 0.8,
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
    });
    const describe = (asset) => describeFile('photo', { ...asset, name: asset.fileName });
    return Promise.all((assets ?? []).slice(0, limit).map(describe));
}

export async function pickVideo({ source }) {
    const { assets } = await launchPicker(source, {
        mediaTypes: ['videos'],
        videoMaxDuration: MEDIA_LIMITS.video.seconds,
    });
    if (!assets?.length) return null;
    const [{ fileName: name, duration, ...asset }] = assets;
    // A browser gives no finite length for some recordings; the server then measures it.
    const durationMs = Number.isFinite(duration) ? duration * DURATION_UNIT_MS : undefined;
    return describeFile('video', { ...asset, name, durationMs });
}

export async function pickDocument() {
    const { assets } = await DocumentPicker.getDocumentAsync({
        type: DOCUMENT_TYPES,
        base64: false,
    });
    return assets?.length ? describeFile('document', assets[0]) : null;
}

export const describeRecording = (uri, durationMs) => describeFile('audio', { uri, durationMs });
