import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}

const CONTROLS = 'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

export async function expectThumbSized(page: Page) {
  const small = await page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(
          (control) => `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`,
        ),
    );
  expect(small).toEqual([]);
}
