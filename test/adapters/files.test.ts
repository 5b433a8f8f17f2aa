import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoFiles } from '../../src/services/device/files';
import { expoSharing } from '../../src/services/device/sharing';

// jest-expo replaces expo-file-system's native module with an in-memory file system.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

afterEach(() => expoFiles.deleteDirectory('files'));

describe('expoFiles', () => {
  it('writes under the document directory and creates missing directories', async () => {
    await expoFiles.writeFile('files/a.pdf', BYTES);

    expect(await new File(Paths.document, 'files', 'a.pdf').bytes()).toEqual(BYTES);
  });

  it('replaces an existing file', async () => {
    await expoFiles.writeFile('files/a.pdf', Uint8Array.of(9));

    await expoFiles.writeFile('files/a.pdf', BYTES);

    expect(await expoFiles.readFile('files/a.pdf')).toEqual(BYTES);
  });

  it('leaves no file when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });

    await expect(expoFiles.writeFile('files/a.pdf', BYTES)).rejects.toThrow('No space');

    expect(await expoFiles.hasFile('files/a.pdf')).toBe(false);
  });

  it('finds a file after the document directory has moved', async () => {
    const movedFile = new File(Paths.cache, 'new-container', 'files', 'a.pdf');
    movedFile.create({ intermediates: true });
    movedFile.write(BYTES);

    jest
      .spyOn(Paths, 'document', 'get')
      .mockReturnValueOnce(movedFile.parentDirectory.parentDirectory);

    expect(await expoFiles.readFile('files/a.pdf')).toEqual(BYTES);
  });

  it('deletes a directory with its files', async () => {
    await expoFiles.writeFile('files/a.pdf', BYTES);

    await expoFiles.deleteDirectory('files');

    expect(await expoFiles.hasFile('files/a.pdf')).toBe(false);
  });

  it('appends a file to a form by its URI', async () => {
    const form = new FormData();
    const appendPart = jest.spyOn(form, 'append').mockReturnValue();

    await expoFiles.appendFileToForm(form, 'files/a.pdf', 'application/pdf');

    expect(appendPart).toHaveBeenCalledWith('file', {
      uri: expect.stringMatching(/^file:.*\/files\/a\.pdf$/),
      name: 'a.pdf',
      type: 'application/pdf',
    });
  });
});

describe('expoFiles.deleteCachedFiles', () => {
  function createCachedFile(path: string) {
    const file = new File(Paths.cache, path);
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  it.each(['shared/Act.pdf', 'Print/a.pdf', 'ImagePicker/a.jpg', 'DocumentPicker/a.csv'])(
    'deletes %s',
    async (path) => {
      const file = createCachedFile(path);

      await expoFiles.deleteCachedFiles();

      expect(file.exists).toBe(false);
    },
  );

  it('keeps a cached font', async () => {
    const file = createCachedFile('ExponentAsset-1.ttf');

    await expoFiles.deleteCachedFiles();

    expect(file.exists).toBe(true);
  });
});

describe('expoSharing.shareFile', () => {
  function getSharedFile() {
    return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
  }

  it('shares a file that holds the bytes', async () => {
    await expoSharing.shareFile({ fileName: 'Act.pdf', mimeType: 'application/pdf', bytes: BYTES });

    expect(await getSharedFile().bytes()).toEqual(BYTES);
  });

  it('passes the MIME type', async () => {
    await expoSharing.shareFile({ fileName: 'Act.pdf', mimeType: 'application/pdf', bytes: BYTES });

    expect(shareAsync).toHaveBeenCalledWith(expect.any(String), {
      mimeType: 'application/pdf',
      dialogTitle: 'Act.pdf',
    });
  });

  it('keeps the name readable, without its path separators', async () => {
    await expoSharing.shareFile({
      fileName: 'Акт 1/2.pdf',
      mimeType: 'application/pdf',
      bytes: BYTES,
    });

    expect(decodeURIComponent(getSharedFile().uri)).toMatch(/\/shared\/Акт 1_2\.pdf$/);
  });
});
