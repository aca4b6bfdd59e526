// The French and Swahili in sampleJobs.json are model-translated.
import { transaction } from '../../platform/transaction.js';
import { applyToJob, setApplicationState } from './applicationRules.js';
import { changeJob, postJob } from './jobRules.js';
import content from './sampleJobs.json' with { type: 'json' };

const JOBS_OF_THE_POSTER = 3;
const APPLICANTS_PER_JOB = 4;

export default async function addSamples(ctx, world) {
    const { accounts, cities, random } = world;
    const [home] = cities;

    async function act(person, rule, ...details) {
        const viewer = await world.viewer(person);
        return transaction(ctx, (trx) => rule(ctx, trx, viewer, ...details));
    }

    function post(poster, { place, language, currency }, { category, usd, remote, ...words }) {
        const [payMin, payMax] = usd.map((amount) => amount && world.price(amount, currency));
        const deadline = world.hoursAgo(-24 * random.int(20, 90)).slice(0, 10);
        const fields = {
            ...words[language],
            category,
            remote,
            payMin,
            payMax,
            currency,
            placeId: place.id,
            scope: remote ? 'global' : 'local',
            deadline: random.chance(0.6) ? deadline : null,
        };
        return act(poster, postJob, fields, world.hoursAgo(random.int(2, 240)));
    }

    const apply = (person, job) =>
        act(person, applyToJob, job.id, { note: random.pick(content.notes[person.language]) });
    const decide = ({ id }, state) => act(accounts.poster, setApplicationState, id, state);

    const own = [];
    for (const city of cities) {
        for (const [index, template] of content.jobs.entries()) {
            if (city === home && index < JOBS_OF_THE_POSTER) {
                own.push(await post(accounts.poster, city, template));
            } else if (city === home || random.chance(0.7)) {
                await post(random.pick(city.clients), city, template);
            }
        }
    }

    const [rewiring, webShop, tutoring] = own;
    for (const job of own) {
        const able = home.experts.filter(({ category }) => category === job.category);
        for (const [index, expert] of random.some(able, APPLICANTS_PER_JOB).entries()) {
            const application = await apply(expert, job);
            if (index === 0) await decide(application, job === tutoring ? 'hired' : 'shortlisted');
        }
    }
    await apply(accounts.expert, rewiring);
    await decide(await apply(accounts.client, webShop), 'shortlisted');
    await act(accounts.poster, changeJob, tutoring.id, { state: 'closed' });
}
