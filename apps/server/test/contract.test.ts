import { Validator } from '@seriousme/openapi-schema-validator';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { API_PREFIX } from '../src/platform/http/api';
import { ENGINE } from './support/database';
import { addressOf, routeCases, type RouteCase } from './support/route-cases';
import { startMarket } from './support/server';

const REQUESTS_A_ROUTE = Number(process.env.TEST_RUNS ?? 25);
const SEED = Number(process.env.TEST_SEED ?? 1);

const awkwardText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%_\\\'"',
    '__proto__',
    'x'.repeat(3000),
    '1e3',
    '-1',
    '1:2',
  ),
);
const awkwardNumber = fc.oneof(
  fc.double({ noNaN: true, noDefaultInfinity: true }),
  fc.constantFrom(0, -1, 0.5, 5e-324, 2 ** 31, Number.MAX_SAFE_INTEGER, -Number.MAX_SAFE_INTEGER, 1e300),
);
const anything = fc.oneof(awkwardText, awkwardNumber, fc.jsonValue({ maxDepth: 2 }));
const instants = fc
  .oneof(
    fc.integer({ min: -1e9, max: 1e9 }).map((ms) => new Date(Date.now() + ms)),
    fc.date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true }),
  )
  .map((date) => date.toISOString());

/** Values that a JSON Schema allows, leaning towards its edges. */
function allowedBy(schema: any, ids: fc.Arbitrary<string>): fc.Arbitrary<any> {
  const inner = (part: any) => allowedBy(part, ids);
  const choices =
    schema.anyOf ?? (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (choices) return fc.oneof(...choices.map(inner));
  // A slow payment would only make the test wait.
  if (schema.enum) return fc.constantFrom(...schema.enum.filter((value) => value !== 'test_slow'));
  const { minimum: min = -1e15, maximum: max = 1e15 } = schema;
  switch (schema.format ?? schema.type) {
    case 'uuid':
      return ids;
    case 'date-time':
      return instants;
    case 'date':
      return instants.map((instant) => instant.slice(0, 10));
    case 'string':
      return fc.oneof(awkwardText, ids, fc.constant('é'.repeat(schema.maxLength ?? 1)));
    case 'integer':
      return fc.oneof(fc.integer({ min, max }), fc.constantFrom(min, max, 1));
    case 'number':
      return fc.oneof(fc.double({ min, max, noNaN: true }), fc.constantFrom(min, max));
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(inner(schema.items), { maxLength: 4 });
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, part]) => [name, inner(part)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    default:
      return fc.constant(null);
  }
}

/** Whole values from the schema, or a sound one with a field changed, which gets further in. */
function variantsOf(sound: any, schema: any, ids: fc.Arbitrary<string>) {
  const properties = Object.entries((schema.anyOf?.[0] ?? schema).properties ?? {});
  const changes = properties.map(([name, part]) =>
    fc
      .oneof(allowedBy(part, ids), allowedBy(part, ids), anything)
      .map((value) => ({ ...sound, [name]: value })),
  );
  const changed = changes.length > 0 ? fc.oneof(...changes) : fc.constant(sound);
  return fc.oneof(changed, changed, changed, allowedBy(schema, ids));
}

function requestsFor(operation: any, example: RouteCase, ids: fc.Arbitrary<string>) {
  const inQuery = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
  const query = {
    type: 'object',
    properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
  };
  const body = operation.requestBody?.content['application/json']?.schema;
  const mostly = <T>(usual: fc.Arbitrary<T>, other: fc.Arbitrary<T>) =>
    fc.oneof({ arbitrary: usual, weight: 5 }, other);
  const inPath = fc.oneof(
    ids,
    ids,
    fc.string().map((text) => `x${encodeURIComponent(text)}`),
  );
  return fc.record({
    role: fc.constantFrom(...(example.who === 'anyone' ? ['client'] : example.who)),
    ids: fc.tuple(...(example.ids ?? []).map((id) => mostly(fc.constant(id), inPath))),
    query: variantsOf(example.query, query, ids).map((values) =>
      Object.fromEntries(
        Object.entries(values ?? {}).map(([name, value]) => [
          name,
          typeof value === 'object' ? JSON.stringify(value) : value,
        ]),
      ),
    ),
    body: body ? mostly(variantsOf(example.body, body, ids), anything) : fc.constant(undefined),
    key: mostly(fc.uuid(), fc.constant('again')),
  });
}

test('the OpenAPI document is valid, and describes the upload', async () => {
  const document = await (await startMarket()).anyone.get('/openapi.json');
  expect(await new Validator().validate(document)).toEqual({ valid: true });
  const { content } = document.paths[`${API_PREFIX}/photos`].post.requestBody;
  expect(content['multipart/form-data'].schema).toMatchObject({ properties: { file: { format: 'binary' } } });
});

test('requests made from the published contract get an answer or a worded refusal, never a 500', async () => {
  const market = await startMarket();
  const { people, cases, realIds } = await routeCases(market);
  const { paths } = await market.anyone.get('/openapi.json');
  const ids = fc.oneof({ arbitrary: fc.constantFrom(...realIds), weight: 4 }, fc.uuid());
  const figures = { requests: 0, accepted: 0 };

  for (const [route, example] of Object.entries(cases)) {
    const [method, path] = route.split(' ');
    const operation = paths[API_PREFIX + path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    const numRuns = operation.parameters || operation.requestBody ? REQUESTS_A_ROUTE : 3;
    for (const request of fc.sample(requestsFor(operation, example, ids), { seed: SEED, numRuns })) {
      const headers = { 'idempotency-key': request.key };
      const { status, body } = await people[request.role].send(
        ...addressOf(route, request),
        request.body,
        headers,
      );
      const sent = `${route} ${JSON.stringify(request).slice(0, 600)} ${status >= 500 ? market.logLines.at(-1) : ''}`;
      expect.soft(status, sent).toBeLessThan(500);
      if (status >= 400)
        expect(body, sent).toMatchObject({ reason: expect.any(String), message: expect.any(String) });
      figures.requests += 1;
      figures.accepted += Number(status < 300);
    }
  }
  expect(figures.accepted).toBeGreaterThan(figures.requests / 5);
  if (process.env.TEST_RUNS) process.stdout.write(`${ENGINE}: ${JSON.stringify(figures)}\n`);
}, 1_200_000);
