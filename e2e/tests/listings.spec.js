import { PLACE_IDS, applyTo, postItem, postJob } from '../../server/src/testing/listings.js';
import { PDF, makePhoto } from '../../server/src/testing/media.js';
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
import { chooseFile, choosePhoto } from '../support/files.js';
import { applyFilters, openFilters } from '../support/filters.js';
import { expect, test } from '../support/fixtures.js';

const listing = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });
const group = (page, name) => page.getByRole('group', { name, exact: true });
const dialog = (page) => page.getByRole('dialog').or(page.getByRole('alertdialog')).last();

const signUpPair = (server) =>
    Promise.all(['Neema', 'Juma'].map((name) => server.signUp({ name })));

test('acceptance 5: applying tells the poster, shows as submitted, and works once', async ({
    server,
    open,
}) => {
    const [poster, seeker] = await signUpPair(server);
    const posting = await open(poster, { path: '/boards?board=jobsLocal' });
    await button(posting, 'Post a job').click();
    await textbox(posting, 'Title').fill('Rewire a shop');
    await textbox(posting, 'Description').fill('Two rooms and a meter board.');
    await radio(posting, 'Trades').click();
    await toggle(posting, 'Can be done remotely').click();
    await textbox(posting, 'Pay from').fill('15 000');
    await posting.getByLabel('Deadline (optional)').pressSequentially('03');
    await button(posting, 'Publish').click();
    await expect(shown(posting, 'This is not valid.')).toBeVisible();
    await posting.getByLabel('Deadline (optional)').fill('2099-03-01');
    await expectAccessible(posting);
    await button(posting, 'Publish').click();
    await expect(shown(posting, 'Apply by 1 Mar 2099')).toBeVisible();

    const page = await open(seeker, { path: '/boards' });
    await tab(page, 'Jobs Local').click();
    await expect(listing(page, 'Rewire a shop')).toContainText('Remote');
    await listing(page, 'Rewire a shop').click();
    await button(page, 'Apply').click();
    await textbox(page, 'Cover note').fill('I can start on Monday.');
    await chooseFile(button(page, 'Choose a document'), 'cv.pdf', 'application/pdf', PDF);
    await button(page, 'Send application').click();
    await expect(shown(page, 'You applied. Status: Submitted')).toBeVisible();
    await expect(button(page, 'Apply')).toBeHidden();
    await expectAccessible(page);

    await button(posting, 'Applicants (1)').click();
    await expect(group(posting, 'Juma')).toContainText('Submitted');
    await expect(group(posting, 'Juma')).toContainText('cv.pdf');
    await posting.goto('/notifications');
    await posting.getByRole('button', { name: /Juma/ }).click();
    await expect(group(posting, 'Juma')).toContainText('I can start on Monday.');

    await page.goto(`${new URL(page.url()).pathname}/apply`);
    await button(page, 'Send application').click();
    await expect(shown(page, 'You have already applied for this job.')).toBeVisible();
});

test('acceptance 6: shortlisting reaches the applicant as a push and a new state', async ({
    server,
    open,
}) => {
    const [poster, seeker] = await signUpPair(server);
    const job = await postJob(poster);
    const application = await applyTo(seeker, job);
    const page = await open(seeker, { path: '/applications' });
    await expect(listing(page, job.title)).toContainText('Submitted');

    const deciding = await open(poster, { path: '/jobs/mine' });
    await listing(deciding, job.title).click();
    await button(deciding, 'Applicants (1)').click();
    await expectAccessible(deciding);
    await button(group(deciding, 'Juma'), 'Set status').click();
    await radio(deciding, 'Shortlisted').click();

    await page.getByRole('button', { name: /shortlisted/i }).click();
    await expect(page).toHaveURL(`/applications/${application.id}`);
    await expect(group(page, job.title)).toContainText('Shortlisted');
    await expect(group(deciding, 'Juma')).toContainText('Shortlisted');

    await button(page, 'Withdraw').click();
    await button(dialog(page), 'Withdraw').click();
    await expect(group(page, job.title)).toContainText('Withdrawn');

    await button(deciding, 'Back').click();
    await button(deciding, 'Edit job').click();
    await toggle(deciding, 'Open for applications').click();
    await expect(toggle(deciding, 'Open for applications')).not.toBeChecked();
    await textbox(deciding, 'Title').fill('Never saved');
    await button(deciding, 'Delete job').click();
    await button(dialog(deciding), 'Delete').click();
    await expect(tab(deciding, 'Boards')).toBeVisible();
    await page.goto('/applications');
    await expect(listing(page, job.title)).toContainText('Job removed');
});

