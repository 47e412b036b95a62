import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { LOOPBACK_HOST } from './server.js';

export const PROJECT_DIRECTORY = fileURLToPath(
  new URL('../../', import.meta.url),
);
export const REACT_NATIVE_CLI = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native/cli.js',
);
export const METRO_PORT = 8081;

const METRO_URL = `http://${LOOPBACK_HOST}:${METRO_PORT}`;
/** The transforms that a phone's bundle gets. */
const TRANSFORM_PROFILE = 'hermes-stable';

/** Whether Metro is running, and for this checkout rather than another. */
export async function isMetroRunning() {
  const response = await fetch(`${METRO_URL}/status`).catch(() => null);
  const projectRoot = response?.headers.get('X-React-Native-Project-Root');
  return projectRoot === path.resolve(PROJECT_DIRECTORY);
}

/** Returns the web bundle of `entryFile` from the running Metro. */
export async function fetchBundle(entryFile, { isProduction = false } = {}) {
  const query = new URLSearchParams({
    platform: 'web',
    dev: !isProduction,
    minify: false,
    unstable_transformProfile: TRANSFORM_PROFILE,
  });
  const bundlePath = entryFile.replace(/\.js$/, '.bundle');
  const response = await fetch(`${METRO_URL}/${bundlePath}?${query}`);
  if (!response.ok) {
    const { message } = await response.json();
    throw new Error(`Metro could not bundle ${entryFile}: ${message}`);
  }
  return response.text();
}

/** Returns the production web bundle of `entryFile`, with no Metro server. */
export async function buildBundle(entryFile) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'doorstep-'));
  const outputFile = path.join(outputDirectory, 'bundle.js');
  try {
    await promisify(execFile)(
      process.execPath,
      [
        REACT_NATIVE_CLI,
        'bundle',
        '--platform=web',
        '--dev=false',
        '--minify=false',
        // Metro's default leaves one of two cores idle.
        `--max-workers=${availableParallelism()}`,
        `--unstable-transform-profile=${TRANSFORM_PROFILE}`,
        `--entry-file=${entryFile}`,
        `--bundle-output=${outputFile}`,
      ],
      // Babel reads NODE_ENV, which Jest sets to 'test'.
      { cwd: PROJECT_DIRECTORY, env: { ...process.env, NODE_ENV: undefined } },
    );
    return await readFile(outputFile, 'utf8');
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
