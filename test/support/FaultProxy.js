import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { getEmulatorConfig } from './emulatorConfig.js';
import { LoopbackServer } from './LoopbackServer.js';

const PACKET_BYTES = 1400;

/** Faults that answer in place of the server: `[status, content type, body]`. */
const FAULT_REPLIES = {
  unavailable: [
    503,
    'application/json',
    '{"error":{"code":503,"message":"UNAVAILABLE","status":"UNAVAILABLE"}}',
  ],
  html: [200, 'text/html', '<html><body>Sign in to Wi-Fi</body></html>'],
};

function getService(url) {
  if (/^\/(identitytoolkit|securetoken)\./.test(url)) {
    return 'auth';
  }
  return url.startsWith('/v1/') ? 'firestore' : 'functions';
}

/**
 * A loopback HTTP proxy in front of the three emulators. Create it with
 * `FaultProxy.start()`, and pass its `config` to `createEmulatorApi`.
 */
export class FaultProxy extends LoopbackServer {
  /**
   * `{ service, operation, body, replyBytes, fault }` for each request.
   * `operation` ends the path, such as `token`, `runQuery` or `commit`.
   */
  requests = [];

  /** Added once to each request. */
  latencyMs = 0;

  /** For bodies, shared by all requests and both directions. */
  bitsPerSecond = Infinity;

  /**
   * Returns the fault for an entry of `requests`, if any. Without reaching the
   * server: `cut`, `hang`, `unavailable` (503), `html`, or `{ status, json }`.
   * After the server has acted: `dropReply`, or `cutReply` (halfway).
   */
  chooseFault = () => undefined;

  linkFreeAtMs = 0;

  emulatorConfig = getEmulatorConfig();

  get config() {
    const { host } = this;
    return {
      ...this.emulatorConfig,
      emulators: { auth: host, firestore: host, functions: host },
    };
  }

  /** The bytes of all request and reply bodies in `requests`. */
  getBodyByteCount() {
    return this.requests.reduce(
      (total, { body, replyBytes }) => total + body.length + replyBytes,
      0,
    );
  }

  handleRequest(request, response) {
    this.forwardRequest(request, response).catch(() => response.destroy());
  }

  async forwardRequest(request, response) {
    const entry = {
      service: getService(request.url),
      operation: request.url.split('?')[0].split(/[/:]/).pop(),
      body: await buffer(request),
      replyBytes: 0,
    };
    this.requests.push(entry);
    entry.fault = this.chooseFault(entry);
    if (entry.fault === 'hang') {
      return;
    }
    if (entry.fault === 'cut') {
      response.destroy();
      return;
    }

    await setTimeout(this.latencyMs);
    await this.waitForLink(entry.body.length);
    const reply = await this.getReply(request, entry);
    if (entry.fault === 'dropReply') {
      response.destroy();
      return;
    }
    await this.sendReply(response, reply, entry);
  }

  async getReply({ method, url, headers }, { service, body, fault }) {
    if (fault?.json) {
      return [fault.status, 'application/json', JSON.stringify(fault.json)];
    }
    if (FAULT_REPLIES[fault]) {
      return FAULT_REPLIES[fault];
    }
    const host = this.emulatorConfig.emulators[service];
    const request = http.request(`http://${host}${url}`, {
      method,
      headers: { ...headers, host },
      agent: false,
    });
    const [reply] = await once(request.end(body), 'response');
    const contentType = reply.headers['content-type'] ?? 'text/plain';
    return [reply.statusCode, contentType, await buffer(reply)];
  }

  async sendReply(response, [status, contentType, body], entry) {
    const bytes = Buffer.from(body);
    response.writeHead(status, {
      'Content-Type': contentType,
      'Content-Length': bytes.length,
    });
    if (entry.fault === 'cutReply') {
      entry.replyBytes = Math.floor(bytes.length / 2);
      response.write(bytes.subarray(0, entry.replyBytes), () =>
        response.destroy(),
      );
      return;
    }
    while (entry.replyBytes < bytes.length && !response.destroyed) {
      const offset = entry.replyBytes;
      const packet = bytes.subarray(offset, offset + PACKET_BYTES);
      await this.waitForLink(packet.length);
      entry.replyBytes += packet.length;
      response.write(packet);
    }
    response.end();
  }

  async waitForLink(byteCount) {
    if (this.bitsPerSecond < Infinity) {
      const nowMs = performance.now();
      const durationMs = (byteCount * 8 * 1000) / this.bitsPerSecond;
      this.linkFreeAtMs = Math.max(this.linkFreeAtMs, nowMs) + durationMs;
      await setTimeout(this.linkFreeAtMs - nowMs);
    }
  }
}
