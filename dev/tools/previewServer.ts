import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import serveStatic from 'serve-static';

import { DEV_DIRECTORY, spawnExpo } from './expoCli';
import { listenOnFreePort, type LocalServer } from './localServer';

const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

interface ExportOptions {
  /** Tests leave it off, because minifying makes a first export slower. */
  isMinified?: boolean;
}

export async function exportPreview({ isMinified = false }: ExportOptions = {}): Promise<void> {
  const canReuse = !isMinified && existsSync(path.join(EXPORT_DIRECTORY, 'index.html'));
  if (process.env.REUSE_EXPORT && canReuse) return;
  const expo = spawnExpo(['export', '--platform', 'web', ...(isMinified ? [] : ['--no-minify'])], {
    stdio: ['ignore', 'ignore', 'inherit'],
    variables: { EXPO_UNSTABLE_HEADLESS: '1' },
  });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

export function servePreview(): Promise<LocalServer> {
  const serveFile = serveStatic(EXPORT_DIRECTORY);
  return listenOnFreePort(
    createServer((request, response) =>
      serveFile(request, response, () => response.writeHead(404).end()),
    ),
  );
}
