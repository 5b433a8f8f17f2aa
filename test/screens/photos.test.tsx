import { screen, waitFor } from '@testing-library/react-native';

import { deleteRecord, insertRecord } from '../../src/database/recordWrites';
import { listPhotos } from '../../src/database/repositories/photos';
import { navigationRef } from '../../src/navigation/navigationRef';
import { ApiError } from '../../src/services/api/apiError';
import { saveRecordWithFile } from '../../src/services/file/recordFiles';
import { createTestOrder } from '../support/factories';
import { JPEG_BYTES } from '../support/fakeServices';
import { pressButton, selectOption } from '../support/interactions';
import { createTestDevice, renderApp, setOnline } from '../support/renderApp';

async function createOrderOnDevice() {
  const device = await createTestDevice();
  return { ...device, orderId: (await createTestOrder(device.database)).id };
}

describe('the order card', () => {
  async function openOrder() {
    const device = await createOrderOnDevice();
    await renderApp(device, 'OrderCard', { orderId: device.orderId });
    return device;
  }

  it('takes a nameplate photo in one tap, offline', async () => {
    await setOnline(await openOrder(), false);

    await pressButton('Take a photo: Nameplate');

    expect(await screen.findByLabelText('Photo: Nameplate')).toBeOnTheScreen();
  });

  it('adds a gallery photo of the chosen kind', async () => {
    const { services } = await openOrder();

    await pressButton('Add photo');
    await selectOption('After');
    await pressButton('Choose from gallery');

    await screen.findByLabelText('Photo: After');
    expect(services.photoPicker.pickPhoto).toHaveBeenCalledWith('gallery');
  });

  it("leads to the app's settings when the camera is refused", async () => {
    const { services } = await openOrder();
    services.photoPicker.pickPhoto.mockResolvedValue({ status: 'permission_denied' });

    await pressButton('Take a photo: Before');
    await pressButton('Open settings');

    await waitFor(() => expect(services.links.openAppSettings).toHaveBeenCalledTimes(1));
  });

  it('adds no photo whose file could not be written', async () => {
    const { services, database, orderId } = await openOrder();
    services.files.writeFile.mockRejectedValue(new Error('No space left on device'));

    await pressButton('Take a photo: Before');

    await screen.findByText('Something went wrong. Try again.');
    expect(await listPhotos(database, orderId)).toEqual([]);
  });
});

describe('the viewer', () => {
  async function openOwnPhoto() {
    const device = await createOrderOnDevice();
    const { orderId } = device;
    const photo = await saveRecordWithFile(
      device,
      'photos',
      { orderId, kind: 'before' },
      JPEG_BYTES,
    );
    await saveRecordWithFile(device, 'photos', { orderId, kind: 'after' }, JPEG_BYTES);
    await renderApp(device, 'PhotoViewer', { orderId, photoId: photo.id });
    return { ...device, photo };
  }

  async function createColleaguesPhoto() {
    const device = await createOrderOnDevice();
    const { orderId } = device;
    const photo = await insertRecord(device.database, 'photos', {
      orderId,
      kind: 'before',
      fileKey: 'a.jpg',
    });
    const downloadFile = jest.fn(() => JPEG_BYTES);
    device.server.setHandler(`GET /photos/${photo.id}/file`, downloadFile);
    return {
      device,
      downloadFile,
      openPhoto: () => renderApp(device, 'PhotoViewer', { orderId, photoId: photo.id }),
    };
  }

  it('moves to another photo of the order', async () => {
    await openOwnPhoto();

    await selectOption('After');

    expect(await screen.findByRole('img', { name: 'After' })).toBeOnTheScreen();
  });

  it("turns off iOS's full-screen back swipe, which would take its own swipes", async () => {
    await openOwnPhoto();

    expect(navigationRef.getCurrentOptions()).toMatchObject({ fullScreenGestureEnabled: false });
  });

  it('shares the stored JPEG', async () => {
    const { services } = await openOwnPhoto();

    await pressButton('Share photo');

    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith({
        fileName: expect.stringMatching(/^Before .*\.jpg$/),
        mimeType: 'image/jpeg',
        bytes: JPEG_BYTES,
      }),
    );
  });

  it('deletes the photo', async () => {
    const { database, orderId } = await openOwnPhoto();

    await pressButton('Delete photo');

    await screen.findByText('Photo deleted');
    expect(await listPhotos(database, orderId)).toMatchObject([{ kind: 'after' }]);
  });

  it('restores a deleted photo on Undo', async () => {
    const { database, orderId } = await openOwnPhoto();

    await pressButton('Delete photo');
    await pressButton('Undo');

    await waitFor(async () => expect(await listPhotos(database, orderId)).toHaveLength(2));
  });

  it('says so when a colleague deletes the open photo', async () => {
    const { database, photo } = await openOwnPhoto();

    await deleteRecord(database, 'photos', photo.id);

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  });

  it("downloads a colleague's photo once the connection returns", async () => {
    const { device, openPhoto } = await createColleaguesPhoto();
    device.server.setFailure('network_error');
    await setOnline(device, false);
    await openPhoto();
    await screen.findByText('This photo needs internet');

    device.server.setFailure(null);
    await setOnline(device, true);

    expect(await screen.findByRole('img', { name: 'Before' })).toHaveProp('source', {
      uri: 'file:///documents/files/a.jpg',
    });
  });

  it('retries a photo that had not been uploaded yet', async () => {
    const { downloadFile, openPhoto } = await createColleaguesPhoto();
    downloadFile.mockImplementation(() => {
      throw new ApiError('file_not_found', 'No file for the photo');
    });
    await openPhoto();
    await screen.findByText('Could not load the photo');

    downloadFile.mockReturnValue(JPEG_BYTES);
    await pressButton('Retry');

    expect(await screen.findByRole('img', { name: 'Before' })).toBeOnTheScreen();
  });
});
