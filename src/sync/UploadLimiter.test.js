import { flushPromises, waitForever } from '../../test/support/promises.js';
import { ApiError } from '../core/errors.js';
import { UploadLimiter } from './UploadLimiter.js';

const createFailingStep = code => () =>
  Promise.reject(new ApiError(code, `Failed with ${code}`));

async function runSteps(limiter, codes) {
  const results = await Promise.allSettled(
    codes.map(code => limiter.runStep(createFailingStep(code))),
  );
  return results.map(result => result.reason.code);
}

test('halves its concurrency after a timeout', async () => {
  const limiter = new UploadLimiter(8);
  await runSteps(limiter, ['timeout']);
  let startedCount = 0;

  for (let index = 0; index < 8; index += 1) {
    limiter.runStep(() => {
      startedCount += 1;
      return waitForever();
    });
  }
  await flushPromises();

  expect(startedCount).toBe(4);
});

test('aborts the queued steps after three connection failures in a row', async () => {
  const codes = await runSteps(new UploadLimiter(1), Array(4).fill('network'));

  expect(codes).toEqual(['network', 'network', 'network', 'aborted']);
});

test('does not take refusals for a failing network', async () => {
  const refusals = Array(4).fill('permission-denied');

  expect(await runSteps(new UploadLimiter(1), refusals)).toEqual(refusals);
});

test('tries again once it has been idle', async () => {
  const limiter = new UploadLimiter(1);
  await runSteps(limiter, Array(4).fill('network'));
  await flushPromises();

  expect(await runSteps(limiter, ['network'])).toEqual(['network']);
});
