export const DEMO_PROJECT_ID = 'demo-doorstep';

/** The `config` of `createApi`. `emulators` maps each emulator to "host:port". */
export function buildEmulatorConfig(projectId, emulators) {
  return {
    apiKey: 'demo-api-key',
    appId: 'demo-app-id',
    projectId,
    functionsRegion: 'us-central1',
    emulators,
  };
}
