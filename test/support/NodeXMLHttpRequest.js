import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { pipeline, Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';

function openBody(body) {
  if (body?.uri) {
    const path = fileURLToPath(body.uri);
    return { total: fs.statSync(path).size, stream: fs.createReadStream(path) };
  }
  const bytes = Buffer.from(body ?? '');
  return { total: bytes.length, stream: Readable.from([bytes]) };
}

/**
 * The part of React Native's XMLHttpRequest that src/api uses, on `node:http`.
 * As on Android, `timeout` covers the whole call, and `send({ uri })` sends a
 * file with a fixed length.
 */
export class NodeXMLHttpRequest {
  upload = {};
  headers = {};
  isDone = false;

  open(method, url) {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  send(body) {
    const { total, stream } = openBody(body);
    const client = this.url.startsWith('https:') ? https : http;
    this.request = client.request(
      this.url,
      {
        method: this.method,
        headers: { ...this.headers, 'Content-Length': total },
      },
      response => this.readResponse(response),
    );
    this.request.on('error', () => this.finish(this.onerror));
    this.timer = setTimeout(() => this.finish(this.ontimeout), this.timeout);

    let loaded = 0;
    stream.on('data', chunk => {
      loaded += chunk.length;
      if (!this.isDone) {
        this.upload.onprogress({ loaded, total });
      }
    });
    // A failure of either stream is reported by the request's error event.
    pipeline(stream, this.request, () => {});
  }

  abort() {
    this.finish();
    this.request?.destroy();
  }

  readResponse(response) {
    this.status = response.statusCode;
    this.responseText = '';
    response.setEncoding('utf8');
    response.on('data', text => {
      this.responseText += text;
      if (!this.isDone) {
        this.onprogress();
      }
    });
    response.on('error', () => this.finish(this.onerror));
    response.on('end', () => this.finish(this.onload));
  }

  finish(handler) {
    if (!this.isDone) {
      this.isDone = true;
      clearTimeout(this.timer);
      handler?.();
    }
  }
}
