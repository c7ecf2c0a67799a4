import { describe, expect, test } from 'vitest';
import { LOCALES } from '../locales';
import { ar } from './ar';
import { en } from './en';
import { tr } from './tr';

const TRANSLATIONS = { tr, ar };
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

function listKeysByEnglishText(text) {
  return [...english.keys()].filter((key) => english.get(key) === text);
}

test('these tests cover every locale', () => {
  expect(['en', ...Object.keys(TRANSLATIONS)]).toEqual(LOCALES);
});

// The catalog spreads these exports into one object, where a duplicate key would replace the first.
test.each(['Errors', 'Notices'])('no two topics export the same key in their %s', (suffix) => {
  const keys = Object.values(import.meta.glob('./en/*.ts', { eager: true }))
    .flatMap((topic) => Object.entries(topic))
    .filter(([exportName]) => exportName.endsWith(suffix))
    .flatMap(([, messages]) => Object.keys(messages));

  expect(keys.length).toBeGreaterThan(0);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('no Turkish placeholder has a suffix, whose vowels would depend on the value', () => {
  const suffixed = [...flattenCatalog(tr)].filter(([, text]) => /\}\}[’'”]?\p{Letter}/u.test(text));

  expect(suffixed).toEqual([]);
});

test.each([
  ['Arabic-Indic digits', /[٠-٩۰-۹]/],
  ['Latin commas, semicolons, question marks or quotation marks', /[,;?“”"]/],
])('no Arabic message has %s', (_description, pattern) => {
  const matches = [...flattenCatalog(ar)].filter(([, text]) => pattern.test(text));

  expect(matches).toEqual([]);
});

describe.each(Object.entries({ en, ...TRANSLATIONS }))('the %s catalog', (locale, catalog) => {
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

describe.each(Object.entries(TRANSLATIONS))('the %s translation', (_locale, catalog) => {
  const messages = [...flattenCatalog(catalog)];

  test('leaves no English phrase as it is', () => {
    const untranslated = messages.filter(
      ([key, text]) => text === english.get(key) && /[a-z]+ [a-z]+/.test(text),
    );

    expect(untranslated).toEqual([]);
  });

  test('quotes a button or screen by its translated label', () => {
    const translations = new Map(messages);
    const quotations = [...english]
      .flatMap(([key, text]) =>
        [...text.matchAll(/“(.+?)”/g)].map(([, label]) => ({ key, labelKeys: listKeysByEnglishText(label) })),
      )
      .filter(({ labelKeys }) => labelKeys.length > 0);
    const mismatches = quotations.filter(
      ({ key, labelKeys }) =>
        !labelKeys.some((labelKey) => translations.get(key).includes(translations.get(labelKey))),
    );

    expect(quotations.length).toBeGreaterThan(0);
    expect(mismatches).toEqual([]);
  });

  test('never calls the fruit a calendar date', () => {
    const fruitMessages = messages.filter(([key]) =>
      /\bdates\b/i.test(english.get(key.replace(PLURAL_SUFFIX, '_other'))),
    );

    expect(fruitMessages.length).toBeGreaterThan(0);
    expect(fruitMessages.filter(([, text]) => /tarih|تاريخ|تواريخ/i.test(text))).toEqual([]);
  });
});