test('acceptance 11: Experts Global lists an expert in another country', async ({
    server,
    open,
}) => {
    const inParis = { at: { lat: 48.857, lng: 2.352 }, expertMode: true };
    const profile = { titles: ['Électricienne'], categories: ['trades'] };
    await server.signUp({
        ...inParis,
        name: 'Camille',
        profile: { ...profile, globalVisible: true },
    });
    await server.signUp({ ...inParis, name: 'Odile', profile });
    const page = await open(await server.signUp());
    await tab(page, 'Boards').click();
    await expect(listing(page, 'Camille')).toContainText('Paris');
    await expect(listing(page, 'Odile')).toBeHidden();
    await expectAccessible(page);

    await textbox(page, 'Search').fill('plumber');
    await expect(shown(page, 'Nothing matches yet')).toBeVisible();
    await button(page, 'Reset filters').click();
    await expect(listing(page, 'Camille')).toBeVisible();
});

test('an item is posted with photos, found, asked about, then hidden', async ({ server, open }) => {
    const seller = await open(await server.signUp({ name: 'Neema' }), { path: '/showcase/mine' });
    await button(seller, 'Post an item').click();
    await textbox(seller, 'Title').fill('Tabouret en chêne');
    await textbox(seller, 'Description').fill('Made by hand.');
    await radio(seller, 'Creative').click();
    await textbox(seller, 'Price (optional)').fill('2500');
    await button(seller, 'Publish').click();
    await expect(shown(seller, 'Choose at least 1.')).toBeVisible();
    for (const number of [1, 2]) {
        await choosePhoto(button(seller, 'Choose a photo'), await makePhoto());
        await expect(button(seller, `Remove photo ${number}`)).toBeVisible();
    }
    await button(seller, 'Publish').click();
    await expect(heading(seller, 'Tabouret en chêne')).toBeVisible();

    const buyer = await open(await server.signUp(), { path: '/boards?board=showcase' });
    await textbox(buyer, 'Search').fill('CHENE');
    await listing(buyer, 'Tabouret en chêne').click();
    await radio(buyer, 'Photo 2 of 2').click();
    await expect(buyer.getByRole('img', { name: 'Photo 2 of 2' })).toHaveJSProperty(
        'naturalWidth',
        64,
    );
    await expectAccessible(buyer);
    await button(buyer, 'Open photo').click();
    const enlarged = dialog(buyer).getByRole('img', { name: 'Photo 2 of 2' });
    const widthShown = async () => (await enlarged.boundingBox()).width;
    await expect(async () => {
        await buyer.mouse.dblclick(200, 400, { delay: 30 });
        await expect.poll(widthShown, { timeout: 3000 }).toBeGreaterThan(900);
    }).toPass();
    await button(buyer, 'Close').click();
    await button(buyer, 'Message seller').click();
    await expect(buyer).toHaveURL(/\/conversations\//);

    await button(seller, 'Edit item').click();
    await toggle(seller, 'Shown in the Showcase').click();
    await button(seller, 'Back').click();
    await expect(shown(seller, 'Hidden: only you can see this item.')).toBeVisible();
    await buyer.goto('/boards?board=showcase');
    await expect(shown(buyer, 'Nothing matches yet')).toBeVisible();
});

test('boards are filtered, and what was read stays readable offline', async ({ server, open }) => {
    const poster = await server.signUp();
    await postJob(poster);
    await postJob(poster, { title: 'Review a lease', category: 'legal', placeId: PLACE_IDS.paris });
    await postItem(poster);
    const page = await open(await server.signUp(), { path: '/boards?board=jobsGlobal' });
    await expect(listing(page, 'Rewire a shop')).toBeVisible();
    const sheet = await openFilters(page);
    await checkbox(sheet, 'Legal').click();
    await applyFilters(sheet);
    await expect(listing(page, 'Rewire a shop')).toBeHidden();
    await listing(page, 'Review a lease').click();
    await expect(button(page, 'Apply')).toBeEnabled();
    await button(page, 'Back').click();

    // The page itself still loads, as an installed app does, and must draw from the device alone.
    await page.route('**/api/**', (route) => route.abort());
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await page.reload();
    await expect(listing(page, 'Rewire a shop')).toBeVisible();
    await expect(shown(page, 'You are offline')).toBeVisible();
    await listing(page, 'Review a lease').click();
    await expect(button(page, 'Apply')).toBeDisabled();
    await button(page, 'Back').click();
    // This one was never opened, so the board's copy is all that there is.
    await listing(page, 'Rewire a shop').click();
    await expect(shown(page, 'Two rooms and a new meter board.')).toBeVisible();
    await button(page, 'Back').click();
    await tab(page, 'Showcase').click();
    await expect(button(page, 'Try again')).toBeVisible();
    await page.unroute('**/api/**');
    await button(page, 'Try again').click();
    await expect(listing(page, 'Oak stool')).toBeVisible();
});
