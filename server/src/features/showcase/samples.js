// The French and Swahili in sampleItems.json are model-translated.
import { transaction } from '../../platform/transaction.js';
import { postItem } from './rules.js';
import templates from './sampleItems.json' with { type: 'json' };

const ITEMS_OF_THE_EXPERT = 2;
const ITEMS_IN_OTHER_CITIES = 4;

export default async function addSamples(ctx, world) {
    const { accounts, cities, random } = world;
    const [home, ...others] = cities;

    async function post(owner, city, { category, kind, usd, ...words }, photoCount = 1) {
        const picture = { ownerId: owner.id, purpose: 'showcase', category, attached: false };
        const photos = await Promise.all(
            Array.from({ length: photoCount }, () => world.picture(picture)),
        );
        const fields = {
            ...words[city.language],
            kind,
            category,
            price: usd && world.price(usd, city.currency),
            currency: city.currency,
            photoIds: photos.map(({ id }) => id),
        };
        const viewer = await world.viewer(owner);
        const createdAt = world.hoursAgo(random.int(1, city === home ? 100 : 300));
        await transaction(ctx, (trx) => postItem(ctx, trx, viewer, fields, createdAt));
    }

    const sellerOf = ({ experts }, { category }) =>
        experts.find((expert) => expert.category === category) ?? random.pick(experts);

    for (const [index, template] of templates.entries()) {
        if (index < ITEMS_OF_THE_EXPERT) await post(accounts.expert, home, template, 3);
        else await post(sellerOf(home, template), home, template);
    }
    for (const city of others) {
        for (const template of random.some(templates, ITEMS_IN_OTHER_CITIES)) {
            await post(sellerOf(city, template), city, template);
        }
    }
}
