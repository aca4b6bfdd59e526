import { markChanged, transaction } from '../../platform/transaction.js';
import { attachMedia, storeMedia } from '../media/index.js';
import { drawAvatar, drawPicture } from './drawings.js';
import { createRandom } from './random.js';

const LANDSCAPE = [4, 3];
const PORTRAIT = [3, 5];
const PORTFOLIO_SIZE = 3;

export async function storePicture(ctx, random, { category, ...media }) {
    const shape = media.purpose === 'status' ? PORTRAIT : LANDSCAPE;
    return storeMedia(ctx, { ...media, bytes: await drawPicture(random, category, shape) });
}

export async function addAvatar(ctx, person) {
    const owned = { ownerId: person.id, purpose: 'avatar' };
    const bytes = await drawAvatar(createRandom(person.id), person);
    const { id } = await storeMedia(ctx, { ...owned, bytes, attached: false });
    await transaction(ctx, async (trx) => {
        await attachMedia(trx, { ...owned, ids: [id] });
        await trx.updateTable('users').set({ photoId: id }).where('id', '=', person.id).execute();
        markChanged(trx, person.id);
    });
}

export async function addPortfolio(ctx, { id: ownerId, categories: [category] }) {
    const random = createRandom(`portfolio ${ownerId}`);
    for (let position = 0; position < PORTFOLIO_SIZE; position++) {
        const media = await storePicture(ctx, random, { ownerId, purpose: 'portfolio', category });
        const item = { id: random.uuid(), profileId: ownerId, mediaId: media.id, position };
        await ctx.db
            .insertInto('portfolioItems')
            .values({ ...item, createdAt: new Date().toISOString() })
            .execute();
    }
}
