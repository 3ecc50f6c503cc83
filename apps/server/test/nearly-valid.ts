import fc from 'fast-check';
import { TOMORROW } from './steps';

const ODD = [
  '',
  ' ',
  '\0',
  '\ud800',
  '\u202e\u200d\ufeffİß\u0301🎾',
  '<b>=1+1\r\n',
  'x'.repeat(9000),
  '__proto__',
  'constructor',
  '2027-02-30',
  '0000-01-01T00:00',
  '9999-12-31T23:59',
  0,
  -1,
  2 ** 31,
  1e21,
  1e308,
  0.5,
  null,
  true,
  [],
  JSON.parse(`${'[{"a":'.repeat(200)}0${'}]'.repeat(200)}`),
];

const TEXTS = [
  ...[TOMORROW, '2027-03-14', '2199-12-31', '1900-01-01', '2027-03', '2199-12', '06:00', '24:00', '00:00'],
  ...[`${TOMORROW}T10:00`, '2027-03-14T02:30', '2199-12-31T23:30:00+14:00', '1900-01-01T00:00'],
  ...['Zoë', 'a@example.com', '%_\\', "'; --", '90000002', '123', '/', 'https://videos.example/a.mp4'],
];

/** Values that fit a JSON schema, often at its edges. */
function fitting(schema, ids) {
  const inner = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  const [type] = [schema.type].flat();
  if (inner) return fc.oneof(...inner.map((option) => fitting(option, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.constantFrom(...ids);
  if (type === 'array') return fc.array(nearly(schema.items || {}, ids), { maxLength: 3 });
  if (type === 'object') return someOf(schema.properties, ids, schema.required ?? []);
  if (type === 'integer' || type === 'number') return fc.constantFrom(1, 60, schema.minimum ?? 0, schema.maximum ?? 2);
  if (type === 'boolean') return fc.boolean();
  if (type === 'null') return fc.constant(null);
  const matching = TEXTS.filter((text) => new RegExp(schema.pattern ?? '').test(text));
  return fc.constantFrom(...matching, 'W'.repeat(Math.min(schema.maxLength ?? 1, 9000)));
}

const nearly = (schema, ids) =>
  fc.oneof({ arbitrary: fitting(schema, ids), weight: 5 }, { arbitrary: fc.constantFrom(...ODD), weight: 1 });

function someOf(properties = {}, ids, requiredKeys) {
  const fields = Object.entries(properties).map(([name, schema]) => [name, nearly(schema, ids)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys });
}

const propertiesOf = (schema = {}) =>
  Object.assign({}, schema.properties, ...(schema.anyOf ?? schema.oneOf ?? schema.allOf ?? []).map(propertiesOf));

function withChange(path, { url, body }, { place, name, value }) {
  if (place === 'whole') return { url, body: value };
  if (place === 'body') return { url, body: { ...body, [name]: value } };
  const address = new URL(url, 'http://127.0.0.1');
  const text = typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
  const parts = address.pathname.split('/');
  if (place === 'query') address.searchParams.set(name, text);
  else parts[path.split('/').indexOf(`{${name}}`)] = encodeURIComponent(text);
  return { url: parts.join('/') + address.search, body };
}

/** A valid request with up to three of its parts replaced from their schemas, so that most get past validation. */
export function nearlyValid(path, { parameters, body }, valid, ids) {
  const parts = [
    ...parameters.map(({ in: place, name, schema }) => ({ place, name, schema })),
    ...Object.entries(propertiesOf(body)).map(([name, schema]) => ({ place: 'body', name, schema })),
    ...(body ? [{ place: 'whole', schema: body }] : []),
  ];
  if (parts.length === 0) return undefined;
  const change = fc.oneof(
    ...parts.map(({ schema, ...part }) => nearly(schema, ids).map((value) => ({ ...part, value }))),
  );
  return fc
    .array(change, { minLength: 1, maxLength: 3 })
    .map((changes) => changes.reduce((request, next) => withChange(path, request, next), valid));
}
