import { expect, it } from 'vitest';
import { createI18n } from '.';
import { catalogues } from './catalogues';

const flatten = (texts: object, prefix: string): [string, string][] =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[`${prefix}.${key}`, text]] : flatten(text, `${prefix}.${key}`),
  );

const variablesOf = (text = '') => [...new Set([...text.matchAll(/{{(\w+)/g)].map(([, name]) => name))].sort();

it('fills in the same values in both languages', () => {
  for (const [area, { en, ja }] of Object.entries(catalogues)) {
    const english = new Map(flatten(en, area));
    for (const [key, text] of flatten(ja, area))
      expect([key, variablesOf(text)]).toEqual([key, variablesOf(english.get(key))]);
  }
});

it("shows a user's text as it is, even if it looks like a template", () => {
  const name = '<b>&</b> {{count}} $t(common.save)';
  expect(createI18n('en').t('item.removeTag', { name })).toBe(`Remove tag ${name}`);
});
