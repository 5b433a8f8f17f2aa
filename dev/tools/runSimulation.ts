import { parseArgs } from 'node:util';

import { run } from 'jest';

// Runs the sync simulation for `--runs` consecutive seeds, starting at `--seed`.

const { values: options } = parseArgs({
  options: { runs: { type: 'string', default: '100' }, seed: { type: 'string', default: '1' } },
});
for (const [name, value] of Object.entries(options)) {
  if (!/^[1-9]\d*$/.test(value))
    throw new RangeError(`--${name} must be a positive integer, received ${value}`);
}

Object.assign(process.env, {
  NODE_ENV: 'test',
  SIMULATION_RUNS: options.runs,
  SIMULATION_SEED: options.seed,
});
void run(['test/integration/simulation', '--selectProjects', 'integration']);
