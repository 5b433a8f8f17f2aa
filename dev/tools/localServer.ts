import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LocalServer {
  port: number;
  stop: () => Promise<void>;
}

export async function listenOnFreePort(server: Server): Promise<LocalServer> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // address() is a string only for a pipe, and null only before listening.
  const { port } = server.address() as AddressInfo;

  return {
    port,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
