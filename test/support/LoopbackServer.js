import { once } from 'node:events';
import http from 'node:http';

/** An HTTP server on a free loopback port, whose `handleRequest` a test sets. */
export class LoopbackServer {
  server = http.createServer((request, response) =>
    this.handleRequest(request, response),
  );

  static async start() {
    const instance = new this();
    await once(instance.server.listen(0, '127.0.0.1'), 'listening');
    return instance;
  }

  get host() {
    return `127.0.0.1:${this.server.address().port}`;
  }

  async close() {
    this.server.close();
    this.server.closeAllConnections();
    await once(this.server, 'close');
  }
}
