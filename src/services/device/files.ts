import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './types';

declare global {
  interface FormData {
    /** React Native's XMLHttpRequest streams such a part from disk. The DOM types omit it. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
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

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) {
      directory.delete();
    }
  },

  async appendFileToForm(form, path, mimeType) {
    const { uri, name } = new File(Paths.document, path);
    form.append('file', { uri, name, type: mimeType });
  },
};
