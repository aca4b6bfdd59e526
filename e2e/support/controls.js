import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const byRole = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const textbox = byRole('textbox');
export const checkbox = byRole('checkbox');
export const radio = byRole('radio');
export const toggle = byRole('switch');
export const heading = byRole('heading');

/** Matches the start of the name, since a tab's name also tells its unread count. */
export const tab = (scope, name) => scope.getByRole('tab', { name: new RegExp(`^${name}`) });

/** Screens under the open one stay in the page, hidden. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

export async function expectAccessible(page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    expect(
        serious.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 200))}`),
    ).toEqual([]);
}
