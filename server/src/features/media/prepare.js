import { stat } from 'node:fs/promises';
import { Refusal } from '@expert-market/domain/errors';
import { KINDS_BY_PURPOSE, checkMediaLimits } from '@expert-market/domain/media';
import { fileTypeFromFile } from 'file-type';
import { DOCUMENT_FORMATS, prepareDocument } from './documents.js';
import { preparePhoto } from './photos.js';
import { prepareRecording } from './recordings.js';

const PHOTO_FORMATS = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif'];
// Only their tracks tell video from audio: a browser's voice recording sniffs as video.
const RECORDING_FORMATS = 'mp4 m4v m4a mov 3gp webm mkv mp3 aac ogg opus wav'.split(' ');

/**
 * Judges an upload by its contents, never by its name or declared type, and gives the description
 * of what to store, with the paths of the `file` and of a photo's `thumbnail`.
 */
export async function prepareUpload(upload, purpose) {
    const { size: bytes } = await stat(upload);
    const type = await fileTypeFromFile(upload).catch(() => undefined);
    const takes = (kind) => KINDS_BY_PURPOSE[purpose].includes(kind);

    if (bytes === 0) throw new Refusal('DAMAGED_FILE');
    if (type?.ext === 'heic') throw new Refusal('HEIC_NOT_SUPPORTED');
    if (takes('photo') && PHOTO_FORMATS.includes(type?.ext)) {
        checkMediaLimits({ kind: 'photo', bytes });
        return preparePhoto(upload, purpose);
    }
    if (takes('document') && type?.ext in DOCUMENT_FORMATS) {
        checkMediaLimits({ kind: 'document', bytes });
        return prepareDocument(upload, type);
    }
    if (takes('video') && RECORDING_FORMATS.includes(type?.ext)) {
        return prepareRecording(upload, bytes);
    }
    throw new Refusal('UNSUPPORTED_FILE');
}
