import { Readable } from 'node:stream';
import { Refusal } from '@expert-market/domain/errors';
import { idParams } from '@expert-market/domain/fields';
import contentDisposition from 'content-disposition';
import parseRange from 'range-parser';
import { notFound } from '../../platform/errors.js';
import { isMissingFile } from '../../platform/storage.js';
import { findReadableMedia } from './access.js';
import { describeMedia, mediaAnswer } from './answers.js';
import { fileKey, thumbnailKey } from './keys.js';
import { THUMBNAIL_TYPE } from './photos.js';

const UNSATISFIABLE = -1;
const SHOWN_TO_ALL = ['avatar', 'portfolio', 'showcase'];

/** A browser may keep what everyone sees for a day, but must ask again before it shows the rest. */
function cachingOf({ purpose, fileName }) {
    if (fileName) return 'no-store';
    return SHOWN_TO_ALL.includes(purpose) ? 'private, max-age=86400' : 'private, no-cache';
}

/** The one range asked for. Several, or a malformed one, get the whole file, as HTTP allows. */
function rangeOf(reply, bytes) {
    const { range } = reply.request.headers;
    if (!range?.startsWith('bytes=')) return undefined;
    const ranges = parseRange(bytes, range, { combine: true });
    if (ranges !== UNSATISFIABLE) return ranges.length === 1 ? ranges[0] : undefined;
    reply.header('content-range', `bytes */${bytes}`);
    throw new Refusal('RANGE_NOT_SATISFIABLE');
}

async function sendFile({ storage }, reply, media, { key, bytes, contentType, saveAs }) {
    const { headers, method } = reply.request;
    const validity = { etag: `"${key}"`, 'cache-control': cachingOf(media) };
    if (headers['if-none-match']?.includes(validity.etag)) {
        return reply.code(304).headers(validity).send();
    }
    const range = rangeOf(reply, bytes);
    const body =
        method === 'HEAD'
            ? Readable.from([])
            : await storage.read(key, range).catch((error) => {
                  throw isMissingFile(error) ? notFound() : error;
              });
    if (range)
        reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${bytes}`);
    if (saveAs) reply.header('content-disposition', contentDisposition(saveAs));
    return reply
        .headers({ ...validity, 'accept-ranges': 'bytes', 'content-type': contentType })
        .header('content-length', range ? range.end - range.start + 1 : bytes)
        .send(body);
}

export function addDownloadRoutes(api, ctx) {
    const options = { config: { access: 'media' }, compress: false, schema: { params: idParams } };

    api.get('/media/:id', options, async ({ viewer, params }, reply) => {
        const media = await findReadableMedia(ctx, viewer, params.id);
        const { id, bytes, contentType, fileName: saveAs } = media;
        return sendFile(ctx, reply, media, { key: fileKey(id), bytes, contentType, saveAs });
    });

    api.get(
        '/media/:id/details',
        { schema: { params: idParams, response: { 200: mediaAnswer } } },
        async ({ viewer, params }) =>
            describeMedia(await findReadableMedia(ctx, viewer, params.id)),
    );

    api.get('/media/:id/thumbnail', options, async ({ viewer, params }, reply) => {
        const media = await findReadableMedia(ctx, viewer, params.id);
        if (media.kind !== 'photo') throw notFound();
        return sendFile(ctx, reply, media, {
            key: thumbnailKey(media.id),
            bytes: media.thumbnailBytes,
            contentType: THUMBNAIL_TYPE,
        });
    });
}
