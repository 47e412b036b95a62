import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * Starts an object store on loopback for the test file. It does not check signatures.
 * Returns `{ objects, environment }`: Buffers by remote key, and its MEDIA_* variables.
 */
export function setUpBucketServer() {
  const objects = new Map();
  const environment = {
    MEDIA_REGION: 'us-east-1',
    MEDIA_ACCESS_KEY_ID: 'test',
    MEDIA_SECRET_ACCESS_KEY: 'test',
  };
  const server = createServer(async (request, reply) => {
    const remoteKey = decodeURIComponent(request.url.split('?')[0].slice(1));
    if (request.method === 'PUT') {
      objects.set(remoteKey, await buffer(request));
      reply.end();
    } else {
      reply
        .writeHead(objects.has(remoteKey) ? 200 : 404)
        .end(objects.get(remoteKey));
    }
  });
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    environment.MEDIA_BUCKET_URL = `http://127.0.0.1:${server.address().port}`;
  });
  afterAll(() => {
    server.close();
    server.closeAllConnections();
  });
  return { objects, environment };
}
