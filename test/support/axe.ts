import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';

const AXE_SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  // Every rule still runs. This only skips describing the elements that pass.
  resultTypes: ['violations'],
};

/** Asserts that axe finds no WCAG 2.2 A or AA violation on `page`. */
export async function expectAccessible(page) {
  // The Content Security Policy would block a script tag.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE_SOURCE);

  const violations = await page.evaluate(async (options) => {
    const results = await window.axe.run(options);
    return results.violations.map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }));
  }, AXE_OPTIONS);

  expect(violations).toEqual([]);
}
