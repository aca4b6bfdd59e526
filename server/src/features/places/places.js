import { haversineKm } from '@expert-market/domain/geo';
import { firstAtLeast } from '../../platform/sortedLists.js';
import { STEPS_PER_DEGREE, placeTable } from './bundledData.js';

const KM_PER_STEP = haversineKm(0, 0, 1, 0) / STEPS_PER_DEGREE;

export function placeAt(row) {
    const table = placeTable();
    const region = table.regions[table.region[row]];
    const isCity = row < table.cityCount;
    return {
        id: String(table.id[row]),
        kind: isCity ? 'city' : 'region',
        name: table.name[row],
        region: isCity ? region.name : null,
        countryCode: region.countryCode,
        lat: table.lat[row] / STEPS_PER_DEGREE,
        lng: table.lng[row] / STEPS_PER_DEGREE,
        timeZone: table.timeZones[table.timeZone[row]],
        population: table.population[row],
    };
}

/** Undefined for an unknown id. A region has the point, zone and population of its largest city. */
export function getPlace(id) {
    // A city's id is its GeoNames number, a region's a code such as KE.22.
    const row = placeTable().id.indexOf(Number(id) || id);
    return row < 0 ? undefined : placeAt(row);
}

/** The nearest city. It looks north and south until latitude alone rules out a nearer one. */
export function nearestPlace({ lat, lng }) {
    const { lat: lats, lng: lngs, cityCount } = placeTable();
    const step = lat * STEPS_PER_DEGREE;
    const gapTo = (row) => (row >= 0 && row < cityCount ? Math.abs(lats[row] - step) : Infinity);
    let north = firstAtLeast(lats, step, cityCount);
    let south = north - 1;
    let nearestRow;
    let nearestKm = Infinity;
    for (;;) {
        const row = gapTo(north) < gapTo(south) ? north++ : south--;
        if (gapTo(row) * KM_PER_STEP >= nearestKm) return placeAt(nearestRow);
        const km = haversineKm(
            lat,
            lng,
            lats[row] / STEPS_PER_DEGREE,
            lngs[row] / STEPS_PER_DEGREE,
        );
        if (km < nearestKm) [nearestRow, nearestKm] = [row, km];
    }
}

/** Every city of at least this population, largest first. */
export function citiesAbove(minimum) {
    const { population, cityCount } = placeTable();
    const cities = [];
    for (let row = 0; row < cityCount; row++) {
        if (population[row] >= minimum) cities.push(placeAt(row));
    }
    return cities.sort((a, b) => b.population - a.population);
}
