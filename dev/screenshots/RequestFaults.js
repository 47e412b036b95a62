import { throwIfAirplaneMode } from '../browser/airplaneMode.js';

/** A FakeBackend transport that follows airplane mode and injects faults. */
export class RequestFaults {
  faultsByName = new Map();

  /** After `afterCount` more requests named `name`, awaits `inject()` before each. */
  add(name, afterCount, inject) {
    this.faultsByName.set(name, { remainingCount: afterCount, inject });
  }

  clear() {
    this.faultsByName.clear();
  }

  transport = async ({ name }, execute) => {
    throwIfAirplaneMode();
    const fault = this.faultsByName.get(name);
    if (fault && fault.remainingCount-- <= 0) {
      await fault.inject();
    }
    return execute();
  };
}
