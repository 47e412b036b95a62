import { runSimulation } from './Simulation.js';

const SEED_COUNT = 200;
const TIMEOUT_MS = 180_000;

test(
  `delivers every finished response once and unchanged, for ${SEED_COUNT} seeds of faults`,
  async () => {
    let responseCount = 0;

    for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
      responseCount += await runSimulation(seed);
    }

    // A simulation that finishes few interviews would prove little.
    expect(responseCount).toBeGreaterThan(5 * SEED_COUNT);
  },
  TIMEOUT_MS,
);
