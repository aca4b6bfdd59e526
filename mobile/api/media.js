import { formPartOf } from '../services/media';
import { client } from './client';

const SLOWEST_BYTES_PER_MS = 8;
const patienceFor = (bytes) => 60_000 + Math.ceil(bytes / SLOWEST_BYTES_PER_MS);

/** Calling it again with the same file is the retry: the server stores the file once. */
export async function uploadMedia(file, purpose, { onProgress, signal } = {}) {
    const form = new FormData();
    form.append('file', await formPartOf(file));
    return client.post('/media', form, {
        params: { purpose },
        // Left unset, axios would call it a URL-encoded form on phones.
        headers: { 'Content-Type': 'multipart/form-data' },
        idempotencyKey: file.id,
        timeout: patienceFor(file.bytes),
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
        signal,
    });
}

export async function downloadDocument(url) {
    const path = url.replace(/^\/api/, '');
    // Asked first, since a refusal cannot be read from an answer that is taken as bytes.
    const { fileName, contentType, bytes: size } = await client.get(`${path}/details`);
    const options = { responseType: 'arraybuffer', timeout: patienceFor(size) };
    return { bytes: await client.get(path, undefined, options), fileName, mimeType: contentType };
}
