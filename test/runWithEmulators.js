// Runs Jest's integration project on the emulators. Arguments are passed to Jest.
import { execWithEmulators } from './support/execWithEmulators.js';

process.exitCode = await execWithEmulators([
  'env',
  'NODE_OPTIONS=--experimental-vm-modules --disable-warning=ExperimentalWarning',
  'node_modules/.bin/jest',
  ...process.argv.slice(2),
  '--selectProjects=integration',
]);
