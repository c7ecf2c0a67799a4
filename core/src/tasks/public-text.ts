import { createRejection, type Decision } from '../errors';
import { isolateLeftToRight } from '../text/bidi';
import { toSearchKey } from '../text/normalize';

// The patterns match the output of `toSearchKey`: lower case, ASCII digits and single spaces.
const DASHES = String.raw`\-\u2010-\u2015\u2212`;

const INVISIBLE_CHARACTER = /\p{Format}/gu;

const DATE_OR_TIME = new RegExp(
  [
    String.raw`\b[0-3]?\d[./-][01]?\d[./-]20\d\d\b`,
    String.raw`\b[0-3]?\d/[01]?\d(?:/\d\d)?\b`,
    String.raw`\b20\d\d-\d\d-\d\d\b`,
    String.raw`(?<!\d\.?)[0-2]?\d[.:][0-5]\d(?!\.?\d)`,
  ].join('|'),
  'g',
);

const PHONE_NUMBER = new RegExp(
  [
    // A national or international number, or a mobile number without its leading zero.
    String.raw`(?<!\d)(?:\+ ?\d|0|7|4(?=4))(?:[ ()./_${DASHES}]{0,3}\d){9,}`,
    // A local number without its area code.
    String.raw`\d{3,} ?\d{4,}`,
  ].join('|'),
);

// Only real areas and inward letters match, so that "at 10am" is not read as a postcode.
const POSTCODE_AREAS =
  `ab al b ba bb bd bh bl bn br bs bt ca cb cf ch cm co cr ct cv cw da dd de dg dh dl dn dt
  dy e ec eh en ex fk fy g gl gu gy ha hd hg hp hr hs hu hx ig im ip iv je ka kt kw ky l la ld le ll ln ls lu m me
  mk ml n ne ng nn np nr nw ol ox pa pe ph pl po pr rg rh rm s sa se sg sk sl sm sn so sp sr ss st sw sy ta td tf
  tn tq tr ts tw ub w wa wc wd wf wn wr ws wv yo ze`.split(/\s+/);
const AREA = POSTCODE_AREAS.map((area) => area.split('').join(' ?')).join('|');
const SEPARATOR = `[ .,/_${DASHES}]{0,3}`;
const INWARD_LETTER = '[abd-hjlnp-uw-z]';
const INWARD_CODE = String.raw`\d ?${INWARD_LETTER} ?${INWARD_LETTER}`;

/** A short word followed by an ordinal, a quantity or a Turkish time: "so 21st", "da 10 da". */
const WORD_AND_NUMBER = String.raw`[a-z]+,? \d+ ?(?:st|nd|rd|th|hr|lb|ft|[dt][ae])\b`;

const POSTCODE = new RegExp(
  String.raw`(?<![a-z\d]|[a-z]['’])(?!${WORD_AND_NUMBER})` +
    String.raw`(?:${AREA})${SEPARATOR}\d(?: ?[a-z\d])?${SEPARATOR}${INWARD_CODE}(?![a-z\d])`,
);

/** Rejects public `text` of a home task if it contains a phone number or a full postcode. */
export function decidePublicText(text: string): Decision {
  const searchKey = toSearchKey(text).replace(INVISIBLE_CHARACTER, '').replace(DATE_OR_TIME, '#');

  const phoneNumber = PHONE_NUMBER.exec(searchKey)?.[0];
  if (phoneNumber) return createRejection('phone_in_public_text', { text: isolateLeftToRight(phoneNumber) });

  const postcode = POSTCODE.exec(searchKey)?.[0].toUpperCase();
  if (postcode) return createRejection('postcode_in_public_text', { text: isolateLeftToRight(postcode) });
  return { ok: true };
}
