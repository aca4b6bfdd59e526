import { writeFile } from 'node:fs/promises';
import { Refusal } from '@expert-market/domain/errors';
import { checkMediaLimits, isDocumentPurpose } from '@expert-market/domain/media';
import sharp from 'sharp';

export const THUMBNAIL_TYPE = 'image/webp';
const THUMBNAIL_SIDE = 480;

// Each upload is read once, so a cache would only hold memory and deleted files.
sharp.cache(false);

function longestSideFor(purpose) {
    if (purpose === 'avatar') return 512;
    return isDocumentPurpose(purpose) ? 2560 : 1600;
}

const within = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

function refuseAsDamaged() {
    throw new Refusal('DAMAGED_FILE');
}

/** An upright JPEG and a thumbnail. Both are encoded afresh, which leaves all metadata behind. */
export async function preparePhoto(upload, purpose) {
    // Not "warning": some phones write JPEGs that draw one, and that decode well.
    const image = sharp(upload, { failOn: 'error', autoOrient: true, limitInputPixels: false });
    const { width, height } = await image.metadata().catch(refuseAsDamaged);
    checkMediaLimits({ kind: 'photo', width, height });

    const { data, info } = await image
        .resize(within(longestSideFor(purpose)))
        .flatten({ background: 'white' })
        .jpeg({ quality: 80, progressive: true })
        .toBuffer({ resolveWithObject: true })
        .catch(refuseAsDamaged);
    const small = await sharp(data).resize(within(THUMBNAIL_SIDE)).webp({ effort: 2 }).toBuffer();

    const file = `${upload}.jpg`;
    const thumbnail = `${upload}.webp`;
    await writeFile(file, data);
    await writeFile(thumbnail, small);
    return {
        file,
        thumbnail,
        extension: 'jpg',
        kind: 'photo',
        contentType: 'image/jpeg',
        width: info.width,
        height: info.height,
        thumbnailBytes: small.length,
    };
}
