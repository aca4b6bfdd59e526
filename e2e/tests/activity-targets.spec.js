import { applyTo, postJob } from '../../server/src/testing/listings.js';
import { button, shown } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';

test('a review, an application and its new state each open their target', async ({
    server,
    open,
}) => {
    const amina = await server.signUp({ name: 'Amina' });
    const [reviewer, applicant, poster] = await Promise.all(
        ['Rehema', 'Achieng', 'Pendo'].map((name) => server.signUp({ name })),
    );
    await reviewer.post('/reviews', { revieweeId: amina.id, stars: 5, text: 'Tidy work.' });
    await applyTo(applicant, await postJob(amina), { note: 'Ready now.' });
    const { id } = await applyTo(amina, await postJob(poster), { note: 'I can help.' });
    await poster.patch(`/applications/${id}`, { state: 'shortlisted' });

    const page = await open(amina, { path: '/notifications' });
    for (const [name, text] of [
        [/Rehema/, 'Tidy work.'],
        [/Achieng/, 'Ready now.'],
        [/Pendo/, 'I can help.'],
    ]) {
        await page.getByRole('button', { name }).click();
        await expect(shown(page, text)).toBeVisible();
        await button(page, 'Back').click();
    }
});
