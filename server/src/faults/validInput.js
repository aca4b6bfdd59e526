import { randomUUID } from 'node:crypto';
import { encodePage } from '../platform/pages.js';
import { NAIROBI, PASSWORD } from '../testing/client.js';
import { PLACE_IDS } from '../testing/listings.js';
import { makePhoto } from '../testing/media.js';
import { CHALLENGE, SIGN_IN } from './scene.js';

const WORDS = ['Plumber', 'électricien', 'Fundi wa umeme', 'Nairobi', 'C++'];
const SOME_ID = '7f000000-0000-4000-8000-000000000000';

/** What a list's `page` holds, for each kind of list. */
export const POSITIONS = [['2030-01-01T00:00:00.000Z', SOME_ID], [1, SOME_ID], [1], 1];

/** The thing that an `{id}` names, by the word before it in the path. */
const THINGS = {
    applications: 'application',
    conversations: 'conversation',
    jobs: 'job',
    media: 'photo',
    notifications: 'notification',
    reports: 'report',
    reviews: 'review',
    showcase: 'item',
    statuses: 'status',
    'verification-requests': 'verification',
};

export function thingOf({ path }) {
    const word = path.match(/([^/]+)\/\{/)?.[1];
    return word && (THINGS[word] ?? 'partner');
}

const oneOf =
    (...values) =>
    ({ random }) =>
        random.pick(values);
const idOf =
    (name) =>
    async ({ scene }) =>
        (await scene.get(name)).id;
const uploadFor =
    (purpose) =>
    async ({ scene, role }) =>
        (await scene.upload(role, purpose)).id;
/** Numbers are text in a query string. */
const numberOf =
    (...values) =>
    ({ random, schema }) =>
        (schema.type === 'string' ? String : Number)(random.pick(values));

function mediaId(place) {
    const purpose = place.operation.name.match(/portfolio|status/)?.[0] ?? 'chat';
    return uploadFor(purpose)(place);
}

/** Values that a schema cannot tell, by the field's name: real ids, secrets, and numbers as text. */
const BY_NAME = {
    id: (place) => idOf(thingOf(place.operation))(place),
    userId: idOf('partner'),
    ownerId: idOf('partner'),
    revieweeId: idOf('partner'),
    conversationId: idOf('conversation'),
    contextId: (place) => idOf(place.parent.contextType === 'showcase' ? 'item' : 'job')(place),
    targetId(place) {
        const { targetType } = place.parent;
        return idOf(targetType === 'profile' ? 'owner' : targetType)(place);
    },
    mediaId,
    photoId: uploadFor('avatar'),
    photoIds: uploadFor('showcase'),
    documentId: uploadFor('verification'),
    attachmentId: uploadFor('application'),
    file: () => makePhoto(),
    async seq({ scene }) {
        return (await scene.get('message')).seq;
    },

    email: async ({ scene, operation }) =>
        operation.name.endsWith('register')
            ? `${randomUUID()}@example.com`
            : (await scene.get('owner')).email,
    password: oneOf(PASSWORD),
    currentPassword: oneOf(PASSWORD),
    refreshToken: async ({ scene }) => (await scene.get('owner')).refreshToken,
    code: async ({ scene, operation }) =>
        operation.name.includes('social')
            ? scene.get('signInCode')
            : (await scene.get('resetCode')).code,
    provider: oneOf(SIGN_IN.provider),
    redirect_uri: oneOf(SIGN_IN.appAddress),
    code_challenge: oneOf(CHALLENGE),
    codeVerifier: oneOf(SIGN_IN.verifier),
    state: idOf('signInAttempt'),
    token: oneOf('push-token'),

    page: ({ random }) => encodePage(random.pick(POSITIONS)),
    placeId: oneOf(...Object.values(PLACE_IDS)),
    category: oneOf('trades', 'legal'),
    categories: oneOf('trades', 'legal'),
    currency: oneOf('KES', 'USD', 'EUR'),
    bbox: oneOf('36,-2,37,-1', '-180,-90,180,90', '170,-90,40,0'),
    lat: numberOf(NAIROBI.lat, NAIROBI.lat, 90, -90),
    lng: numberOf(NAIROBI.lng, NAIROBI.lng, 180, -180),
    priceMin: numberOf(0, 10),
    priceMax: numberOf(10, 5000, 1e12),
    payMin: numberOf(0, 10),
    payMax: numberOf(10, 5000, 1e12),
    ratingMin: numberOf(1, 4.5),
    distance: numberOf(1, 200),
    years: numberOf(0, 5),
    zoom: numberOf(0, 10.5, 24),
    after: numberOf(0, 1),
    before: numberOf(1, 100),
    unpriced: oneOf('true', 'false'),
    verified: oneOf('true', 'false'),
};

const BY_TYPE = {
    boolean: oneOf(true, false),
    integer: ({ random, schema: { minimum = 0, maximum = 100 } }) => random.int(minimum, maximum),
    number: ({ random, schema: { minimum = 0, maximum = 100 } }) =>
        random.pick([minimum, maximum, minimum + random.next()]),
    string({ random, schema: { format, minLength = 0, maxLength } }) {
        if (format === 'uuid') return randomUUID();
        if (format === 'date') return '2999-01-31';
        return random.pick(WORDS).padEnd(minLength, 'a').slice(0, maxLength);
    },
};

async function validObject(schema, place) {
    const parent = {};
    for (const [name, part] of Object.entries(schema.properties ?? {})) {
        const isWanted = schema.required?.includes(name) || place.random.chance(place.fullness);
        if (isWanted) parent[name] = await validValue(part, { ...place, name, parent });
    }
    return parent;
}

async function validValue(schema, place) {
    const { random, name } = place;
    const choices = (schema.oneOf ?? schema.anyOf)?.filter(({ type }) => type !== 'null');
    if (choices) return validValue(random.pick(choices), place);
    if ('const' in schema) return schema.const;
    if (schema.enum) return random.pick(schema.enum);
    if (schema.type === 'object') return validObject(schema, place);
    if (schema.type === 'array') return [await validValue(schema.items, place)];
    return (BY_NAME[name] ?? BY_TYPE[schema.type])({ ...place, schema });
}

/** Input that fits the operation's schema and names things of the scene. A rule may still refuse it. */
export function validInput(operation, { scene, role, random }) {
    const fullness = random.pick([0.1, 0.5, 0.9]);
    return validValue(operation.schema, { operation, scene, role, random, fullness });
}
