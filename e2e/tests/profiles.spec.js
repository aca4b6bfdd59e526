import { isOnBoard } from '../../server/src/testing/listings.js';
import { makePhoto } from '../../server/src/testing/media.js';
import {
    button,
    checkbox,
    expectAccessible,
    heading,
    radio,
    shown,
    tab,
    textbox,
    toggle,
} from '../support/controls.js';
import { choosePhoto } from '../support/files.js';
import { NAIROBI, expect, test } from '../support/fixtures.js';

async function fillIn(page, values) {
    for (const [label, typed] of Object.entries(values)) await textbox(page, label).fill(typed);
}

async function save(page) {
    await button(page, 'Save').click();
    await expect(page).toHaveURL(/\/me$/);
}

test('acceptance 10: a third review of 3 stars makes the average 3.0 of 3', async ({
    server,
    open,
}) => {
    const expert = await server.signUp({ name: 'Baraka' });
    for (const stars of [4, 2])
        await (await server.signUp()).post('/reviews', { revieweeId: expert.id, stars });
    const page = await open(await server.signUp(), { path: `/profiles/${expert.id}?tab=reviews` });
    const rated = (name) => page.getByRole('img', { name: `Rated ${name}` });

    await button(page, 'Review').click();
    await radio(page, '3 stars').click();
    await textbox(page, 'How did it go? (optional)').fill('Came the same evening.');
    await button(page, 'Save').click();
    await expect(rated('3.0 out of 5, 3 reviews')).toBeVisible();
    await expect(shown(page, 'Came the same evening.')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'My review').click();
    await radio(page, '5 stars').click();
    await button(page, 'Save').click();
    await expect(rated('3.7 out of 5, 3 reviews')).toBeVisible();

    await button(page, 'My review').click();
    await button(page, 'Delete review').click();
    await button(page, 'Delete').click();
    await expect(rated('3.0 out of 5, 2 reviews')).toBeVisible();
});

test('an expert fills in a whole profile, and a client reads it', async ({ server, open }) => {
    const expert = await server.signUp({ name: 'Baraka' });
    const page = await open(expert, { path: '/me' });
    await button(page, 'Edit profile').click();
    await checkbox(page, 'Trades').click();
    await fillIn(page, {
        'Title 1': 'Electrician',
        'About you': 'Homes and shops.',
        'Years of experience': '8',
        'Lowest price': 'KSh 2,000/=',
        'Highest price': '500',
    });
    await button(page, 'Save').click();
    await expect(shown(page, 'The minimum is above the maximum.')).toBeVisible();
    await fillIn(page, { 'Highest price': '5 000' });
    await save(page);

    await button(page, 'Services').click();
    await button(page, 'Add a service').click();
    await fillIn(page, { Name: 'Rewiring', 'Price in KES': '1,500' });
    await save(page);

    await button(page, 'Credentials').click();
    await button(page, 'Add a credential').click();
    await fillIn(page, {
        'Qualification or licence': 'Class B',
        'Issued by': 'Energy board',
        Year: '2019',
    });
    await save(page);

    await button(page, 'Portfolio').click();
    for (const number of [1, 2]) {
        await choosePhoto(button(page, 'Choose a photo'), await makePhoto());
        await fillIn(page, { [`Caption of photo ${number}`]: `Job ${number}` });
    }
    await save(page);

    const client = await open(await server.signUp(), { path: `/profiles/${expert.id}` });
    await expect(heading(client, 'Baraka')).toBeVisible();
    for (const text of ['Electrician', '8 years', /KES.2,000–5,000/, 'Rewiring', /KES.1,500/]) {
        await expect(shown(client, text)).toBeVisible();
    }
    await tab(client, 'Credentials').click();
    await expect(shown(client, 'Energy board · 2019')).toBeVisible();
    await tab(client, 'Portfolio').click();
    await expect(shown(client, 'Job 1')).toBeVisible();
    await button(client, 'Next photo').click();
    await expect(shown(client, 'Job 2')).toBeVisible();
});

test('the Global and Exact pin switches show only what the server has saved', async ({
    server,
    open,
}) => {
    const expert = await server.signUp({ name: 'Baraka', expertMode: true });
    const client = await server.signUp();
    const page = await open(expert, { path: '/me' });
    const [global, exact] = ['Global profile', 'Exact pin'].map((name) => toggle(page, name));
    const publicPoint = async () => (await expert.get('/me')).publicPoint;

    await global.click();
    await expect(global).toBeChecked();
    await expect.poll(() => isOnBoard(client, 'expertsGlobal', expert)).toBe(true);

    await exact.click();
    await button(page, 'Cancel').click();
    expect(await publicPoint()).not.toEqual(NAIROBI);
    await exact.click();
    await button(page, 'Turn on').click();
    await expect(exact).toBeChecked();
    expect(await publicPoint()).toEqual(NAIROBI);

    await page.context().setOffline(true);
    await exact.click();
    await expect(shown(page, 'No connection.')).toBeVisible();
    await expect(exact).toBeChecked();
    await page.context().setOffline(false);
    await exact.click();
    await expect(exact).not.toBeChecked();
    expect(await publicPoint()).not.toEqual(NAIROBI);
});
