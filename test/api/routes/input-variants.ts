// Derives invalid and boundary requests from the JSON Schemas of an OpenAPI operation.
const UNKNOWN_ID = 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF';
const LONE_SURROGATE_TEXT = 'a\ud800b';
const HUGE_NUMBERS = [1e308, -1e308, 2 ** 63];
const FAR_DAYS = ['0000-01-01', '9999-12-31', '+275760-09-13', '2027-02-30'];
const VALUE_BY_TYPE = { string: 'text', number: 1.5, boolean: true, array: [[]], object: {}, null: null };

const encodeCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

const INVALID_CURSORS = [
  'not a cursor',
  ...[null, [], {}, [1e308], ['text'], ['a\0b', UNKNOWN_ID], ['2027-06-12T10:00:00Z', 'text']].map(
    encodeCursor,
  ),
];

/** Each is well formed for some lists and invalid for the others. */
const BOUNDARY_CURSORS = [
  [Number.MAX_SAFE_INTEGER],
  [Number.MIN_SAFE_INTEGER],
  [UNKNOWN_ID],
  [LONE_SURROGATE_TEXT, UNKNOWN_ID],
  ['2099-12-31T23:59:59Z', UNKNOWN_ID],
  ['0000-01-01T00:00:00Z', UNKNOWN_ID],
  ['2000-01-01T00:00:00Z', Number.MAX_SAFE_INTEGER],
].map(encodeCursor);

function listAlternatives(schema) {
  return (schema.anyOf ?? schema.oneOf)?.flatMap(listAlternatives) ?? [schema];
}

/** Lists `{path, schema}` for every property and array element below `schema`. */
function listNestedFields(schema, parentPath) {
  return listAlternatives(schema).flatMap(
    ({ properties = {}, items, propertyNames, additionalProperties }) => {
      const children = Object.entries(properties);
      if (items) children.push([0, items]);
      if (propertyNames) children.push([propertyNames.enum[0], additionalProperties]);
      return children.flatMap(([key, childSchema]) => {
        const path = [...parentPath, key];
        return [{ path, schema: childSchema }, ...listNestedFields(childSchema, path)];
      });
    },
  );
}

/** A field's `path` starts with "params", "query" or "body". */
export function listFields({ parameters, bodySchema = {} }) {
  const urlFields = parameters.map((parameter) => ({
    path: [parameter.in === 'path' ? 'params' : 'query', parameter.name],
    schema: parameter.schema,
  }));
  return [...urlFields, ...listNestedFields(bodySchema, ['body'])];
}

function listOutOfRangeValues({ type, format, maxLength, maxItems, enum: options }) {
  if (type === 'integer' || type === 'number') return HUGE_NUMBERS;
  if (format === 'date') return FAR_DAYS;
  if (format === 'date-time') return FAR_DAYS.map((day) => `${day}T00:00:00Z`);
  if (format || options) return ['text'];
  if (maxItems) return [Array(maxItems + 1).fill(1)];
  return maxLength ? ['a'.repeat(maxLength + 1)] : [];
}

/** The values that the server must reject for a field. */
export function listInvalidValues({ path: [location, name], schema }) {
  const alternatives = listAlternatives(schema);
  const values = ['a\0b', 'a'.repeat(10_000), ...alternatives.flatMap(listOutOfRangeValues)];
  if (location === 'params') return [...values, LONE_SURROGATE_TEXT];
  if (location === 'query') return [...values, ['one', 'two'], ...(name === 'cursor' ? INVALID_CURSORS : [])];

  const acceptedTypes = alternatives.flatMap(({ type }) => type);
  const wrongTypes = Object.keys(VALUE_BY_TYPE).filter((type) => !acceptedTypes.includes(type));
  return [...values, LONE_SURROGATE_TEXT, ...wrongTypes.map((type) => VALUE_BY_TYPE[type])];
}

/** The extremes that a field's schema accepts, which therefore reach the business rules and the SQL. */
export function listBoundaryValues({ path, schema }) {
  if (path.at(-1) === 'cursor') return BOUNDARY_CURSORS;
  return listAlternatives(schema).flatMap(({ type, format, minimum, maximum, maxLength }) => {
    if (type === 'null') return [null];
    if (type === 'array') return [[]];
    if (type === 'integer') return [minimum, maximum];
    if (format === 'uuid') return [UNKNOWN_ID];
    if (format === 'date') return ['2000-01-01', '2099-12-31'];
    if (format === 'date-time') return ['2000-01-01T00:00:00+23:59', '2099-12-31T23:59:59.999999999-23:59'];
    // U+FDFA expands to 18 characters under Unicode normalization.
    return maxLength ? [' ', '\ufdfa'.repeat(maxLength), `%_\\'"{{$1}}`] : [];
  });
}

/** Returns a copy of `container` with `value` at `path`. Missing parents are created. */
export function replaceValue(container, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(container ?? [])] : { ...container };
  copy[key] = replaceValue(copy[key], remainingPath, value);
  return copy;
}

/** Maps a description to a serialized body that is invalid as a whole. */
export function createMalformedBodies(validBody = {}) {
  const addField = (json) => JSON.stringify({ ...validBody, extra: 'VALUE' }).replace('"VALUE"', json);
  return {
    truncated: JSON.stringify(validBody).slice(0, -1),
    'an array': '[]',
    'a string': '"text"',
    'an infinite number': '1e999',
    oversized: addField(`"${'a'.repeat(200_000)}"`),
    'deeply nested arrays': addField('['.repeat(20_000) + ']'.repeat(20_000)),
    'deeply nested objects': addField(`${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`),
  };
}
