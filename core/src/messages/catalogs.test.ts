import { describe, expect, test } from 'vitest';
import { ar } from './ar';
import { en } from './en';
import { tr } from './tr';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenCatalog(node, prefix = '') {
  const entries = Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : [...flattenCatalog(value, `${prefix}${key}.`)],
  );
  return new Map(entries);
}

function listPlaceholders(key, text) {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]);
  // These forms may spell their number as a word.
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return [...new Set(names)]
    .filter((name) => !(isCountOptional && name === 'count'))
    .sort()
    .join();
}

const english = flattenCatalog(en);

describe.each(Object.entries({ en, tr, ar }))('the %s catalog', (locale, catalog) => {
  const messages = flattenCatalog(catalog);

  test('has every message, in every plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap((key) =>
      key.endsWith('_other')
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );

    expect(expectedKeys.filter((key) => !messages.get(key)?.trim())).toEqual([]);
  });

  test('has the placeholders of the English messages', () => {
    const mismatches = [...messages].filter(([key, text]) => {
      const source = english.get(key.replace(PLURAL_SUFFIX, '_other')) ?? english.get(key);
      return listPlaceholders(key, text) !== listPlaceholders(key, source);
    });

    expect(mismatches).toEqual([]);
  });
});

describe.each(Object.entries({ tr, ar }))('the %s translation', (_locale, catalog) => {
  const messages = [...flattenCatalog(catalog)];

  test('leaves no English phrase as it is', () => {
    const untranslated = messages.filter(
      ([key, text]) => text === english.get(key) && /[a-z]+ [a-z]+/.test(text),
    );

    expect(untranslated).toEqual([]);
  });

  test('never calls the fruit a calendar date', () => {
    const fruitMessages = messages.filter(([key]) =>
      /\bdates\b/i.test(english.get(key.replace(PLURAL_SUFFIX, '_other'))),
    );

    expect(fruitMessages.length).toBeGreaterThan(0);
    expect(fruitMessages.filter(([, text]) => /tarih|تاريخ|تواريخ/i.test(text))).toEqual([]);
  });
});
