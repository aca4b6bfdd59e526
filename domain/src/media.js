import * as z from 'zod';
import { Refusal } from './errors/index.js';

export const MEGABYTE = 1024 * 1024;

export const MEDIA_LIMITS = {
    photo: { megabytes: 10, megapixels: 70 },
    video: { megabytes: 50, seconds: 60 },
    audio: { megabytes: 20, seconds: 180 },
    document: { megabytes: 10 },
};

/** The kinds of file that each purpose takes, the one with the largest limit first. */
export const KINDS_BY_PURPOSE = {
    avatar: ['photo'],
    portfolio: ['photo'],
    showcase: ['photo'],
    status: ['photo'],
    chat: ['video', 'audio', 'photo'],
    application: ['document', 'photo'],
    verification: ['document', 'photo'],
};

export const mediaKind = z.enum(Object.keys(MEDIA_LIMITS));
export const mediaPurpose = z.enum(Object.keys(KINDS_BY_PURPOSE));

/** A photo sent as a document, such as a picture of a diploma, is treated as one. */
export const isDocumentPurpose = (purpose) => KINDS_BY_PURPOSE[purpose].includes('document');

export const maxBytes = (kind) => MEDIA_LIMITS[kind].megabytes * MEGABYTE;
export const tooLarge = (kind) => new Refusal(`${kind.toUpperCase()}_TOO_LARGE`);

/** Throws the refusal that names the limit passed. A measure that is not known passes. */
export function checkMediaLimits({ kind, bytes, durationMs, width, height }) {
    const { seconds, megapixels } = MEDIA_LIMITS[kind];
    // A recorder that stops itself at the limit runs a few frames over.
    if (Math.round(durationMs / 1000) > seconds) {
        throw new Refusal(`${kind.toUpperCase()}_TOO_LONG`);
    }
    if (bytes > maxBytes(kind)) throw tooLarge(kind);
    if (width * height > megapixels * 1e6) throw new Refusal('TOO_MANY_PIXELS');
}
