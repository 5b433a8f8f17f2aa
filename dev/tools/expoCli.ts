import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import path from 'node:path';

export const DEV_DIRECTORY = path.dirname(__dirname);

interface ExpoOptions extends Pick<SpawnOptions, 'stdio'> {
  variables?: Record<string, string>;
}

/** Runs Expo's CLI on the dev entry. */
export function spawnExpo(args: string[], { stdio, variables }: ExpoOptions): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_DIRECTORY,
    stdio,
    // Without EXPO_OFFLINE the CLI stops when it cannot reach Expo's servers.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...variables },
  });
}
