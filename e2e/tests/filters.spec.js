import { button, checkbox, expectAccessible, radio, shown, textbox } from '../support/controls.js';
import { applyButton, applyFilters, openFilters, slider } from '../support/filters.js';
import { NAIROBI, expect, test } from '../support/fixtures.js';
import {
    addExpert,
    cameraOf,
    drag,
    expectCount,
    listedNames,
    mapPath,
    mapReady,
    openList,
    pin,
} from '../support/map.js';

const kes = (priceMin, priceMax) => ({ priceMin, priceMax, currency: 'KES' });

/** Three experts in view of a client, and one 12 km away. */
async function openMarket({ server, open }, filters) {
    await Promise.all([
        addExpert(server, 'Baraka', {
            north: 1,
            categories: ['trades'],
            titles: ['Plumber'],
            yearsExperience: 2,
            ...kes(500, 900),
        }),
        addExpert(server, 'Neema', {
            east: 1,
            categories: ['legal'],
            yearsExperience: 8,
            ...kes(5000, 9000),
        }),
        addExpert(server, 'Omari', { east: -1, categories: ['trades'] }),
        addExpert(server, 'Zuri', { north: 12, categories: ['design'] }),
    ]);
    const page = await open(await server.signUp(), { path: mapPath(NAIROBI, 12.5, filters) });
    await mapReady(page);
    return page;
}

test('acceptance 3: a minimum of 5 years lists only the 8-year expert', async ({
    server,
    open,
}) => {
    const page = await openMarket({ server, open });
    const sheet = await openFilters(page);
    await expect(applyButton(sheet)).toHaveText('Show 3 experts');
    await expectAccessible(page);
    await radio(sheet, '5+ years, 1').click();
    await expect(applyButton(sheet)).toHaveText('Show 1 expert');
    await applyFilters(sheet);
    await expect(page.getByTestId('filter-dot')).toBeVisible();
    await expect(pin(page, 'Baraka')).toHaveCount(0);
    await openList(page);
    await expect.poll(() => listedNames(page)).toEqual(['Neema']);

    await button(page, 'Remove 5+ years').click();
    await expectCount(page, 3);
    await expect(page.getByTestId('filter-dot')).toBeHidden();
});

test('counts are live, Reset clears, and dismissing discards the draft', async ({
    server,
    open,
}) => {
    const page = await openMarket({ server, open });
    let sheet = await openFilters(page);
    await checkbox(sheet, 'Trades, 2').click();
    await checkbox(sheet, 'Legal, 1').click();
    await addExpert(server, 'Pendo', { north: -1, categories: ['trades'] });
    await expect(checkbox(sheet, 'Trades, 3')).toBeChecked();
    await radio(sheet, 'Rated 4+, 0').click();
    await expect(applyButton(sheet)).toHaveText('No match. See options');
    await button(sheet, 'Reset').click();
    await expect(applyButton(sheet)).toHaveText('Show 4 experts');

    for (const [way, dismiss] of Object.entries({
        button: () => button(sheet, 'Close').click(),
        key: () => page.keyboard.press('Escape'),
        outside: () => page.mouse.click(100, 20),
        drag: () => drag(page, sheet.getByTestId('filter-handle'), { y: 550 }),
    })) {
        await checkbox(sheet, 'Legal, 1').check();
        await dismiss();
        await expect(sheet, way).toBeHidden();
        sheet = await openFilters(page);
        await expect(checkbox(sheet, 'Legal, 1')).not.toBeChecked();
    }
});

test('the price follows thumbs, keys and typed amounts in any currency', async ({
    server,
    open,
}) => {
    const page = await openMarket({ server, open });
    const sheet = await openFilters(page);
    const [minimum, maximum] = [textbox(sheet, 'Minimum'), textbox(sheet, 'Maximum')];
    await expect(sheet.getByTestId('price-bar')).toHaveCount(2);

    await maximum.scrollIntoViewIfNeeded();
    await drag(page, slider(sheet, 'Highest amount'), { x: -200 });
    await expect(maximum).toHaveValue(/^\d{4}$/);
    await slider(sheet, 'Highest amount').press('End');
    await expect(maximum).toHaveValue('');

    await minimum.fill('KSh 2,000/=');
    await expect(applyButton(sheet)).toHaveText('Show 1 expert');
    await slider(sheet, 'Lowest amount').press('ArrowRight');
    await expect(slider(sheet, 'Lowest amount')).toHaveAttribute('aria-valuetext', /3,000/);
    await expect(minimum).toHaveValue('3000');

    await maximum.fill('20');
    await applyButton(sheet).click();
    await expect(shown(sheet, 'The minimum is above the maximum.')).toBeVisible();
    await minimum.fill('-5');
    await applyButton(sheet).click();
    await expect(shown(sheet, 'An amount cannot be below zero.')).toBeVisible();

    await minimum.fill('');
    await button(sheet, 'Currency: KES').click();
    await radio(page, 'USD').click();
    await expect(applyButton(sheet)).toHaveText('Show 1 expert');
    await checkbox(sheet, 'Also with no price, 1').click();
    await applyFilters(sheet);
    await expectCount(page, 2);
    await expect(button(page, 'Remove Up to $20 or no price')).toBeVisible();
});

