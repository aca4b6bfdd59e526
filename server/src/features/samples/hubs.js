import { getPlace } from '../places/index.js';
import { scatter } from './people.js';

const DISTRICT_KM = 0.9;

/** The busiest cities of the sample world. Experts gather round the points of real districts. */
export const HUBS = [
    {
        name: 'Nairobi',
        placeId: '184745',
        experts: 600,
        districts: [
            [-1.285, 36.823],
            [-1.267, 36.806],
            [-1.29, 36.785],
            [-1.275, 36.85],
            [-1.31, 36.835],
            [-1.28, 36.765],
            [-1.32, 36.71],
            [-1.22, 36.897],
            [-1.305, 36.9],
            [-1.26, 36.825],
        ],
    },
    {
        name: 'Dar es Salaam',
        placeId: '160263',
        experts: 350,
        districts: [
            [-6.825, 39.268],
            [-6.79, 39.252],
            [-6.78, 39.222],
            [-6.79, 39.205],
            [-6.86, 39.255],
            [-6.83, 39.225],
            [-6.808, 39.252],
        ],
    },
    {
        name: 'Douala',
        placeId: '2232593',
        experts: 300,
        districts: [
            [4.048, 9.708],
            [4.028, 9.708],
            [4.062, 9.72],
            [4.09, 9.745],
            [4.043, 9.743],
        ],
    },
    {
        name: 'Kinshasa',
        placeId: '2314302',
        experts: 300,
        districts: [
            [-4.322, 15.305],
            [-4.345, 15.285],
            [-4.365, 15.335],
            [-4.37, 15.255],
            [-4.395, 15.32],
        ],
    },
    {
        name: 'Paris',
        placeId: '2988507',
        experts: 350,
        districts: [
            [48.857, 2.352],
            [48.885, 2.345],
            [48.84, 2.3],
            [48.86, 2.385],
            [48.83, 2.355],
            [48.878, 2.305],
        ],
    },
];

export function spotInHub(random, { placeId, districts }) {
    const [lat, lng] = random.pick(districts);
    return { place: getPlace(placeId), point: scatter(random, { lat, lng }, DISTRICT_KM) };
}
