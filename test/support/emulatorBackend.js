import { createEmulatorApi } from './emulatorApi.js';
import { createEmulatorOffice } from './emulatorOffice.js';

/** The emulators with the interface of a FakeBackend, for one test file. */
export function setUpEmulatorBackend() {
  const office = createEmulatorOffice();
  afterAll(() => office.close());
  return { office, createApi: createEmulatorApi };
}
