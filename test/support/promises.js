import { setImmediate } from 'node:timers/promises';

/** Lets all work on in-memory fakes finish, since those use only promises. */
export const flushPromises = () => setImmediate();

/** Returns a promise that never settles, like a request on a dead link. */
export const waitForever = () => new Promise(() => {});

/** Returns `{ promise, resolve }`, to hold an operation until the test releases it. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
}
