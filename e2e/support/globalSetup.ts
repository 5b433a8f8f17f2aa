import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import serveStatic from 'serve-static';

import { DEV_DIRECTORY, spawnExpo } from '../../dev/tools/expoCli';
import { listenOnFreePort } from '../../dev/tools/localServer';
import { startPrintServer } from '../../dev/tools/printServer';
import { startTemporaryServer } from '../../dev/tools/serverProcess';

const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

async function exportPreview() {
  if (process.env.REUSE_EXPORT && existsSync(path.join(EXPORT_DIRECTORY, 'index.html'))) return;
  const expo = spawnExpo(['export', '--platform', 'web', '--no-minify'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    variables: { EXPO_UNSTABLE_HEADLESS: '1' },
  });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

function servePreview() {
  const serveFile = serveStatic(EXPORT_DIRECTORY);
  return listenOnFreePort(
    createServer((request, response) =>
      serveFile(request, response, () => response.writeHead(404).end()),
    ),
  );
}

export default async function setUpServers() {
  const [server] = await Promise.all([startTemporaryServer(), exportPreview()]);
  const printServer = await startPrintServer();
  const previewServer = await servePreview();

  process.env.E2E_API_URL = server.url;
  process.env.E2E_PRINTER_URL = `http://127.0.0.1:${printServer.port}`;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${previewServer.port}`;

  return () => Promise.all([server.stop(), printServer.stop(), previewServer.stop()]);
}
