// What goes on by itself in the sample world, near whoever has the app open.
import { haversineKm } from '@expert-market/domain/geo';
import { markChanged, transaction } from '../../platform/transaction.js';
import { addAvatar, addPortfolio } from './pictures.js';
import { findSamplesNear, isExpert, isExtra } from './queries.js';
import { createRandom } from './random.js';

const NEAR_KM = 20;
const NEAREST_THAT_COME_AND_GO = 5;
const PHOTOS_A_TURN = 25;

// Ids are random, so their digits pick the same people on every run. The featured start with 0.
const comesAndGoes = ({ id }) => !id.startsWith('0') && /[01]$/.test(id);
const wantsPhoto = ({ id, photoId }) => !photoId && !/[ef]$/.test(id);
const wantsPortfolio = ({ id }) => /[2-4]$/.test(id);

/** For each place with a visitor in it, the sample experts nearby, nearest first. */
async function expertsNearVisitors({ db, realtime }) {
    const viewers = [...realtime.io.sockets.sockets.values()].map((socket) => socket.viewer);
    const located = viewers.filter((viewer) => viewer.placeId);
    const groups = [];
    for (const viewer of new Map(located.map((each) => [each.placeId, each])).values()) {
        const kmTo = ({ lat, lng }) => haversineKm(viewer.lat, viewer.lng, lat, lng);
        const people = await findSamplesNear(db, viewer, NEAR_KM);
        const experts = people.filter((person) => isExtra(person) && isExpert(person));
        groups.push(experts.sort((a, b) => kmTo(a) - kmTo(b)));
    }
    return groups;
}

async function switchSomeone(ctx, random, experts) {
    const expert = random.pick(experts.filter(comesAndGoes).slice(0, NEAREST_THAT_COME_AND_GO));
    if (!expert) return;
    await transaction(ctx, async (trx) => {
        await trx
            .updateTable('profiles')
            .set({ expertMode: !expert.expertMode })
            .where('userId', '=', expert.id)
            .execute();
        markChanged(trx, expert.id);
    });
}

export function scheduleLiveliness(ctx) {
    const random = createRandom('liveliness');

    ctx.scheduler.add('samples-come-and-go', '*/4 * * * * *', async () => {
        for (const experts of await expertsNearVisitors(ctx)) {
            await switchSomeone(ctx, random, experts);
        }
    });

    // Drawing thousands of pictures at the first start would take minutes.
    ctx.scheduler.add('samples-get-photos', '* * * * * *', async () => {
        const groups = await expertsNearVisitors(ctx);
        const waiting = groups.flatMap((near) => near.filter(wantsPhoto).slice(0, PHOTOS_A_TURN));
        for (const expert of new Map(waiting.map((each) => [each.id, each])).values()) {
            await addAvatar(ctx, expert);
            if (wantsPortfolio(expert)) await addPortfolio(ctx, expert);
        }
    });
}
