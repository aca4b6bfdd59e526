import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { Refusal, invalidField } from '@expert-market/domain/errors';
import { KINDS_BY_PURPOSE, maxBytes, mediaPurpose, tooLarge } from '@expert-market/domain/media';
import multipart from '@fastify/multipart';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { isOutage } from '../../platform/outages.js';
import { createOnce } from '../../platform/transaction.js';
import { describeMedia, mediaAnswer } from './answers.js';
import { discardMedia } from './removal.js';
import { storeUpload } from './store.js';
import { withWorkFile } from './workFolders.js';

const UPLOADS_AN_HOUR = 120;

/** Streams the request's file to `upload`, and gives the name that it came with. */
async function receiveFile(request, upload) {
    const [roomiestKind] = KINDS_BY_PURPOSE[request.query.purpose];
    const limits = { fileSize: maxBytes(roomiestKind), files: 1, fields: 10, fieldSize: 1024 };
    const part = await request.file({ limits, throwFileSizeLimit: false }).catch(() => undefined);
    if (!part) throw invalidField('file', 'REQUIRED');

    part.file.once('limit', () => part.file.destroy());
    await pipeline(part.file, createWriteStream(upload)).catch((error) => {
        if (error.syscall === 'write' || error.syscall === 'open') throw error;
        if (!part.file.truncated) throw new Refusal('DAMAGED_FILE');
    });
    if (part.file.truncated) throw tooLarge(roomiestKind);
    return part.filename;
}

/** The file is streamed, not validated as a body, so only the OpenAPI document has its schema. */
function swaggerTransform(route) {
    const body = z.object({ file: z.file() });
    return jsonSchemaTransform({ ...route, schema: { ...route.schema, body } });
}

export async function addUploadRoute(api, ctx) {
    await api.register(multipart);
    const uploads = ctx.rateLimit('uploads', UPLOADS_AN_HOUR, 60 * 60);
    const schema = {
        consumes: ['multipart/form-data'],
        querystring: z.object({ purpose: mediaPurpose }),
        response: { 201: mediaAnswer },
    };

    api.post('/media', { schema, config: { swaggerTransform } }, async (request, reply) => {
        const origin = { ownerId: request.viewer.id, purpose: request.query.purpose };
        await uploads.spend(origin.ownerId);
        const media = await withWorkFile(ctx.config, async (upload) => {
            // A client that is still sending reads no refusal until the rest has been taken.
            const fileName = await receiveFile(request, upload).finally(() =>
                request.raw.unpipe().resume(),
            );
            return storeUpload(ctx, upload, { ...origin, fileName });
        });
        const first = await createOnce(ctx, request, () => describeMedia(media)).catch(
            async (error) => {
                // In an outage the answer may have been stored, and a retry would be given this file.
                if (!isOutage(error)) await discardMedia(ctx, media);
                throw error;
            },
        );
        if (first.id !== media.id) await discardMedia(ctx, media);
        return reply.code(201).send(first);
    });
}
