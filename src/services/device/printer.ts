import { toByteArray } from 'base64-js';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { A4_HEIGHT_POINTS, A4_WIDTH_POINTS, PAGE_MARGIN_POINTS } from './pageLayout';
import type { Printer } from './types';

/** Recent WebKit applies the `@page` margin inside the printer's own, and older WebKit ignores it. */
function removePageMargin(html: string): string {
  return html.replace('</head>', '<style>@page { margin: 0; }</style></head>');
}

export const expoPrinter: Printer = {
  async printPdf(html) {
    const { base64 } = await printToFileAsync({
      html: Platform.OS === 'ios' ? removePageMargin(html) : html,
      width: A4_WIDTH_POINTS,
      height: A4_HEIGHT_POINTS,
      margins: {
        top: PAGE_MARGIN_POINTS,
        right: PAGE_MARGIN_POINTS,
        bottom: PAGE_MARGIN_POINTS,
        left: PAGE_MARGIN_POINTS,
      },
      // Android's WebView would otherwise apply the system font scale to the document.
      textZoom: 100,
      // In Expo Go for Android the output file is outside the directories that the app may read.
      base64: true,
    });
    if (!base64) {
      throw new Error('printToFileAsync returned no base64 content');
    }
    return toByteArray(base64);
  },
};
