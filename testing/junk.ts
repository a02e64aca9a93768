import { randomUUID } from 'node:crypto';

const json = (values) => values.map((value) => JSON.stringify(value));

const DATES = [
  ...['0000-01-01', '0001-01-01', '1900-01-01', '1969-12-31', '2199-12-31', '9999-12-31'],
  ...['2027-02-30', '2028-02-29', '-2027-01-01', 'infinity'],
];
const INSTANTS = [
  ...DATES.map((date) => `${date}T00:00:00Z`),
  ...['0000-01-01T00:00:00+23:59', '0001-01-01T00:00:00+14:00', '0099-06-01T00:00:00Z'],
  ...['9999-12-31T23:59:59.9999Z', '9999-12-31T23:59:59-12:00', '2027-01-01T00:00:00-23:59'],
  ...['2016-12-31T23:59:60Z', `2027-01-01T00:00:00.${'1'.repeat(200)}Z`, '+275760-09-13T00:00:00Z'],
];
const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud83d', 'a\udc00', '\u0301', '\u200b', '\uffff', 'a\r\nb: c'],
  ...['%', '_', '\\', "'", '"', '{a,"}', '$1', '(', '*', 'a & !b:*', '{{a}}', '<b>', '=1+1'],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', '-1', '1e999', '9'.repeat(19)],
  ...['ﷺ'.repeat(200), 'İ'.repeat(200), '👷🏽‍♀️'.repeat(20), 'x'.repeat(10_000)],
];
const NUMBERS = [
  ...json([0, -1, 1, 2, 0.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1]),
  ...['-0', '1e308', '-1e308', '5e-324', '1e999', '9'.repeat(400)],
];
const SHAPES = [
  ...json([
    null,
    true,
    false,
    [],
    {},
    [null],
    [[]],
    [{}],
    { '': '' },
    { 'a\0': 1 },
    { '\ud83d': 1 },
  ]),
  ...json([{ toString: 1, length: 1e9 }, { constructor: { prototype: {} } }, { constructor: 'a' }]),
  '{"__proto__":{"role":"admin"}}',
  '['.repeat(5000) + ']'.repeat(5000),
  `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
];
const ANYTHING = [json(TEXTS), json([...DATES, ...INSTANTS]), NUMBERS, SHAPES];

/** Bodies that are not the JSON that an endpoint takes, with their content type. */
export const NOT_JSON = [
  ...['', '{', '{"a":1}}', '\ufeff{}', 'undefined'].map((body) => ['application/json', body]),
  ['application/json', new Uint8Array([0x22, 0xff, 0xfe, 0, 0x22])],
  ['text/plain', '{}'],
  ['application/x-www-form-urlencoded', 'a=1'],
  ['multipart/form-data', '--'],
  [';', '{}'],
];

const branchesOf = (schema) => (schema.anyOf ?? schema.oneOf)?.flatMap(branchesOf) ?? [schema];
const isObject = (value) => typeof value === 'object' && value !== null;

/** The least that fits a JSON schema, for a part that the valid input leaves out. */
function sampleOf(given) {
  const [schema] = branchesOf(given);
  const { type, format, properties, required = [] } = schema;
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  if (type === 'array') return [sampleOf(schema.items ?? {})];
  if (type === 'object') {
    return Object.fromEntries(required.map((key) => [key, sampleOf(properties?.[key] ?? {})]));
  }
  const now = new Date().toISOString();
  const texts = { uuid: randomUUID(), date: now.slice(0, 10), 'date-time': now };
  return type === 'string' ? (texts[format] ?? 'a') : type === 'boolean' || 1;
}

/**
 * Every part of a value, and every part that its schema allows and it lacks. `put` answers the whole
 * input with something else in that place.
 */
export function placesIn(given, actual, put = (value) => value, name = '') {
  const branches = branchesOf(given);
  const value = actual ?? sampleOf(given);
  const here = { name, branches, value, put };
  if (!isObject(value)) return [here];
  const isList = Array.isArray(value);
  const schema = branches.find(({ type }) => type === (isList ? 'array' : 'object')) ?? {};
  const properties = Object.assign({}, ...branches.map((branch) => !isList && branch.properties));
  const inside = Object.keys({ ...properties, ...(!schema.properties && value) }).flatMap((key) =>
    placesIn(
      properties[key] ?? schema.items ?? (schema.additionalProperties || {}),
      value[key],
      (part) => put(isList ? value.with(Number(key), part) : { ...value, [key]: part }),
      `${name}.${key}`,
    ),
  );
  return [here, ...inside];
}

/** Well-formed, in each shape that a list uses, or `real` with one part changed. */
function cursorOf(random, ids, real) {
  const junk = JSON.parse(random.pick(random.pick(ANYTHING.slice(0, 3))));
  const large = random.pick(['0', '9'.repeat(19)]);
  const id = random.pick(ids);
  const page = { nextSince: large, feed: random.pick([0, 3, 2 ** 40]), after: [large, id] };
  const position = real
    ? { ...real, ...random.pick([{ since: junk }, { since: large }, { page: junk }, { page }]) }
    : random.pick([junk, [junk, id], [junk, id], [junk, '1'], [junk, junk], [junk, junk, id]]);
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** JSON text to put in a place. Mostly it is of the right type, since only that reaches a handler. */
export function junkFor(random, { name, branches, value }, ids, realCursor) {
  if (random.oneIn(3)) return random.pick(random.pick(ANYTHING));
  if (name.endsWith('.cursor')) return JSON.stringify(cursorOf(random, ids, realCursor));
  const schema = random.pick(branches);
  const { format, type = typeof value, maxLength = 200, minimum = 0, maximum = 0 } = schema;
  // Text that does not compress, in three bytes a character, is the most that an index is asked to hold.
  const longest = () =>
    random
      .bytes(Math.min(maxLength, 2000) * 2)
      .map((byte, at) => (at % 2 ? 0x4e + (byte % 80) : byte))
      .toString('utf16le');
  const repeated = () => [value, value].flat();
  const fitting = {
    uuid: () => json(ids),
    date: () => json(DATES),
    'date-time': () => json(INSTANTS),
    string: () => json(schema.enum ?? (random.oneIn(8) ? [longest()] : TEXTS)),
    boolean: () => json([true, false]),
    number: () => [...NUMBERS, ...json([minimum, maximum])],
    array: () => json([[], repeated(), ids, [...ids, ...ids]]),
  };
  const choices = fitting[format] ?? fitting[type === 'integer' ? 'number' : type];
  return random.pick(choices?.() ?? SHAPES);
}
