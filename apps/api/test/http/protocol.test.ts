import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROUTES } from '../../src/routes';
import { createClient, createMember } from '../support/clients';
import { startTestServer } from '../support/testServer';

const ALLOWED_ORIGIN = 'https://app.example';
const server = await startTestServer({ httpOptions: { corsOrigins: [ALLOWED_ORIGIN] } });
const client = createClient(server);

test('responses carry a strict CSP and HSTS, and are not cached', async () => {
  const { headers, body } = await client.get('/health/ready').expect(200);
  assert.deepEqual(body, { status: 'ok' });
  assert.match(headers['content-security-policy'], /default-src 'self';.*frame-ancestors 'none'/);
  assert.doesNotMatch(headers['content-security-policy'], /unsafe/);
  assert.match(headers['strict-transport-security'], /max-age=31536000/);
  assert.equal(headers['cache-control'], 'no-store');
  assert.equal(headers['x-powered-by'], undefined);
});

test('CORS admits the listed origin only, and never on staff routes', async () => {
  const getAllowedOrigin = async (path, origin) =>
    (await client.get(path).set('Origin', origin)).headers['access-control-allow-origin'];
  assert.equal(await getAllowedOrigin('/health/live', ALLOWED_ORIGIN), ALLOWED_ORIGIN);
  assert.equal(await getAllowedOrigin('/health/live', 'https://other.example'), undefined);
  assert.equal(await getAllowedOrigin('/ops/auth/session', ALLOWED_ORIGIN), undefined);
});

test('malformed requests get a 4xx with a code and a message', async () => {
  const { api } = await createMember(server);
  const cases = [
    [api.post('/cards').type('json').send('{"fields":'), 400, 'malformed_request'],
    [api.post('/cards').send([]), 400, 'invalid_request'],
    [api.post('/cards').send({ fields: { nickname: 'Ada' } }), 400, 'invalid_request'],
    [api.post('/cards').send({ fields: { fullName: 'x'.repeat(300_000) } }), 413, 'request_too_large'],
    [api.get('/cards?limit=0'), 400, 'invalid_request'],
    [api.get('/cards?q=a&q=b'), 400, 'invalid_request'],
    [api.get('/cards/not-an-id'), 404, 'not_found'],
    [api.get('/cards/%E0%A4%A'), 400, 'malformed_request'],
    [api.get('/nowhere'), 404, 'not_found'],
  ];
  for (const [request, status, code] of cases) {
    const { body } = await request.expect(status);
    assert.equal(body.code, code, request.url);
    assert.ok(body.message);
  }
});

test('a body that is not sent as JSON is refused, and an absent body is not', async () => {
  const { api } = await createMember(server);
  for (const type of ['text', 'form']) {
    const { body } = await api.put('/profile-card').type(type).send('{"isPublic":false}').expect(415);
    assert.equal(body.code, 'json_required');
  }
  await api.put('/profile-card').set('Content-Length', '0').expect(200);
});

test('a field error says what the property accepts', async () => {
  const { api } = await createMember(server);
  const file = Buffer.from('Name\nAda');
  const cases = [
    [api.post('/cards').send({ imageSides: ['back'] }), 'imageSides', /\["front"\] or/],
    [api.get('/cards?bookId=mine'), 'bookId', /"personal"/],
    [api.post('/cards/import').attach('upload', file, 'a.csv'), 'file', /exactly one file/],
    [api.post('/cards/import').attach('file', file, 'a.csv').attach('file', file, 'b.csv'), 'file', /exactly one file/],
  ];
  for (const [request, propertyName, expectedMessage] of cases) {
    assert.match((await request.expect(400)).body.fieldErrors[propertyName], expectedMessage);
  }
});

test('the OpenAPI document describes every route', async () => {
  const { body: document } = await client.get('/openapi.json').expect(200);
  assert.equal(Object.values(document.paths).flatMap(Object.keys).length, ROUTES.length - 1);
  const { requestBody, responses, parameters } = document.paths['/cards/{id}/images'].post;
  assert.deepEqual(requestBody.content['multipart/form-data'].schema.required, ['side', 'image']);
  assert.deepEqual(Object.keys(responses), ['201', 'default']);
  assert.deepEqual(
    parameters.map(({ name, required }) => [name, required]),
    [['id', true]],
  );
});
