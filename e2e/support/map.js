import { expect } from '@playwright/test';
import { NAIROBI } from '../../server/src/testing/client.js';

const KM_PER_DEGREE = 111.195;

export const kmFrom = ({ lat, lng }, { north = 0, east = 0 }) => ({
    lat: lat + north / KM_PER_DEGREE,
    lng: lng + east / KM_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
});

/** An expert on the map, with an exact pin `north` and `east` kilometres from Nairobi's centre. */
export const addExpert = (server, name, { north, east, ...profile } = {}) =>
    server.signUp({
        name,
        at: kmFrom(NAIROBI, { north, east }),
        profile: { exactPin: true, ...profile },
        expertMode: true,
    });

export const mapPath = ({ lat, lng }, zoom, filters) =>
    `/?${new URLSearchParams({ at: [lat, lng, zoom].join(), ...filters })}`;

export function cameraOf(page) {
    const at = new URL(page.url()).searchParams.get('at') ?? '';
    const [lat, lng, zoom] = at.split(',').map(Number);
    return { lat, lng, zoom };
}

const markers = (page) => page.locator('button.map-marker:not([inert])');
const CLUSTER = '[aria-label^="Group of"]';

export const clusters = (page) => markers(page).and(page.locator(CLUSTER));
export const pins = (page) => markers(page).and(page.locator(`:not(${CLUSTER})`));
export const pin = (page, name) => markers(page).and(page.getByLabel(name));
export const preview = (page) => page.getByRole('region', { name: 'Selected expert' });
export const list = (page) => page.getByRole('region', { name: 'Experts in view' });
export const mapStatus = (page) => page.getByTestId('map-status');

export async function mapReady(page) {
    await expect(mapStatus(page)).toHaveText('Live');
    await expect(canvas(page)).toBeAttached();
}

export const expectCount = (page, count) =>
    expect(page.getByTestId('map-count')).toHaveText(
        count === 0 ? 'No experts here' : `${count} ${count === 1 ? 'expert' : 'experts'} here`,
    );

export async function openList(page) {
    await page.getByRole('button', { name: /Show the list$/ }).click();
    return list(page);
}

/** The names on the open list, in order. A card's label starts with its name. */
export const listedNames = (page) =>
    list(page)
        .getByTestId('expert-card')
        .evaluateAll((cards) => cards.map((card) => card.ariaLabel.split(', ')[0]));

/** Drags with the mouse from the middle of `target`. */
export async function drag(page, target, { x = 0, y = 0 }) {
    const box = await target.boundingBox();
    const from = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(from.x + x, from.y + y, { steps: 10 });
    await page.mouse.up();
}

export const canvas = (page) => page.locator('canvas.maplibregl-canvas');
