import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './types';

declare global {
  interface FormData {
    /** React Native's XMLHttpRequest streams such a part from disk. The DOM types omit it. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

export const SHARED_FILES_DIRECTORY = 'shared';

// The last three belong to expo-print, expo-image-picker and expo-document-picker. The rest of the
// cache directory holds files that the running app needs, such as its fonts.
const CACHE_DIRECTORIES = [SHARED_FILES_DIRECTORY, 'Print', 'ImagePicker', 'DocumentPicker'];

function deleteIfExists(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export const expoFiles: FileStorage = {
  hasFile: async (path) => new File(Paths.document, path).exists,

  readFile: async (path) => new File(Paths.document, path).bytes(),

  async writeFile(path, bytes) {
    // An interrupted write must not leave a truncated file that hasFile reports as present.
    const temporaryFile = new File(Paths.document, `${path}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    temporaryFile.moveSync(new File(Paths.document, path), { overwrite: true });
  },

  getFileUri: async (path) => new File(Paths.document, path).uri,

  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),

  async deleteCachedFiles() {
    for (const name of CACHE_DIRECTORIES) deleteIfExists(new Directory(Paths.cache, name));
  },

  async appendFileToForm(form, path, mimeType) {
    const { uri, name } = new File(Paths.document, path);
    form.append('file', { uri, name, type: mimeType });
  },
};