test('a distance counts and shows its whole circle', async ({ server, open }) => {
    const page = await openMarket({ server, open });
    const sheet = await openFilters(page);
    const distance = slider(sheet, 'Distance');
    await expect(distance).toHaveAttribute('aria-valuetext', 'Any');
    for (const key of ['Home', 'PageUp', 'ArrowRight', 'ArrowRight']) await distance.press(key);
    await expect(distance).toHaveAttribute('aria-valuetext', /Within 15\skm/);
    await expect(applyButton(sheet)).toHaveText('Show 4 experts');
    await applyFilters(sheet);
    await expectCount(page, 4);
    await expect(pin(page, 'Zuri')).toBeInViewport();
});

test('an empty result offers counted ways out', async ({ server, open }) => {
    const page = await openMarket({ server, open }, { category: 'design', distance: 5 });
    await expect(button(page, '3 in other categories')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Nearest match is 12\skm away/ })).toBeVisible();
    await page.getByRole('button', { name: /^1 within 15\skm/ }).click();
    await expect(pin(page, 'Zuri')).toBeInViewport();

    await page.goto(mapPath(NAIROBI, 12.5, { priceMax: 100 }));
    await button(page, '1 with no price listed').click();
    await expect(pin(page, 'Omari')).toBeVisible();
    await checkbox(page, 'Verified only').click();
    await button(page, 'Reset filters').click();
    await expectCount(page, 3);
});

test('offline, the sheet counts saved experts and places need a connection', async ({
    server,
    open,
}) => {
    const page = await openMarket({ server, open });
    await expectCount(page, 3);
    await page.context().setOffline(true);
    const sheet = await openFilters(page);
    await checkbox(sheet, 'Trades, 2').click();
    await expect(applyButton(sheet)).toHaveText('Show 2 saved experts');
    await applyFilters(sheet);
    await expect(pin(page, 'Neema')).toHaveCount(0);
    await button(page, 'Trade, name or place').click();
    await expect(shown(page, /Places need a connection/)).toBeVisible();
});

test('the search bar finds words, categories and places, and remembers', async ({
    server,
    open,
}) => {
    const page = await openMarket({ server, open });
    const panel = page.getByRole('dialog', { name: 'Search' });
    const box = textbox(panel, 'Trade, name or place');
    async function type(words) {
        await button(page, 'Trade, name or place').click();
        await box.fill(words);
    }

    await type('leg');
    await page.mouse.click(200, 700);
    await expect(panel).toBeHidden();

    await type('p');
    await expect(shown(panel, 'Type at least 2 letters.')).toBeVisible();
    await box.fill('zzqqxxjj');
    await expect(shown(panel, 'No category or place has that name.')).toBeVisible();
    await box.fill('PLOMBIER');
    await box.press('Enter');
    await expectCount(page, 1);
    await button(page, 'Clear search').click();
    await expectCount(page, 3);

    await type('');
    await expect(button(panel, 'PLOMBIER')).toBeVisible();
    await expectAccessible(page);
    await box.fill('leg');
    await button(panel, 'Legal').click();
    await expectCount(page, 1);

    await type('mombassa');
    await panel
        .getByRole('button', { name: /^Mombasa, .*Kenya/ })
        .first()
        .click();
    await expect.poll(() => cameraOf(page).lng).toBeCloseTo(39.66, 1);
    await expect(button(page, 'Nairobi. Change your location')).toBeVisible();

    await type('douala');
    await box.press('Enter');
    await button(page, 'Go to Douala, Cameroon').click();
    await expect.poll(() => cameraOf(page).lng).toBeCloseTo(9.7, 1);
});
