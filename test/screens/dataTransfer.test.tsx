import { screen, waitFor } from '@testing-library/react-native';

import { listStoredRecords } from '../../src/database/repositories/importedRecords';
import { pressButton, selectOption } from '../support/interactions';
import { createTestDevice, renderApp, type TestDevice } from '../support/renderApp';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

async function chooseOption(pickerName: RegExp, optionName: string | RegExp) {
  await screen.findByRole('button', { name: pickerName, disabled: false });
  await pressButton(pickerName);
  await selectOption(optionName);
}

async function previewParts(bytes: Uint8Array, sizeBytes = bytes.length) {
  device.services.documentPicker.pickDocument.mockResolvedValue({
    fileName: 'stock.csv',
    sizeBytes,
    readBytes: async () => bytes,
  });
  await renderApp(device, 'Import', { kind: 'parts' });
  await pressButton('Choose file');
}

describe('the import preview', () => {
  it('stores nothing before the user confirms', async () => {
    await previewParts(Buffer.from('Name,Stock\nBelt,3'));
    await screen.findByText('Import 1 row');

    expect(await listStoredRecords(device.database, 'parts')).toEqual([]);
  });

  it('imports from the column that the user chose', async () => {
    await previewParts(Buffer.from('Name,Price,Trade\nBelt,900,700'));

    await chooseOption(/^Sale price:/, /Trade/);
    await screen.findByRole('button', { name: 'Sale price: Trade', disabled: false });
    await pressButton('Import 1 row');
    await screen.findByText('Parts added: 1');

    expect(await listStoredRecords(device.database, 'parts')).toMatchObject([
      { salePriceMinor: 70_000 },
    ]);
  });

  it('reads the file again in the encoding that the user chose', async () => {
    await previewParts(Buffer.from('Name,Stock\n\x92\x9D\x8D,3', 'latin1'));

    await chooseOption(/^Text encoding:/, 'IBM866');

    expect(await screen.findByText('ТЭН')).toBeOnTheScreen();
  });

  it('lists further invalid rows on request', async () => {
    await previewParts(Buffer.from(`Name,Stock${'\nBelt,many'.repeat(4)}`));

    await pressButton('Show more (1)');

    expect(await screen.findByText('Row 5')).toBeOnTheScreen();
  });

  it('refuses a file by its reported size', async () => {
    await previewParts(Buffer.from('Name\nBelt'), 11_000_000);

    expect(await screen.findByText(/The file is larger than 10 MB/)).toBeOnTheScreen();
  });
});

it('exports again while the first share sheet has not reported back', async () => {
  device.services.sharing.shareFile.mockReturnValue(new Promise(() => {}));
  await renderApp(device, 'Export');
  await pressButton('Export and share');
  await waitFor(() => expect(device.services.sharing.shareFile).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Export and share', busy: false });

  await pressButton('Export and share');

  await waitFor(() => expect(device.services.sharing.shareFile).toHaveBeenCalledTimes(2));
});
