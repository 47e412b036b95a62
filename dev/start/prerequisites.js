import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { findExecutable } from '../findExecutable.js';
import { LOOPBACK_HOST } from '../preview/server.js';

export function assertToolsInstalled() {
  if (!findExecutable('firebase')) {
    throw new Error(
      'The Firebase CLI is not on PATH: run "npm install -g firebase-tools@14".',
    );
  }
  // macOS has a `java` command even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('The Firestore emulator needs Java 17 or later on PATH.');
  }
}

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
