import { expect } from '@playwright/test';

const filterButton = (page) => page.getByRole('button', { name: /^Filters/ });
export const applyButton = (sheet) => sheet.getByTestId('apply-filters');
export const slider = (sheet, name) => sheet.getByRole('slider', { name });

/** Gives the sheet's locator, once it has come to rest. */
export async function openFilters(page) {
    await filterButton(page).click();
    const sheet = page.getByRole('dialog', { name: 'Filters' });
    await expect(applyButton(sheet)).toBeInViewport({ ratio: 1 });
    await applyButton(sheet).click({ trial: true });
    return sheet;
}

export async function applyFilters(sheet) {
    await applyButton(sheet).click();
    await expect(sheet).toBeHidden();
}
