import { transaction } from '../../platform/transaction.js';
import { postStatus, recordView } from './rules.js';

const CAPTIONS = {
    en: ['Finished this one today.', 'Two openings left this week.'],
    fr: ['Travail terminé aujourd’hui.', 'Encore deux créneaux cette semaine.'],
    sw: ['Kazi hii imekamilika leo.', 'Nafasi mbili zimebaki wiki hii.'],
};

/** Statuses expire, so a world that is opened on a later day gets new ones. */
export const refreshHours = 20;

export default async function addSamples(ctx, world) {
    async function post(person, caption) {
        const { id: ownerId, category } = person;
        const photo = await world.picture({
            ownerId,
            purpose: 'status',
            category,
            attached: false,
        });
        const owner = await world.viewer(person);
        return transaction(ctx, (trx) =>
            postStatus(ctx, trx, owner, { mediaId: photo.id, caption }),
        );
    }

    const [home, ...abroad] = world.cities;
    const experts = [...home.experts.slice(0, 4), ...abroad.map((city) => city.experts[0])];
    for (const expert of experts) await post(expert, world.random.pick(CAPTIONS[expert.language]));

    for (const caption of CAPTIONS.en) {
        const status = await post(world.accounts.expert, caption);
        for (const client of world.random.some(home.clients, 2)) {
            await recordView(ctx, await world.viewer(client), status.id);
        }
    }
}
