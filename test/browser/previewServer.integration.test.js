import { once } from 'node:events';
import { get } from 'node:http';
import { startPreviewServer } from '../../dev/preview/server.js';

let server;

beforeAll(async () => {
  server = await startPreviewServer({ bundles: {} });
});

afterAll(() => server.close());

async function fetchStatus(headers) {
  const [response] = await once(get(server.url, { headers }), 'response');
  return response.resume().statusCode;
}

test('answers a request from its own origin', async () => {
  expect(await fetchStatus({ origin: server.url })).toBe(200);
});

test('refuses a request from another origin', async () => {
  expect(await fetchStatus({ origin: 'http://other.test' })).toBe(403);
});

test('refuses a request for another host name', async () => {
  expect(await fetchStatus({ host: 'other.test' })).toBe(403);
});
