// Invents the rows of sample people. Nothing here touches the database.
import { averageOf } from '@expert-market/domain/reviews';
import { wrapLongitude } from '@expert-market/domain/geo';
import { MAX_YEARS } from '@expert-market/domain/profiles';
import { publicPoint } from '../location/index.js';
import phrases from './content/phrases.json' with { type: 'json' };
import trades from './content/trades.json' with { type: 'json' };
import { cultureOf, currencyIn, inventName, isWoman, roundPrice } from './localColour.js';

export const SAMPLE_SUBJECT = 'sample:';

const DAY_MS = 24 * 60 * 60 * 1000;
const KM_PER_DEGREE = 111.2;
const REVIEWERS_KEPT = 200;
const TRADES_BY_SHARE = trades.flatMap((trade) => Array(trade.share).fill(trade));

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
const fill = (template, values) => template.replace(/{(\w+)}/g, (_, name) => values[name]);

/** Parents first, in the order in which they must be inserted. */
export const emptyRows = () => ({
    users: [],
    profiles: [],
    services: [],
    credentials: [],
    reviews: [],
});

/** A point near `centre`. By default a city spreads as far as its population suggests. */
export function scatter(random, centre, km = 0.6 + Math.sqrt(centre.population) / 400) {
    const offset = () => (random.normal() * km) / KM_PER_DEGREE;
    return {
        lat: centre.lat + offset(),
        lng: wrapLongitude(centre.lng + offset() / Math.cos((centre.lat * Math.PI) / 180)),
    };
}

/**
 * Each call adds one person to `rows`. An expert is reviewed by people invented earlier in the
 * same country, about `typicalReviews` of them.
 */
export function createPeople({ random, pinKey, rates, typicalReviews }) {
    const today = Math.floor(Date.now() / DAY_MS) * DAY_MS;
    const daysAgo = Array.from({ length: 731 }, (_, days) =>
        new Date(today - days * DAY_MS).toISOString(),
    );
    const reviewersByCountry = new Map();

    function addUser(rows, { place, point, position, role, displayName }) {
        const id = random.uuid(position);
        const pin = publicPoint(pinKey, id, point);
        const user = {
            id,
            createdAt: daysAgo[random.int(366, 730)],
            authSubject: SAMPLE_SUBJECT + (role ?? id),
            displayName: displayName ?? inventName(random, place.countryCode),
            language: cultureOf(place.countryCode).language,
            isModerator: role === 'moderator',
            locationMode: 'gps',
            lat: point.lat,
            lng: point.lng,
            pinLat: pin.lat,
            pinLng: pin.lng,
            placeId: place.id,
            cityName: place.name,
            countryCode: place.countryCode,
        };
        rows.users.push(user);
        return user;
    }

    function admitReviewer({ id, countryCode }) {
        const reviewers = reviewersByCountry.get(countryCode) ?? [];
        reviewersByCountry.set(countryCode, reviewers);
        if (reviewers.push(id) > REVIEWERS_KEPT) reviewers.shift();
    }

    function addReviews(rows, user, { position, reviewCount }) {
        const count =
            reviewCount ?? Math.floor(-Math.log(1 - random.next()) * typicalReviews + 0.7);
        const reviewers = random.some(reviewersByCountry.get(user.countryCode) ?? [], count);
        const quality = 5 - Math.abs(random.normal());
        let total = 0;
        for (const reviewerId of reviewers) {
            const stars = clamp(Math.round(quality + random.normal() * 0.6), 1, 5);
            const remarks = phrases[user.language].reviews[stars - 1];
            total += stars;
            rows.reviews.push({
                id: random.uuid(position),
                createdAt: daysAgo[random.int(1, 365)],
                revieweeId: user.id,
                reviewerId,
                stars,
                text: random.chance(0.7) ? random.pick(remarks) : null,
            });
        }
        const ratingCount = reviewers.length;
        const ratingAvg = averageOf(total, ratingCount);
        return { ratingAvg, ratingCount };
    }

    function addServices(rows, user, trade, years, { position, isComplete }) {
        const { language, countryCode } = user;
        const currency = currencyIn(countryCode, rates);
        const level = cultureOf(countryCode).priceLevel * (0.8 + years / 30);
        const usd = trade.usd * level * Math.exp(random.normal() * 0.25);
        const isPriced = isComplete || random.chance(0.9);
        const prices = [usd, usd * (1.6 + random.next() * 1.5)].map((amount) =>
            isPriced ? roundPrice(amount, currency, rates) : null,
        );
        trade.services.slice(0, isComplete ? 2 : random.int(1, 2)).forEach((names, index) =>
            rows.services.push({
                id: random.uuid(position),
                createdAt: daysAgo[365 - index],
                profileId: user.id,
                name: names[language],
                description: random.pick(phrases[language].serviceNotes),
                price: prices[index],
                priceUnit: isPriced ? trade.priceUnit : 'negotiable',
            }),
        );
        return { priceMin: prices[0], priceMax: prices[1], currency };
    }

    function addExpert(rows, who) {
        const user = addUser(rows, who);
        const words = phrases[user.language];
        const trade = who.trade ?? random.pick(TRADES_BY_SHARE);
        const isFeminine = user.language === 'fr' && isWoman(user.displayName);
        const title = (isFeminine && trade.title.frFeminine) || trade.title[user.language];
        const facts = { title, city: user.cityName };
        const years = clamp(Math.round(Math.exp(1.8 + random.normal() * 0.7)), 0, MAX_YEARS - 20);
        const verified = random.chance(who.isComplete ? 0.8 : 0.3);
        if (verified) {
            rows.credentials.push({
                id: random.uuid(who.position),
                createdAt: user.createdAt,
                profileId: user.id,
                title: fill(words.credential, facts),
                issuer: fill(words.issuer, facts),
                year: new Date(today).getUTCFullYear() - years,
            });
        }
        rows.profiles.push({
            userId: user.id,
            titles: JSON.stringify([title]),
            bio: `${fill(words.bio, facts)} ${random.pick(words.promises)} ${words.sampleNote}`,
            categories: JSON.stringify([trade.category]),
            yearsExperience: years,
            expertMode: true,
            globalVisible: random.chance(0.25),
            verified,
            lastActiveAt: daysAgo[Math.floor(random.next() ** 3 * 30)],
            ...addServices(rows, user, trade, years, who),
            ...addReviews(rows, user, who),
        });
        admitReviewer(user);
        return user;
    }

    function addClient(rows, who) {
        const user = addUser(rows, who);
        rows.profiles.push({
            userId: user.id,
            titles: '[]',
            bio: phrases[user.language].sampleNote,
            categories: '[]',
            yearsExperience: null,
            expertMode: false,
            globalVisible: false,
            verified: false,
            lastActiveAt: daysAgo[0],
            priceMin: null,
            priceMax: null,
            currency: null,
            ratingAvg: null,
            ratingCount: 0,
        });
        // One-tap accounts start with no reviews written, so that they can review anybody.
        if (!who.role) admitReviewer(user);
        return user;
    }

    return { addClient, addExpert };
}
