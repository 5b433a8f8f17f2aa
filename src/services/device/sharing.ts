import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { SHARED_FILES_DIRECTORY } from './files';
import type { Sharing } from './types';

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%[\]{}^`]/g;

export const expoSharing: Sharing = {
  async shareFile({ fileName, mimeType, bytes }) {
    // The recipient sees the name on disk, and may read the file after the share sheet has closed.
    const safeName = fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '_');
    const file = new File(Paths.cache, SHARED_FILES_DIRECTORY, safeName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
