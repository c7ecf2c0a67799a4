import { expect, test } from 'vitest';
import { decidePublicText } from './public-text';

test.each([
  'Ring 07700900123',
  'Ring 07700 900 123 first',
  '07700.900.123',
  '07700–900–123',
  '07700\n900123',
  '0 7 7 0 0 9 0 0 1 2 3',
  '077.00.90.01.23',
  '0113.496.01.23',
  '+44 (0)113 496 0123',
  '0044 113 496 0123',
  '(0113) 496-0123',
  '496 0123',
  'tel:7700900123',
  'اتصل ٠٧٧٠٠ ٩٠٠١٢٣',
  '０７７００９００１２３',
  '07700\u200f900\u200d123',
  'At 10:00 0113-496-0123',
])('finds the phone number in %j', (text) => {
  expect(decidePublicText(text)).toMatchObject({ code: 'phone_in_public_text' });
});

test.each([
  'LS6 2AB',
  'near ls62ab.',
  'LS6-2AB',
  'LS6, 2AB',
  'LS 6 2AB',
  'L S 6 2 A B',
  'LS16\u00a05AB',
  'EC1A 1BB',
  'LS6 2ND',
  'في LS٦ ٢AB',
  'İP1 2AB’de',
  '(M1 1AE)',
])('finds the postcode in %j', (text) => {
  expect(decidePublicText(text)).toMatchObject({ code: 'postcode_in_public_text' });
});

test.each([
  'Somewhere in LS6, or LS6 2',
  'Come at 10am on 21st June',
  'The 20th is busy, so 21st is better',
  '07/06/2027 09:00-12:00',
  '07.06.2027 09.00 - 12.00',
  '2027-06-07 09:30',
  '09.00-12.00 13.00-15.00',
  'Buses 1, 6, 28, 56 and 97 stop nearby',
  'Sizes 10 12 14 16 18',
  'Vitamin B12 and 2 kg of rice',
  'Saat 9 da ya da 10 da gelin',
])('accepts %j', (text) => {
  expect(decidePublicText(text)).toEqual({ ok: true });
});
