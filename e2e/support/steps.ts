import { expect, type Locator, type Page } from '@playwright/test';

export const button = (page: Page | Locator, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const cards = (page: Page) => page.getByTestId('card').filter({ visible: true });
export const card = (page: Page, text: string) => cards(page).filter({ hasText: text });
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Launches a fresh install and gets past Welcome. */
export async function start(page: Page) {
  await page.goto('/');
  await button(page, 'Start').click();
  await expect(button(page, 'Paste URLs')).toBeVisible();
}

/** Saves links from Home's Add URLs sheet. */
export async function paste(page: Page, ...lines: string[]) {
  await button(page, 'Add URLs').click();
  await field(page, 'Links').fill(lines.join('\n'));
  await button(page, 'Save').click();
  await expect(field(page, 'Links')).toBeHidden();
}

/** Shares a link as the browser's share menu would, and agrees to save it. */
export async function share(page: Page, url: string, text = '') {
  await page.goto(`/share?${new URLSearchParams({ url, text })}`);
  await button(page, 'Save').click();
}

/** A link that becomes a named pin with no request. */
export const mapLink = (name: string, lat: number, lng: number) =>
  `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeURIComponent(name)}`;

/** Moves the clock past the end of the trial and launches again. */
export async function endTrial(page: Page) {
  await page.clock.setSystemTime(Date.now() + 31 * 86_400_000);
  await page.goto('/');
  await expect(shown(page, 'Free plan')).toBeVisible();
}
