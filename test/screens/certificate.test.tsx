import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import PdfPages from '../../src/components/pdf/PdfPages';
import { deleteRecord, insertRecord } from '../../src/database/recordWrites';
import { listCertificateVersions } from '../../src/database/repositories/certificates';
import { addTestLineItem, createTestOrder } from '../support/factories';
import { pressButton } from '../support/interactions';
import { createTestDevice, renderApp, setOnline, type TestDevice } from '../support/renderApp';
import { waitForSharedHtml } from '../support/sharedHtml';

let device: TestDevice;
let orderId: string;

beforeEach(async () => {
  device = await createTestDevice();
  device.services.network.setOnline(false);
  ({ orderId } = await addTestLineItem(device.database, { unitPriceMinor: 315_000 }));
});

function listVersions() {
  return listCertificateVersions(device.database, orderId);
}

function insertCertificateWithoutFile(currency = 'RUB') {
  const fields = {
    orderId,
    fileKey: 'other-device.pdf',
    totalMinor: 315_000,
    currency,
    signed: true,
  };
  return insertRecord(device.database, 'certificates', fields);
}

describe('a new version', () => {
  it('is saved with its total when it is shared', async () => {
    await renderApp(device, 'Certificate', { orderId });

    await pressButton('Share');

    expect(await waitForSharedHtml(device)).toContain('3,150.00');
    expect(await listVersions()).toMatchObject([
      { totalMinor: 315_000, currency: 'RUB', signed: false },
    ]);
  });

  it('is saved once when Save and Share are pressed together', async () => {
    await renderApp(device, 'Certificate', { orderId });
    const shareButton = await screen.findByRole('button', { name: 'Share', disabled: false });
    const saveButton = screen.getByRole('button', { name: 'Save to order history' });

    await act(async () => [saveButton, shareButton].forEach((button) => fireEvent.press(button)));

    await screen.findByText(/^Saved on/);
    expect(await listVersions()).toHaveLength(1);
  });

  it('can be shared again, as the same version, when the share promise never settles', async () => {
    const { shareFile } = device.services.sharing;
    shareFile.mockReturnValue(new Promise(() => {}));
    await renderApp(device, 'Certificate', { orderId });

    await pressButton('Share');
    await screen.findByText(/^Saved on/);
    await pressButton('Share');

    await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(2));
    expect(await listVersions()).toHaveLength(1);
  });

  it('is printed again with the header that a sync delivers', async () => {
    await renderApp(device, 'Certificate', { orderId });
    await screen.findByRole('button', { name: 'Share', disabled: false });

    device.server.workspace.certificateHeader = 'Open on Sundays';
    await setOnline(device, true);

    await waitFor(() =>
      expect(device.services.printer.printPdf).toHaveBeenLastCalledWith(
        expect.stringContaining('Open on Sundays'),
      ),
    );
  });

  it('follows the saved versions in number', async () => {
    await insertCertificateWithoutFile();

    await renderApp(device, 'Certificate', { orderId });

    expect(await screen.findByText(/version 2$/)).toBeOnTheScreen();
  });

  it('is printed by Retry after a failure', async () => {
    device.services.printer.printPdf.mockRejectedValueOnce(new Error('Out of memory'));
    await renderApp(device, 'Certificate', { orderId });
    await screen.findByText('Could not make the PDF');

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Share', disabled: false })).toBeOnTheScreen();
  });

  it('can be shared although the viewer fails', async () => {
    await renderApp(device, 'Certificate', { orderId });
    await screen.findByRole('button', { name: 'Share', disabled: false });

    fireEvent(screen.UNSAFE_getByType(PdfPages), 'error', 'Invalid PDF structure');

    expect(await screen.findByText('Could not show the PDF')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('is withdrawn when the order is deleted', async () => {
    await renderApp(device, 'Certificate', { orderId });

    await deleteRecord(device.database, 'orders', orderId);

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  });

  it('needs a line item', async () => {
    const order = await createTestOrder(device.database);

    await renderApp(device, 'Certificate', { orderId: order.id });

    expect(await screen.findByText('No work or parts yet')).toBeOnTheScreen();
  });
});

describe('a saved version', () => {
  it('does not change when the order is edited', async () => {
    await renderApp(device, 'Certificate', { orderId });
    await pressButton('Save to order history');
    await screen.findByText(/^Saved on/);
    screen.unmount();
    await addTestLineItem(device.database, { orderId, name: 'Door seal' });
    const [version] = await listVersions();

    await renderApp(device, 'Certificate', { orderId, certificateId: version?.id });
    await pressButton('Share');

    expect(await waitForSharedHtml(device)).not.toContain('Door seal');
  });

  it('is downloaded on a device that lacks its file', async () => {
    const certificate = await insertCertificateWithoutFile();
    device.server.setHandler(
      'GET /certificates/:id/file',
      () => new Uint8Array(Buffer.from('%PDF-stored')).buffer,
    );
    device.services.network.setOnline(true);
    await renderApp(device, 'Certificate', { orderId, certificateId: certificate.id });

    await pressButton('Share');

    expect(await waitForSharedHtml(device)).toBe('%PDF-stored');
  });

  it('says offline that its file has to be downloaded', async () => {
    const certificate = await insertCertificateWithoutFile();
    device.server.setFailure('network_error');

    await renderApp(device, 'Certificate', { orderId, certificateId: certificate.id });

    expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
  });

  it('is downloaded without a tap when the device reconnects', async () => {
    const certificate = await insertCertificateWithoutFile();
    device.server.setHandler('GET /certificates/:id/file', () => new Uint8Array(1).buffer);
    device.server.setFailure('network_error');
    await renderApp(device, 'Certificate', { orderId, certificateId: certificate.id });
    await screen.findByText('Not on this phone yet');

    device.server.setFailure(null);
    await setOnline(device, true);

    expect(await screen.findByRole('button', { name: 'Share', disabled: false })).toBeOnTheScreen();
  });

  it('stays listed on a deleted order', async () => {
    await insertCertificateWithoutFile();
    await deleteRecord(device.database, 'orders', orderId);

    await renderApp(device, 'OrderCard', { orderId });

    expect(await screen.findByText('Version 1')).toBeOnTheScreen();
  });

  it('is listed on the order in the currency that it was issued in', async () => {
    await insertCertificateWithoutFile('USD');

    await renderApp(device, 'OrderCard', { orderId });

    expect(await screen.findByText('$3,150')).toBeOnTheScreen();
  });
});

it('shares an estimate without saving a version', async () => {
  await renderApp(device, 'Estimate', { orderId });

  await pressButton('Share');

  expect(await waitForSharedHtml(device)).toContain('Repair estimate');
  expect(await listVersions()).toEqual([]);
});
