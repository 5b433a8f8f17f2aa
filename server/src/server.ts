import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ConfigError } from './config.js';
import type { Dependencies } from './dependencies.js';
import { runMaintenance } from './maintenance.js';

const MAINTENANCE_INTERVAL_MS = 30_000;
const SHUTDOWN_TIMEOUT_MS = 30_000;
const IDLE_CONNECTION_SWEEP_INTERVAL_MS = 50;
// Above the 60 seconds of common proxies, which would otherwise reuse a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Finishes the requests in progress, then closes the database connections. */
  close(): Promise<void>;
}

export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const { database, config } = dependencies;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  try {
    await once(server.listen(config.port, config.host), 'listening');
  } catch (error) {
    throw new ConfigError(`Check HOST and PORT. ${String(error)}`);
  }
  const maintenanceTimer = setInterval(
    () => void runMaintenance(dependencies),
    MAINTENANCE_INTERVAL_MS,
  );

  return {
    // address() is a string only for a Unix socket, and null only before listening.
    port: (server.address() as AddressInfo).port,
    async close() {
      clearInterval(maintenanceTimer);
      // close() alone leaves a connection open that becomes idle after the call.
      const sweepTimer = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CONNECTION_SWEEP_INTERVAL_MS,
      );
      const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(sweepTimer);
      clearTimeout(timeoutTimer);
      await database.$client.end();
    },
  };
}

/** The listeners remain, because npm forwards a signal that the terminal has already delivered. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
