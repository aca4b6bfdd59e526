import { client } from './client';
import { ask, listen, socket } from './socket';

export const fetchMarkers = (query, options) => client.get('/experts', query, options);
export const fetchExpertsInView = (query, options) => client.get('/experts/list', query, options);
export const fetchExpertCard = (id, options) => client.get(`/experts/${id}`, undefined, options);
export const fetchPlaceLabels = (bbox, options) =>
    client.get('/places/labels', { bbox: bbox.join() }, options);

export const canWatch = () => socket.connected;
export const startWatch = (query) => ask('map:watch', query);
export const stopWatch = () => canWatch() && socket.emit('map:unwatch');
export const onPinUpdate = (listener) => listen('pin:update', listener);
