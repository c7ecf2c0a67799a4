import { expect, test } from 'vitest';
import { isMobileNumber, parseContact } from './contacts';

test.each([
  '07700 900123',
  '+44 7700 900123',
  '+44 (0)7700-900123',
  '0044 7700 900 123',
  '447700900123',
  '٠٧٧٠٠ ٩٠٠١٢٣',
  '۰۷۷۰۰۹۰۰۱۲۳',
  '\u202a+44\u00a07700 900123\u202c',
])('the phone spelling %s gives one E.164 number', (text) => {
  expect(parseContact(text)).toEqual({ ok: true, contact: { channel: 'sms', address: '+447700900123' } });
});

test.each(['ISMAIL@Example.org', ' ismail@example.org ', 'İsmail@example.org', '\u200fismail@example.org'])(
  'the e-mail spelling %s gives one address',
  (text) => {
    expect(parseContact(text)).toEqual({
      ok: true,
      contact: { channel: 'email', address: 'ismail@example.org' },
    });
  },
);

test.each([
  ['ismail.example.org', 'invalid_contact_email'],
  ['ismail@example', 'invalid_contact_email'],
  ['a@example.org, b@example.org', 'invalid_contact_email'],
  ['a@example.org\r\nBcc: b@example.org', 'invalid_contact_email'],
  ['07700 9', 'invalid_contact_phone'],
])('%j is rejected as %s', (text, code) => {
  expect(parseContact(text)).toEqual({ ok: false, code });
});

test.each([
  ['a GB mobile', '+447400123456', true],
  ['a landline', '+442079460123', false],
  ['a personal number', '+447012345678', false],
  ['a pager', '+447640123456', false],
  ['a Jersey mobile', '+447797712345', false],
  ['a Turkish mobile', '+905012345678', false],
])('%s (%s) is a GB mobile: %s', (_name, address, expected) => {
  expect(isMobileNumber(address, ['GB'])).toBe(expected);
});
