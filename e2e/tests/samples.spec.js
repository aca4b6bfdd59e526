import path from 'node:path';
import { expect, test } from '../support/fixtures.js';
import { clusters, mapReady, pins } from '../support/map.js';

const LABEL = 'Sample world: these people are invented';

test('a real server shows no sample label and no one-tap accounts', async ({ open }) => {
    const page = await open(null);
    await page.reload({ waitUntil: 'networkidle' });
    await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
    await expect(page.getByText(/sample/i)).toHaveCount(0);
});

test.describe('the sample world', () => {
    test.use({ script: path.resolve(import.meta.dirname, '../../scripts/serve-samples.js') });

    test('is labelled, and one tap signs in even after a restart', async ({ open, server }) => {
        const page = await open(null);
        await expect(page.getByText(LABEL)).toBeVisible();
        const client = page.getByRole('button', { name: 'Client, Amina Otieno' });
        await expect(client).toBeVisible();

        await server.stop();
        await server.start();
        await client.click();
        await mapReady(page);
        await expect(page.getByText(LABEL)).toBeVisible();

        const count = page.getByTestId('map-count');
        await expect(count).toHaveText(/^\d{2,} experts here$/);
        await expect(count, 'experts come and go').not.toHaveText(await count.innerText(), {
            timeout: 90_000,
        });
    });

    test('has pins for a newcomer in any city', async ({ open, server }) => {
        const newcomer = await server.signUp({ at: null });
        const [city] = (await newcomer.get('/places', { q: 'Reykjavik' })).items;
        await newcomer.put('/me/location', { mode: 'manual', placeId: city.id });
        const page = await open(newcomer);
        await mapReady(page);
        await expect(pins(page).or(clusters(page)).nth(3)).toBeVisible();
    });
});
