import { buffer } from 'node:stream/consumers';
import { LoopbackServer } from '../support/LoopbackServer.js';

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
  let server;

  async function handleRequest(request, reply) {
    const remoteKey = decodeURIComponent(request.url.split('?')[0].slice(1));
    if (request.method === 'PUT') {
      objects.set(remoteKey, await buffer(request));
      reply.end();
    } else {
      reply
        .writeHead(objects.has(remoteKey) ? 200 : 404)
        .end(objects.get(remoteKey));
    }
  }

  beforeAll(async () => {
    server = await LoopbackServer.start();
    server.handleRequest = handleRequest;
    environment.MEDIA_BUCKET_URL = `http://${server.host}`;
  });
  afterAll(() => server.close());
  return { objects, environment };
}
