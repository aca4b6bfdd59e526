import { id } from '@expert-market/domain/fields';
import { mediaKind } from '@expert-market/domain/media';
import * as z from 'zod';

export const mediaUrl = (mediaId) => mediaId && `/api/media/${mediaId}`;
export const thumbnailUrl = (mediaId) => mediaId && `${mediaUrl(mediaId)}/thumbnail`;

export const mediaAnswer = z.object({
    id,
    url: z.string(),
    thumbnailUrl: z.string().nullable(),
    kind: mediaKind,
    contentType: z.string(),
    bytes: z.int(),
    fileName: z.string().nullable(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    durationMs: z.int().nullable(),
});

export const describeMedia = (row) => ({
    id: row.id,
    url: mediaUrl(row.id),
    thumbnailUrl: row.kind === 'photo' ? thumbnailUrl(row.id) : null,
    kind: row.kind,
    contentType: row.contentType,
    bytes: row.bytes,
    fileName: row.fileName,
    width: row.width,
    height: row.height,
    durationMs: row.durationMs,
});

/** Descriptions by id, in one query. Nulls and removed files are left out. */
export async function readMedia(db, ids) {
    const wanted = ids.filter(Boolean);
    if (wanted.length === 0) return new Map();
    const rows = await db.selectFrom('media').selectAll().where('id', 'in', wanted).execute();
    return new Map(
        rows.filter((row) => !row.releasedAt).map((row) => [row.id, describeMedia(row)]),
    );
}
