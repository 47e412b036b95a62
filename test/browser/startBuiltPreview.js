import { buildBundle } from '../../dev/preview/bundles.js';
import { startPreviewServer } from '../../dev/preview/server.js';
import { getEmulatorConfig } from '../support/emulatorConfig.js';

/**
 * Builds the preview's production bundles, and serves them against the emulators
 * that `firebaseConfig` names. Returns `{ url, close }`.
 */
export async function startBuiltPreview(firebaseConfig = getEmulatorConfig()) {
  // In sequence, so that the second build finds React in Metro's cache.
  const appCode = await buildBundle('dev/index.web.js');
  const panelCode = await buildBundle('dev/panel/index.js');
  return startPreviewServer({
    bundles: {
      'app.js': async () => appCode,
      'panel.js': async () => panelCode,
    },
    firebaseConfig,
  });
}
