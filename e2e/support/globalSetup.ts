import { exportPreview, servePreview } from '../../dev/tools/previewServer';
import { startPrintServer } from '../../dev/tools/printServer';
import { startTemporaryServer } from '../../dev/tools/serverProcess';

export default async function setUpServers() {
  const [server] = await Promise.all([startTemporaryServer(), exportPreview()]);
  const printServer = await startPrintServer();
  const previewServer = await servePreview();

  process.env.E2E_API_URL = server.url;
  process.env.E2E_PRINTER_URL = `http://127.0.0.1:${printServer.port}`;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${previewServer.port}`;

  return () => Promise.all([server.stop(), printServer.stop(), previewServer.stop()]);
}
