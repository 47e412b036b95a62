import { spawnSync } from 'node:child_process';
import { findExecutable } from './findExecutable.js';

export const FIREBASE_CLI_ENVIRONMENT = {
  // Otherwise function discovery listens on a random port of every interface.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

export function assertEmulatorToolsInstalled() {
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
