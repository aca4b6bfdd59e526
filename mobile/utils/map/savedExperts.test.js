import { answerOf, makePin } from '../../testing/fakeMapServer';
import { MOST_SAVED, withSeen, withoutGone } from './savedExperts';
import { savedMarkers } from './shownMarkers';

const viewer = { lat: -1.286, lng: 36.817 };
const rates = { perUsd: { USD: 1, KES: 130 } };
const bbox = [36.7, -1.4, 36.9, -1.2];
const CLUSTER = {
    id: 'cell',
    lat: -1.25,
    lng: 36.85,
    count: 5,
    bbox: [36.84, -1.26, 36.86, -1.24],
};

const makeCard = (name, fields) => makePin(name, { titles: [], ...fields });
const names = (experts) => experts.map(({ displayName }) => displayName);
const offline = (answer, saved, view) =>
    savedMarkers(answer, saved, { filters: {}, bbox, zoom: 12, viewer, rates, ...view });

test('any number of pins never pushes out a card', () => {
    const pins = Array.from({ length: 2 * MOST_SAVED }, (_, at) => makePin(`pin ${at}`));
    const saved = withSeen(withSeen([], [makeCard('Read')], 1), pins, 2);
    expect(saved).toHaveLength(MOST_SAVED + 1);
    expect(names(saved)).toContain('Read');
});

test('a newer pin updates a card, and an older one does not', () => {
    const saved = withSeen(
        [],
        [makeCard('Juma', { title: 'A', titles: ['A', 'B'], cityName: 'Nairobi' })],
        5,
    );
    const retitled = [makePin('Juma', { title: 'C' })];
    expect(withSeen(saved, retitled, 4)).toEqual(saved);
    expect(withSeen(saved, retitled, 6)).toMatchObject([{ titles: ['C'], cityName: 'Nairobi' }]);
});

test('only those whom an answer would have held are dropped for being absent', () => {
    const experts = [
        makePin('Gone', { verified: true }),
        makePin('Shown', { verified: true }),
        makePin('Grouped', { verified: true, lat: -1.25, lng: 36.85 }),
        makePin('Elsewhere', { verified: true, lat: 5 }),
        makePin('Filtered out'),
    ];
    const saved = withSeen([], experts, 1);
    const answer = { pins: [experts[1]], clusters: [CLUSTER], asOf: 2 };
    const left = (filters) => names(withoutGone(saved, answer, { bbox, filters, rates }));
    expect(left({ verified: true })).toEqual(names(experts.slice(1)));
    expect(left({ verified: true, q: 'wiring' })).toEqual(names(experts));
});

test.each([
    { category: ['legal'] },
    { priceMax: 20, currency: 'USD' },
    { ratingMin: 4 },
    { years: 5 },
    { distance: 1 },
    { q: 'avocat' },
])('offline, %j filters the saved experts, and drops clusters counted otherwise', (filters) => {
    const match = makeCard('Match', {
        titles: ['Mediator', 'Lawyer'],
        categories: ['legal'],
        priceMin: 1300,
        currency: 'KES',
        ratingAvg: 4.5,
        yearsExperience: 5,
    });
    const answer = { ...answerOf([]), clusters: [CLUSTER], query: { zoom: '12' } };
    const shown = offline(answer, [match, makePin('Other', { lat: -1.3 })], { filters });
    expect(shown).toMatchObject({ pins: [match], clusters: [], total: 1, isStale: true });
});

test('offline, a saved member stays in its cluster until the map is zoomed in', () => {
    const member = makeCard('Member', { lat: -1.241, lng: 36.841 });
    const answer = { ...answerOf([]), clusters: [CLUSTER], query: { zoom: '12' } };
    expect(offline(answer, [member])).toMatchObject({
        pins: [],
        clusters: [{ id: 'cell', count: 5, members: [member] }],
    });
    expect(offline(answer, [member], { zoom: 14 })).toMatchObject({
        pins: [member],
        clusters: [{ count: 4, members: [] }],
    });
});
