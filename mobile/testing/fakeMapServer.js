import { EventEmitter } from 'node:events';

const events = new EventEmitter();

export const makePin = (displayName, fields) => ({
    id: displayName,
    displayName,
    lat: -1.286,
    lng: 36.817,
    precision: 'exact',
    title: null,
    categories: ['trades'],
    verified: false,
    ratingAvg: null,
    ratingCount: 0,
    yearsExperience: null,
    priceMin: null,
    priceMax: null,
    currency: null,
    ...fields,
});

export const answerOf = (pins) => ({ total: pins.length, pins, clusters: [] });

/** The map's side of the socket. It answers each watch with `pins`, unless given a `reply`. */
export const mapServer = {
    watches: [],
    reset({ pins, reply = () => answerOf(pins) }) {
        Object.assign(mapServer, { watches: [], reply });
    },
    emit: (name) => events.emit(name),
    update(changes, { watchId } = mapServer.watches.at(-1)) {
        events.emit('pin:update', {
            watchId,
            total: 2,
            pins: [],
            clusters: [],
            removed: [],
            ...changes,
        });
    },
};

/** Replaces api/socket. */
export const fakeSocketModule = {
    socket: { connected: true, emit() {} },
    async ask(_name, query) {
        mapServer.watches.push(query);
        return mapServer.reply(query);
    },
    listen(name, listener) {
        events.on(name, listener);
        return () => events.off(name, listener);
    },
};
