import { client } from './client';

export const fetchPlaces = (query, options) => client.get('/places', query, options);
export const changeLocation = (choice) => client.put('/me/location', choice);
