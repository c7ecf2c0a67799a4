import { expect, test } from 'vitest';
import { applyCodeInput } from './codes';

test.each([
  ['drops spaces and hyphens', '', '123 - 456', '123456'],
  ['converts Arabic-Indic digits', '', '١٢٣٤٥٦', '123456'],
  ['takes the code from a pasted message', '', 'Your code is 123456. It lasts 10 minutes.', '123456'],
  ['starts again when a digit follows a complete code', '111111', '1111112', '2'],
  ['replaces a complete code with one pasted after it', '111111', '111111222222', '222222'],
  ['keeps a complete code when a space follows it', '111111', '111111 ', '111111'],
  ['deletes one digit', '123456', '12345', '12345'],
])('the code field %s', (_name, currentCode, text, expected) => {
  expect(applyCodeInput(currentCode, text)).toBe(expected);
});
