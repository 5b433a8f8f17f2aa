import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { expoContacts } from '../../src/services/device/contacts';
import { expoDocumentPicker } from '../../src/services/device/documentPicker';
import { expoPhotoPicker } from '../../src/services/device/photoPicker';

const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn(), getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones', ADDRESSES: 'addresses' },
  ContactsSortOrder: { GivenName: 'givenName' },
  requestPermissionsAsync: jest.fn(),
}));

const imagePicker = jest.requireMock('expo-image-picker');
const contacts = jest.requireMock('expo-contacts');

function writeCacheFile(bytes: Uint8Array) {
  const file = new File(Paths.cache, 'picked');
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

describe('expoPhotoPicker', () => {
  function preparePhoto({
    width = 4000,
    height = 3000,
    fullQualityBytes = 1000,
    granted = true,
  } = {}) {
    const result = { assets: [{ uri: 'file:///original.heic', width, height }] };
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
    imagePicker.launchCameraAsync.mockResolvedValue(result);
    imagePicker.launchImageLibraryAsync.mockResolvedValue(result);
    mockImage.saveAsync.mockImplementation(async ({ compress }) => ({
      uri: writeCacheFile(new Uint8Array(Math.round(fullQualityBytes * compress))),
    }));
  }

  it.each([
    [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
    [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
    [{ width: 800, height: 600 }, []],
  ])('limits the longer side of %j', async (size, expectedCalls) => {
    preparePhoto(size);

    await expoPhotoPicker.pickPhoto('camera');

    expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
  });

  it('lowers the quality until the JPEG is about 300 KB', async () => {
    preparePhoto({ fullQualityBytes: 600_000 });

    const result = await expoPhotoPicker.pickPhoto('camera');

    expect(result.status === 'picked' && result.value.length).toBe(300_000);
  });

  it('reports a refused camera permission', async () => {
    preparePhoto({ granted: false });

    expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({ status: 'permission_denied' });
  });

  it('opens the gallery for images without the camera permission', async () => {
    preparePhoto({ granted: false });

    await expoPhotoPicker.pickPhoto('gallery');

    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: 'images' });
  });

  it('reports a cancelled picker', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoPhotoPicker.pickPhoto('gallery')).toEqual({ status: 'cancelled' });
  });
});

describe('expoContacts', () => {
  beforeEach(() => contacts.requestPermissionsAsync.mockResolvedValue({ granted: true }));

  it("returns the picked contact's name, numbers and address", async () => {
    contacts.Contact.presentPicker.mockResolvedValue({
      getDetails: async () => ({
        id: '1',
        fullName: 'Anna Ivanova',
        phones: [{ number: '8 900 123-45-67' }, { label: 'empty' }],
        addresses: [{ city: 'Moscow', street: 'Lesnaya St 14' }],
      }),
    });

    expect(await expoContacts.pickContact()).toEqual({
      status: 'picked',
      value: {
        id: '1',
        name: 'Anna Ivanova',
        phones: ['8 900 123-45-67'],
        address: 'Moscow, Lesnaya St 14',
      },
    });
  });

  it('reports a cancelled picker', async () => {
    contacts.Contact.presentPicker.mockResolvedValue(null);

    expect(await expoContacts.pickContact()).toEqual({ status: 'cancelled' });
  });

  it('reads only the fields that a client has', async () => {
    contacts.Contact.getAllDetails.mockResolvedValue([]);

    await expoContacts.listContacts();

    expect(contacts.Contact.getAllDetails).toHaveBeenCalledWith(
      ['fullName', 'phones', 'addresses'],
      { sortOrder: 'givenName' },
    );
  });

  it('lists nothing without the permission', async () => {
    contacts.requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await expoContacts.listContacts()).toBeNull();
  });
});

describe('expoDocumentPicker', () => {
  it("reads the picked file's bytes", async () => {
    const asset = { uri: writeCacheFile(Uint8Array.of(1, 2)), name: 'parts.csv', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    const document = await expoDocumentPicker.pickDocument();

    expect(await document?.readBytes()).toEqual(Uint8Array.of(1, 2));
  });

  it('offers files of any type, and copies them on iOS only', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await expoDocumentPicker.pickDocument();

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: '*/*',
      copyToCacheDirectory: Platform.select({ ios: true, android: false }),
    });
  });

  it('returns null for a cancelled picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoDocumentPicker.pickDocument()).toBeNull();
  });
});
