import { createApi } from '../../src/api/createApi.js';
import { createXhrTransport } from '../../src/api/xhrTransport.js';
import { createAuthPersistence } from './createAuthPersistence.js';
import { getEmulatorConfig } from './emulatorConfig.js';
import { NodeXMLHttpRequest } from './NodeXMLHttpRequest.js';

/** The phone's transport, in Node. */
export function createNodeTransport({ idleTimeoutMs } = {}) {
  return createXhrTransport({
    XMLHttpRequest: NodeXMLHttpRequest,
    idleTimeoutMs,
  });
}

/** The real adapters on the emulators. Pass a FaultProxy's `config` to use it. */
export function createEmulatorApi({
  persistence,
  config = getEmulatorConfig(),
  transport = createNodeTransport(),
}) {
  return createApi({ config, persistence, createAuthPersistence, transport });
}
