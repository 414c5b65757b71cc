import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { Page } from '@playwright/test';
import type { Ports } from '../../../src/core/ports';
import { expect, test as base } from '../fixtures';

declare global {
  const ports: Ports;
  function openHost(): Promise<void>;
}

/** Serves the host with no screens, from a folder that the test may change. */
export const test = base.extend<{ publishGazetteer(version: string): string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  dist: async ({}, use, testInfo) => {
    const dist = testInfo.outputPath('dist');
    cpSync('.cache/bare-host', join(dist, 'web'), { recursive: true });
    await use(dist);
    rmSync(dist, { recursive: true });
  },

  /** Serves a small place database that holds its own version, and returns its file. */
  publishGazetteer: ({ dist }, use) =>
    use((version) => {
      const folder = join(dist!, 'gazetteer');
      const file = join(folder, 'places.sqlite');
      rmSync(folder, { recursive: true, force: true });
      mkdirSync(folder);
      const database = new DatabaseSync(file);
      database.exec(`CREATE TABLE about AS SELECT '${version}' AS version, randomblob(400000) AS filler`);
      database.close();
      writeFileSync(join(folder, 'places.json'), JSON.stringify({ version }));
      return file;
    }),
});

export const expectState = (page: Page, state: 'open' | 'released' | 'share-handed-over') =>
  expect(page.locator('body')).toHaveText(state);

export async function open(page: Page, path = '/') {
  await page.goto(path);
  await expectState(page, 'open');
  return page;
}

export const sql = (page: Page, statement: string) => page.evaluate((text) => ports.database.execute(text), statement);

export const untilCached = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);
