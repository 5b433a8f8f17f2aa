import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { toCalendarDate } from '../../src/domain/dates';
import { DATA_SETS, type DataSet } from '../demo/dataSets';
import { seedDemo, type SeedOptions } from '../demo/seedDemo';
import { signInTestAccount } from '../demo/testAccounts';
import { spawnExpo } from './expoCli';
import { startPrintServer } from './printServer';
import { startDevServer } from './serverProcess';

function parseOptions(): { metroPort: string; dataSet: DataSet } {
  const { values } = parseArgs({
    options: { port: { type: 'string', default: '8081' }, demo: { type: 'string', default: 'en' } },
  });
  const dataSet = DATA_SETS.find((name) => name === values.demo);
  if (!dataSet) {
    throw new Error(`--demo must be one of ${DATA_SETS.join(', ')}, received ${values.demo}`);
  }
  return { metroPort: values.port, dataSet };
}

async function seedDemoIfMissing(options: SeedOptions): Promise<void> {
  const { session } = await signInTestAccount(options.apiUrl, 'owner', options.demoId);
  if (!session.workspace) {
    await seedDemo(options);
  }
}

function printTestLogins(apiUrl: string, previewUrl: string): void {
  console.log(`
Server         ${apiUrl}
New account    ${previewUrl}
Demo owner     ${previewUrl}/?login=owner
Demo member    ${previewUrl}/?login=member

A browser profile runs one tab at a time; use a private window as a second device.
On a device, scan the QR code with Expo Go and choose the login there.
`);
}

async function main(): Promise<void> {
  const { metroPort, dataSet } = parseOptions();
  const server = await startDevServer();
  const printServer = await startPrintServer();
  try {
    // Each day has its own demo workspace, so that its visits are always around today.
    const demoId = `${dataSet}-${toCalendarDate(new Date())}`;
    const printerUrl = `http://127.0.0.1:${printServer.port}`;
    await seedDemoIfMissing({ apiUrl: server.url, printerUrl, demoId, dataSet });
    printTestLogins(server.url, `http://localhost:${metroPort}`);

    const hostType = process.env.HOST === '127.0.0.1' ? 'localhost' : 'lan';
    const expo = spawnExpo(['start', '--port', metroPort, '--host', hostType], {
      stdio: 'inherit',
      variables: {
        EXPO_PUBLIC_API_PORT: new URL(server.url).port,
        EXPO_PUBLIC_PRINTER_PORT: String(printServer.port),
        EXPO_PUBLIC_DEMO_ID: demoId,
      },
    });
    const signals = ['SIGINT', 'SIGTERM'].map((signal) => once(process, signal));
    await Promise.race([once(expo, 'exit'), server.exit, ...signals]);
    expo.kill();
    process.exitCode = expo.exitCode ?? 0;
  } finally {
    await Promise.all([server.stop(), printServer.stop()]);
  }
}

main().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
