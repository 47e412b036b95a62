import { ApiError } from '../../src/core/errors.js';
import { createDeferred } from '../support/promises.js';

/** Makes a phone's requests and storage writes fail at random. */
export class FaultInjector {
  constructor(phone, random) {
    this.phone = phone;
    this.random = random;
    // Each seed has its own rates, so that runs with few and with many faults both occur.
    this.requestFaultRate = random.pickItem([0.05, 0.2, 0.5]);
    this.writeFaultRate = random.pickItem([0, 0.02, 0.1]);
    /** Functions that finish a late commit or a delayed request. */
    this.delayedOperations = [];
  }

  interceptRequest(execute) {
    if (!this.random.getBoolean(this.requestFaultRate)) {
      return execute();
    }
    const fault = this.random.pickItem([
      this.failRequest,
      this.dropReply,
      this.commitLate,
      this.delayRequest,
      this.delayReply,
      this.endProcess,
    ]);
    return fault.call(this, execute);
  }

  interceptWrite(execute) {
    if (!this.random.getBoolean(this.writeFaultRate)) {
      return execute();
    }
    return this.random.getBoolean()
      ? Promise.reject(new Error('The write failed'))
      : this.endProcess(execute);
  }

  async failRequest() {
    throw new ApiError('network', 'The connection was cut');
  }

  async dropReply(execute) {
    await execute();
    throw new ApiError('timeout', 'The reply was lost');
  }

  async commitLate(execute) {
    this.delayedOperations.push(() => execute().catch(() => {}));
    throw new ApiError('timeout', 'The request is still on its way');
  }

  async delayRequest(execute) {
    await this.waitForRelease();
    return execute();
  }

  async delayReply(execute) {
    const result = await execute();
    await this.waitForRelease();
    return result;
  }

  /** The process ends just before or just after the operation takes effect. */
  async endProcess(execute) {
    const operation = this.random.getBoolean() ? execute() : null;
    this.phone.endProcess();
    await operation;
  }

  waitForRelease() {
    const release = createDeferred();
    this.delayedOperations.push(release.resolve);
    return release.promise;
  }

  releaseOne() {
    if (this.delayedOperations.length > 0) {
      const index = this.random.getInteger(
        0,
        this.delayedOperations.length - 1,
      );
      this.delayedOperations.splice(index, 1)[0]();
    }
  }

  stop() {
    this.requestFaultRate = 0;
    this.writeFaultRate = 0;
    this.delayedOperations.splice(0).forEach(release => release());
  }
}
