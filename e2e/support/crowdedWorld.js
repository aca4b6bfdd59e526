// People whose every text is as long as it may be, which is what breaks a narrow screen.
import { say, startChat } from '../../server/src/testing/chat.js';
import { applyTo, postItem, postJob } from '../../server/src/testing/listings.js';
import { makePhoto, upload } from '../../server/src/testing/media.js';
import { operate } from '../../server/src/testing/serverProcess.js';
import { requestVerification } from '../../server/src/testing/verificationRequests.js';

const longText = (start, length) =>
    `${start} ${'Anticonstitutionnellement'.repeat(2)} ${'kazi nzuri, travail soigné. '.repeat(40)}`
        .slice(0, length)
        .trim();

const photo = async (person, purpose, background) =>
    (await upload(person, purpose, await makePhoto({ background }), 'photo.jpg')).id;

async function addExpert(server, name) {
    const expert = await server.signUp({
        name,
        expertMode: true,
        profile: {
            titles: [longText('Electrician', 80), 'Solar installer'],
            bio: longText('Homes and shops.', 1000),
            categories: ['trades', 'construction', 'engineering', 'real_estate', 'technology'],
            yearsExperience: 25,
            priceMin: 1_500_000,
            priceMax: 25_000_000,
            currency: 'TZS',
            globalVisible: true,
        },
    });
    const service = { name: longText('Rewiring', 80), description: longText('All of it.', 300) };
    await expert.put('/me/services', {
        items: [
            { ...service, price: 1_500_000, priceUnit: 'day' },
            { name: 'Advice', priceUnit: 'negotiable' },
        ],
    });
    await expert.put('/me/credentials', {
        items: [{ title: longText('Licence', 100), issuer: longText('Board', 100), year: 2019 }],
    });
    await expert.put('/me/portfolio', {
        items: [
            { mediaId: await photo(expert, 'portfolio'), caption: longText('A shop', 150) },
            { mediaId: await photo(expert, 'portfolio', '#b68800') },
        ],
    });
    const status = await expert.post('/statuses', {
        mediaId: await photo(expert, 'status'),
        caption: longText('Today', 150),
    });
    const description = longText('Two rooms.', 600);
    const job = await postJob(expert, { title: longText('Rewire', 100), description });
    const item = await postItem(expert, { title: longText('Stool', 80), description });
    return Object.assign(expert, { status, job, item });
}

/** `me` is a moderator with one of everything, and `other` is on the far side of each. */
export async function crowdedWorld(server) {
    const [me, other, blocked] = await Promise.all([
        addExpert(server, 'Marie-Antoinette Nyambura wa Kamau-Razafindrakotoarisoa'),
        addExpert(server, 'Jean-Baptiste Andrianampoinimerinatompokoindrindra Mwakali'),
        server.signUp({ name: longText('Blocked', 60) }),
    ]);
    const appointment = operate(server.env, 'moderator', 'add', me.email);
    await me.put(`/blocks/${blocked.id}`);
    await applyTo(other, me.job, { note: longText('I can start.', 600) });
    const application = await applyTo(me, other.job);
    await other.post(`/statuses/${me.status.id}/view`);
    await other.post('/reviews', { revieweeId: me.id, stars: 4, text: longText('Good.', 600) });
    await me.post('/reviews', { revieweeId: other.id, stars: 5, text: longText('Quick.', 600) });
    await blocked.post('/reports', { targetType: 'item', targetId: other.item.id, reason: 'scam' });
    await requestVerification(other);
    const conversation = await startChat(other, me);
    await say(await other.connect(), conversation, longText('Hello.', 300));
    await appointment;
    return { me, other, application, conversation };
}
