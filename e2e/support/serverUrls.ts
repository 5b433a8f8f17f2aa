/** Returns the addresses of the servers that globalSetup.ts started. */
export function getServerUrls() {
  return {
    apiUrl: process.env.E2E_API_URL ?? '',
    printerUrl: process.env.E2E_PRINTER_URL ?? '',
    previewUrl: process.env.E2E_PREVIEW_URL ?? '',
  };
}
