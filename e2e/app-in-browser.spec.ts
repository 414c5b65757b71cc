// What the screens make of the browser host. host.spec.ts tests the host alone.
import type { Page } from '@playwright/test';
import { untilCached } from './support/bare-host/fixtures';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByText('Saved 1')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await button(page, 'Start').click();
  await expect(button(page, 'Paste URLs')).toBeVisible();
});

test('a second tab takes over, and the first says so and can take it back', async ({ page, context }) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(button(second, 'Paste URLs')).toBeVisible();
  await expect(page.getByText('Open in another tab')).toBeVisible();

  await page.getByRole('button').click();
  await expect(button(page, 'Paste URLs')).toBeVisible();
  await expect(second.getByText('Open in another tab')).toBeVisible();
});

test('a share opened in a new tab is saved in the open one', async ({ page, context, samples }) => {
  await (await context.newPage()).goto(`/share?url=${samples.restaurant}`);
  await save(page);
});

test('a link saved with the server stopped is fetched when it is back', async ({ page, server, samples }) => {
  await untilCached(page);
  await server.stop();
  await page.goto(`/share?url=${samples.restaurant}`);
  await save(page);
  await server.restart();
  await expect(page.getByText('Menya Akari').last()).toBeVisible();
});
