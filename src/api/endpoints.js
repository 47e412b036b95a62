/** Returns the addresses of the backend. Only an emulator is reached by HTTP. */
export function getEndpoints({ projectId, functionsRegion, emulators }) {
  if (emulators) {
    return {
      sdkOrigins: [`http://${emulators.auth}`, `http://${emulators.firestore}`],
      functionsUrl: `http://${emulators.functions}/${projectId}/${functionsRegion}`,
    };
  }
  return {
    sdkOrigins: [
      'https://identitytoolkit.googleapis.com',
      'https://securetoken.googleapis.com',
      'https://firestore.googleapis.com',
    ],
    functionsUrl: `https://${functionsRegion}-${projectId}.cloudfunctions.net`,
  };
}
