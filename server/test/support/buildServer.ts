import { execFileSync } from 'node:child_process';

// Type checking is a separate script. Without it, tsc need not read the libraries' declarations.
const TRANSPILE_ONLY_OPTIONS = ['--noCheck', '--noResolve'];

/** Tests that spawn the server run its production build, which also starts faster than tsx. */
export function setup() {
  execFileSync('npm', ['run', '--silent', 'build', '--', ...TRANSPILE_ONLY_OPTIONS], {
    stdio: 'inherit',
  });
}
