import type { Printer } from '../../src/services/device/types';
import { throwIfFailing } from './fakeDevice';

/**
 * Sends the HTML to the print server. A device prints without a network, so the request goes through
 * a shared worker, which the offline mode of DevTools and Playwright does not affect.
 */
export function createBrowserPrinter(printerUrl: string): Printer {
  const worker = new window.SharedWorker('/printWorker.js');

  return {
    printPdf: (html) =>
      new Promise((resolve, reject) => {
        throwIfFailing('printer');
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = ({ data }: MessageEvent<Uint8Array | Error>) =>
          data instanceof Error ? reject(data) : resolve(data);
        worker.port.postMessage({ printerUrl, html }, [port2]);
      }),
  };
}
