import { applyTo, postItem, postJob } from '../../server/src/testing/listings.js';
import { uploadDocument } from '../../server/src/testing/media.js';
import { button, shown, textbox, toggle } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';

for (const { noun, post, path, listed, closed } of [
    {
        noun: 'job',
        post: postJob,
        path: '/jobs',
        listed: 'Open for applications',
        closed: 'closed',
    },
    {
        noun: 'item',
        post: postItem,
        path: '/showcase',
        listed: 'Shown in the Showcase',
        closed: 'hidden',
    },
]) {
    test(`an owner edits, unlists and deletes their ${noun}`, async ({ server, open }) => {
        const owner = await server.signUp();
        const { id, title } = await post(owner);
        const page = await open(owner, { path: '/me' });
        await button(page, `My ${noun}s`).click();
        await shown(page, title).click();
        await button(page, `Edit ${noun}`).click();
        await textbox(page, 'Title').fill('A better title');
        await button(page, 'Save').click();
        await expect(shown(page, 'A better title').first()).toBeVisible();

        await button(page, `Edit ${noun}`).click();
        await toggle(page, listed).click();
        await expect.poll(async () => (await owner.get(`${path}/${id}`)).state).toBe(closed);
        await button(page, `Delete ${noun}`).click();
        await button(page, 'Delete').click();
        await expect.poll(async () => (await owner.get(`/me${path}`)).items).toEqual([]);
    });
}

test('a poster opens an attachment, and its applicant withdraws', async ({ server, open }) => {
    const [poster, applicant] = [await server.signUp(), await server.signUp()];
    const job = await postJob(poster);
    const attachmentId = (await uploadDocument(applicant, 'application')).id;
    const { id } = await applyTo(applicant, job, { note: 'Ready now.', attachmentId });

    const desk = await open(poster, { path: `/jobs/${job.id}/applicants` });
    const download = desk.waitForEvent('download');
    await button(desk, 'document.pdf').click();
    expect((await download).suggestedFilename()).toBe('document.pdf');

    const page = await open(applicant, { path: '/boards?board=jobsLocal' });
    await button(page, 'My applications').click();
    await button(page, `${job.title}, Submitted`).click();
    await button(page, 'Withdraw').click();
    await button(page.getByRole('dialog'), 'Withdraw').click();
    await expect
        .poll(async () => (await poster.get(`/applications/${id}`)).state)
        .toBe('withdrawn');
});
