import { InvalidArgumentError, program } from 'commander';
import { runSimulation } from './Simulation.js';

const PROGRESS_INTERVAL = 500;

function parsePositiveInteger(text) {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new InvalidArgumentError('Expected a positive integer.');
  }
  return Number(text);
}

const { firstSeed, seedCount } = program
  .name('npm run simulate --')
  .description(
    'Runs random interviews and faults through the real controllers.',
  )
  .option('--first-seed <seed>', 'first seed', parsePositiveInteger, 1)
  .option('--seed-count <count>', 'number of seeds', parsePositiveInteger, 1000)
  .parse()
  .opts();

let responseCount = 0;
for (let passedCount = 1; passedCount <= seedCount; passedCount += 1) {
  responseCount += await runSimulation(firstSeed + passedCount - 1);
  if (passedCount % PROGRESS_INTERVAL === 0 || passedCount === seedCount) {
    console.log(
      `${passedCount} seeds passed, ${responseCount} responses delivered`,
    );
  }
}
