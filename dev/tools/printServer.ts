import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { type Browser, chromium } from '@playwright/test';

import { getChromiumOptions } from './chromium';
import { listenOnFreePort, type LocalServer } from './localServer';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

async function printPdf(browser: Browser, html: string): Promise<Buffer> {
  // A device must print without a network, so a document that needs one has to fail here too.
  const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
  try {
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await page.close();
  }
}

/** Starts the stand-in for expo-print: it answers a POST of HTML with the PDF that Chromium prints. */
export async function startPrintServer(): Promise<LocalServer> {
  let browserPromise: Promise<Browser> | undefined;

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { origin } = request.headers;
    if (origin !== undefined && !LOOPBACK_ORIGIN.test(origin)) {
      response.writeHead(403).end();
      return;
    }
    response.setHeader('Access-Control-Allow-Origin', '*');
    try {
      browserPromise ??= chromium.launch(getChromiumOptions());
      const pdf = await printPdf(await browserPromise, await text(request));
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  }

  const server = await listenOnFreePort(createServer(handleRequest));
  return {
    port: server.port,
    async stop() {
      await server.stop();
      await (await browserPromise)?.close();
    },
  };
}
