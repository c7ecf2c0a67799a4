import { expect, test } from 'vitest';
import { instantInputSchema, postcodeSchema } from './fields';
import { describeIssue } from './issues';

function getErrorCode(schema, input) {
  return describeIssue(schema.safeParse(input).error.issues[0]).code;
}

test.each(['ls61jd', ' Ls6  1jD ', 'LS6-1JD', 'L S 6 1 J D', 'LS٦ ١JD', '\u200eLS6\u00a01JD'])(
  'normalizes the postcode %j',
  (input) => {
    expect(postcodeSchema.parse(input)).toBe('LS6 1JD');
  },
);

test('normalizes a postcode typed on a Turkish keyboard', () => {
  expect(postcodeSchema.parse('İG1 1AA')).toBe('IG1 1AA');
});

test.each(['LS6', 'Leeds', '12345'])('rejects %j as a postcode', (input) => {
  expect(getErrorCode(postcodeSchema, input)).toBe('invalid_postcode');
});

test('normalizes an instant with an offset to UTC', () => {
  expect(instantInputSchema.parse('2027-06-12T10:00:00+01:00')).toBe('2027-06-12T09:00:00.000Z');
});

test.each(['2027-06-12T10:00:00', '2027-02-30T10:00:00Z', '9999-01-01T00:00:00Z', 'soon'])(
  'rejects %j as an instant',
  (input) => {
    expect(getErrorCode(instantInputSchema, input)).toBe('invalid_time');
  },
);
