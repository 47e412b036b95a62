import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../preview/server.js';

export async function assertPortsFree(portsByService) {
  for (const [service, port] of Object.entries(portsByService)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch(error => {
      throw new Error(
        `Port ${port} (${service}) is not available (${error.code}): stop the program that uses it.`,
      );
    });
    await once(server.close(), 'close');
  }
}
