import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const RESOLUTION = 1_000_000;

/** Random choices that repeat for the same `seed`. */
export class Random {
  constructor(seed) {
    this.generator = xoroshiro128plus(seed);
  }

  /** Both limits are inclusive. */
  getInteger(min, max) {
    return uniformInt(this.generator, min, max);
  }

  getBoolean(probability = 0.5) {
    return this.getInteger(0, RESOLUTION - 1) < probability * RESOLUTION;
  }

  pickItem(items) {
    return items[this.getInteger(0, items.length - 1)];
  }
}
