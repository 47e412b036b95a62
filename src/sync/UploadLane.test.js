import {
  flushPromises,
  waitForever,
} from '../../test/support/flushPromises.js';
import { ApiError } from '../core/errors.js';
import { UploadLane } from './UploadLane.js';

const createFailingStep = code => () =>
  Promise.reject(new ApiError(code, `Failed with ${code}`));

async function runSteps(lane, codes) {
  const results = await Promise.allSettled(
    codes.map(code => lane.runStep(createFailingStep(code))),
  );
  return results.map(result => result.reason.code);
}

test('halves its concurrency after a timeout', async () => {
  const lane = new UploadLane(8);
  await runSteps(lane, ['timeout']);
  let startedCount = 0;

  for (let index = 0; index < 8; index += 1) {
    lane.runStep(() => {
      startedCount += 1;
      return waitForever();
    });
  }
  await flushPromises();

  expect(startedCount).toBe(4);
});

test('aborts the queued steps after three connection failures in a row', async () => {
  const codes = await runSteps(new UploadLane(1), Array(4).fill('network'));

  expect(codes).toEqual(['network', 'network', 'network', 'aborted']);
});

test('does not take refusals for a failing network', async () => {
  const refusals = Array(4).fill('permission-denied');

  expect(await runSteps(new UploadLane(1), refusals)).toEqual(refusals);
});

test('tries again once it has been idle', async () => {
  const lane = new UploadLane(1);
  await runSteps(lane, Array(4).fill('network'));
  await flushPromises();

  expect(await lane.runStep(() => {})).toBeUndefined();
});
