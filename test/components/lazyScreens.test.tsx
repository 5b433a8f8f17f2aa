import { createTestDevice, renderApp } from '../support/renderApp';

const mockOnSpreadsheetLibraryLoad = jest.fn();
jest.mock('@e965/xlsx', () => {
  mockOnSpreadsheetLibraryLoad();
  return jest.requireActual('@e965/xlsx');
});

it('starts the app without evaluating the spreadsheet library', async () => {
  await renderApp(await createTestDevice(), 'ContactImport');

  expect(mockOnSpreadsheetLibraryLoad).not.toHaveBeenCalled();
});
