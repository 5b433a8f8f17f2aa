// npm run screenshots -- [FILTER] [--variant en|ru|long]... [--reuse-export]
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: ['en', 'ru', 'long'] },
    'reuse-export': { type: 'boolean', default: false },
  },
});

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    `--config=${__dirname}`,
    `--grep=${filters.join('|') || '.'}`,
    ...options.variant.map((variant) => `--project=${variant}`),
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, ...(options['reuse-export'] && { REUSE_EXPORT: '1' }) },
  },
);

process.exitCode = status ?? 1;
