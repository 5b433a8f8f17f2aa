import { asyncNoop } from 'es-toolkit/function/asyncNoop';

import type { FileStorage, SecureStorage } from '../../src/services/device/types';

const FILE_CACHE_NAME = 'documents';

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

function openFileCache(): Promise<Cache> {
  return caches.open(FILE_CACHE_NAME);
}

async function readFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const cache = await openFileCache();
  const response = await cache.match(`/${path}`);
  if (!response) {
    throw new Error(`No file exists at path ${path}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

export const browserFiles: FileStorage = {
  readFile,

  async hasFile(path) {
    const cache = await openFileCache();
    return (await cache.match(`/${path}`)) !== undefined;
  },

  async writeFile(path, bytes) {
    const cache = await openFileCache();
    await cache.put(`/${path}`, new Response(bytes.slice()));
  },

  getFileUri: async (path) => URL.createObjectURL(new Blob([await readFile(path)])),

  async deleteDirectory(path) {
    const cache = await openFileCache();
    for (const request of await cache.keys()) {
      if (new URL(request.url).pathname.startsWith(`/${path}/`)) {
        await cache.delete(request);
      }
    }
  },

  // A browser keeps no copy of a printed, shared or picked file.
  deleteCachedFiles: asyncNoop,

  async appendFileToForm(form, path, mimeType) {
    form.append('file', new Blob([await readFile(path)], { type: mimeType }));
  },
};

export async function clearBrowserStorage(): Promise<void> {
  localStorage.clear();
  await caches.delete(FILE_CACHE_NAME);
}
