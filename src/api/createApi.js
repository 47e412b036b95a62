// First, so that it wraps `fetch` before the SDK loads.
import { routeFetchRequests } from './firebaseFetch.js';
import { createAuthApi } from './authApi.js';
import { getEndpoints } from './endpoints.js';
import { FirebaseClient } from './FirebaseClient.js';
import { createRegistrationApi } from './registrationApi.js';
import { createResponseApi } from './responseApi.js';
import { createSurveyApi } from './surveyApi.js';
import { createSyncRequestApi } from './syncRequestApi.js';

/**
 * Returns the Firebase adapters. Nothing is read or requested before the first call.
 *
 * - `config`: `{ apiKey, projectId, appId, functionsRegion, emulators? }`, where
 *   `emulators` maps `auth`, `firestore` and `functions` to "host:port".
 * - `persistence`: the keychain adapter.
 * - `createAuthPersistence`: `getReactNativePersistence`, which only Firebase's
 *   React Native build exports.
 * - `transport`: the result of `createXhrTransport`.
 */
export function createApi({
  config,
  persistence,
  createAuthPersistence,
  transport,
}) {
  const { sdkOrigins, functionsUrl } = getEndpoints(config);
  routeFetchRequests(sdkOrigins, transport);
  const client = new FirebaseClient({
    config,
    keychain: persistence,
    createAuthPersistence,
  });
  return {
    auth: createAuthApi(client),
    surveyApi: createSurveyApi(client),
    responseApi: createResponseApi(client, { functionsUrl, transport }),
    syncRequestApi: createSyncRequestApi(client),
    registrationApi: createRegistrationApi(client),
  };
}
