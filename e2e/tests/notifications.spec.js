import { applyTo, postJob } from '../../server/src/testing/listings.js';
import { button, expectAccessible, shown, tab } from '../support/controls.js';
import { expect, test } from '../support/fixtures.js';

test('the feed keeps what came while away, and pushes follow the switches', async ({
    server,
    open,
}) => {
    const poster = await server.signUp();
    const job = await postJob(poster, { title: 'Site electrician' });
    const applyAs = async (name) => applyTo(await server.signUp({ name }), job);
    const activity = (page) => tab(page, 'Activity');
    const banner = (page, name) => button(page, `${name}: Applied to “Site electrician”`);
    await applyAs('Amina');

    const page = await open(poster, { path: '/notifications' });
    await expect(activity(page)).toHaveAccessibleName('Activity, 1 unread');
    await expect(shown(page, 'Amina')).toBeVisible();
    await expectAccessible(page);

    await poster.put('/me/notification-settings', { muted: ['application'] });
    await applyAs('Baraka');
    await expect(activity(page)).toHaveAccessibleName('Activity, 2 unread');
    expect(await banner(page, 'Baraka').count()).toBe(0);
    await button(page, 'Mark all read').click();
    await expect(activity(page)).toHaveAccessibleName('Activity');

    await poster.put('/me/notification-settings', { muted: [] });
    await applyAs('Chiku');
    await banner(page, 'Chiku').click();
    await expect(page).toHaveURL(`/jobs/${job.id}/applicants`);
    await expect.poll(() => poster.get('/notifications/unread')).toEqual({ unreadCount: 0 });
});
