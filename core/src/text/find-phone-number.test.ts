import { expect, test } from 'vitest';
import { findPhoneNumber } from './find-phone-number';

test.each([
  ['Fatma: 07700 900123', '+447700900123'],
  ['0113-496-0000 10am to 5pm', '+441134960000'],
])('finds the number in "%s"', (text, expected) => {
  expect(findPhoneNumber(text)).toBe(expected);
});

test.each(['fatma1984@example.org', 'Room 012, 9-5 on 12/06/2027'])('finds no number in "%s"', (text) => {
  expect(findPhoneNumber(text)).toBeUndefined();
});
