import { expect, test } from 'vitest';
import { normalizeTypedInput, toSearchKey } from './normalize';

test.each([
  ['Arabic-Indic digits', '٠١٢٣٤٥٦٧٨٩'],
  ['Persian digits', '۰۱۲۳۴۵۶۷۸۹'],
  ['full-width digits', '０１２３４５６７８９'],
  ['direction marks and outer spaces', ' \u202a0123456789\u202c\u200f '],
])('typed input normalizes %s', (_name, input) => {
  expect(normalizeTypedInput(input)).toBe('0123456789');
});

test.each([
  ['İsmail', 'ismail'],
  ['IŞIK Çağlar', 'ışık caglar'],
  ['مُحَمَّد', 'محمد'],
  ['أحمد', 'احمد'],
  ['فاطمة', 'فاطمه'],
])('%s and %s have the same search key', (name, query) => {
  expect(toSearchKey(name)).toBe(toSearchKey(query));
});
