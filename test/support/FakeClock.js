import minBy from 'lodash-es/minBy.js';
import { flushPromises } from './promises.js';

/** A clock that moves only when told to. Its timers ignore wall clock changes. */
export class FakeClock {
  constructor(startMs = Date.now()) {
    this.wallClockOffsetMs = startMs;
    this.elapsedMs = 0;
    this.timers = new Set();
  }

  now() {
    return this.wallClockOffsetMs + this.elapsedMs;
  }

  setTimeout(callback, delayMs) {
    const timer = { callback, dueMs: this.elapsedMs + delayMs };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Lets `durationMs` pass, and finishes the work that each timer starts. */
  async advance(durationMs) {
    const endMs = this.elapsedMs + durationMs;
    await flushPromises();
    let timer = minBy([...this.timers], 'dueMs');
    while (timer && timer.dueMs <= endMs) {
      this.timers.delete(timer);
      this.elapsedMs = Math.max(this.elapsedMs, timer.dueMs);
      timer.callback();
      await flushPromises();
      timer = minBy([...this.timers], 'dueMs');
    }
    this.elapsedMs = Math.max(this.elapsedMs, endMs);
  }

  /** Changes the wall clock, as the user or the network can. */
  shiftWallClock(offsetMs) {
    this.wallClockOffsetMs += offsetMs;
  }

  clearTimers() {
    this.timers.clear();
  }
}
