import { execFileSync } from 'node:child_process';

/** Tests that spawn the server run its production build, which also starts faster than tsx. */
export function setup() {
  execFileSync('npm', ['run', '--silent', 'build', '--', '--noCheck'], { stdio: 'inherit' });
}
