import { invalidField } from '@expert-market/domain/errors';
import { getPlace } from './places.js';

export { citiesAcross } from './inView.js';
export { citiesAbove, getPlace, nearestPlace } from './places.js';

/** The place that a request names in its `placeId`. */
export function requirePlace(id) {
    const place = getPlace(id);
    if (!place) throw invalidField('placeId', 'UNKNOWN_PLACE');
    return place;
}
