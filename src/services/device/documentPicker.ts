import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from './types';

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({
      // Providers label CSV files with many MIME types, so a filter would disable valid files.
      type: '*/*',
      // Android's content URI is readable as it is, whereas Expo Go may not read the copy.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    if (!assets?.[0]) {
      return null;
    }
    const { uri, name, size } = assets[0];
    const file = new File(uri);
    return { fileName: name, sizeBytes: size ?? file.size, readBytes: () => file.bytes() };
  },
};
