import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import path from 'node:path';

export const DEV_DIRECTORY = path.dirname(__dirname);

const DEFAULT_VARIABLES = {
  // Without it the CLI stops when it cannot reach Expo's servers.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // In headless mode the CLI would skip its check of the web packages, and warn about that.
  EXPO_NO_WEB_SETUP: '0',
};

interface ExpoOptions extends Pick<SpawnOptions, 'stdio'> {
  variables?: Record<string, string>;
}

/** Runs Expo's CLI on the dev entry. */
export function spawnExpo(args: string[], { stdio, variables }: ExpoOptions): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_DIRECTORY,
    stdio,
    env: { ...DEFAULT_VARIABLES, ...process.env, ...variables },
  });
}
