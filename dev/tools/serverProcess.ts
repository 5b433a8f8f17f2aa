import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  /** Resolves when the process has ended, for whatever reason. */
  exit: Promise<unknown>;
  stop: () => Promise<void>;
}

export interface TemporaryServer extends ServerProcess {
  databaseUrl: string;
}

type SpawnedServer = Omit<ServerProcess, 'url'> & { readyLine: string };

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/** Resolves at the first output line that matches `readyPattern`, and prints all other lines. */
async function spawnServer(args: string[], readyPattern: RegExp): Promise<SpawnedServer> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const readyLine = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) =>
      readyPattern.test(line) ? resolve(line) : console.log(line),
    );
    child.on('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });

  async function stopServer(): Promise<void> {
    child.kill();
    await exit;
  }
  return { readyLine, exit, stop: stopServer };
}

/** Starts the server on the database of DATABASE_URL, which it creates and migrates. */
export async function startDevServer(): Promise<ServerProcess> {
  const readyPattern = /^.* is listening on /;
  const { readyLine, ...server } = await spawnServer(['dev/main.ts'], readyPattern);
  const address = readyLine.replace(readyPattern, '').replace('0.0.0.0', '127.0.0.1');
  return { ...server, url: `http://${address}` };
}

/** Starts the server on a free port and a database that `stop` drops. */
export async function startTemporaryServer(args: string[] = []): Promise<TemporaryServer> {
  const { readyLine, ...server } = await spawnServer(['dev/temporaryServer.ts', ...args], /^\{/);
  const addresses: Pick<TemporaryServer, 'url' | 'databaseUrl'> = JSON.parse(readyLine);
  return { ...server, ...addresses };
}
