/* eslint-disable @typescript-eslint/no-require-imports -- `require` defers evaluating the spreadsheet library until one of these screens opens. */
import type { ExportScreen } from '../screens/dataTransfer/ExportScreen';
import type { ImportScreen } from '../screens/dataTransfer/ImportScreen';

export function loadImportScreen(): typeof ImportScreen {
  return require('../screens/dataTransfer/ImportScreen').ImportScreen;
}

export function loadExportScreen(): typeof ExportScreen {
  return require('../screens/dataTransfer/ExportScreen').ExportScreen;
}
