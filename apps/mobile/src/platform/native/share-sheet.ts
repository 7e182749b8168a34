import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../files.ts';

const OPTIONS_BY_FILE_TYPE = {
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
};

export const shareSheet: ShareSheet = {
  shareFile: (uri, fileType) => shareAsync(uri, OPTIONS_BY_FILE_TYPE[fileType]),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
