import { getReactNativePersistence } from 'firebase/auth';
import { createApi } from '../src/api/createApi.js';
import { createXhrTransport } from '../src/api/xhrTransport.js';
import { registerApp } from '../src/registerApp.js';
import { withAirplaneMode } from './browser/airplaneMode.js';
import { createBrowserServices } from './browser/createBrowserServices.js';
import { DatePicker } from './browser/DatePicker.js';
import { mountApp } from './browser/mountApp.js';
import { relayPushMessages } from './browser/relayPushMessages.js';
import { withSessionRevocation } from './browser/sessionRevocation.js';

async function startPreviewApp() {
  const browserServices = await createBrowserServices();
  const configResponse = await fetch('/firebase-config.json');
  const api = createApi({
    config: await configResponse.json(),
    persistence: browserServices.keychain,
    createAuthPersistence: getReactNativePersistence,
    transport: withAirplaneMode(createXhrTransport({ XMLHttpRequest })),
  });
  const services = {
    ...api,
    ...browserServices,
    auth: withSessionRevocation(api.auth),
  };
  const { store } = registerApp({ services, DatePicker });
  relayPushMessages(services, store);
  mountApp();
}

startPreviewApp();
