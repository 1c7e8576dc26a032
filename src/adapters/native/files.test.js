import BlobUtil from 'react-native-blob-util';
import { files } from './files';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {
    dirs: { DocumentDir: '/documents' },
    cp: jest.fn(),
    exists: jest.fn(),
    isDir: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
  },
}));

const { fs } = BlobUtil;

function mockDownload(status) {
  const response = { info: () => ({ status }), path: () => '/cache/download', flush: jest.fn() };
  BlobUtil.config.mockReturnValue({ fetch: async () => response });
}

beforeEach(() => jest.resetAllMocks());

it('copies a photo into an existing directory of the documents directory', async () => {
  fs.mkdir.mockRejectedValue(new Error('EEXIST'));
  fs.isDir.mockResolvedValue(true);

  await files.copyPhoto({ uri: 'file:///tmp/my%20roof.jpg' }, 'queue/1.jpg');

  expect(fs.cp).toHaveBeenCalledWith('/tmp/my roof.jpg', '/documents/queue/1.jpg');
});

it('moves a finished download to its path', async () => {
  mockDownload(200);

  await files.downloadFile('https://api.test/media/1', 'pictures/1.jpg');

  expect(fs.mv).toHaveBeenCalledWith('/cache/download', '/documents/pictures/1.jpg');
});

it('does not store the body of an error response', async () => {
  mockDownload(404);

  await expect(files.downloadFile('https://api.test/media/1', 'pictures/1.jpg')).rejects.toThrow();
  expect(fs.mv).not.toHaveBeenCalled();
});

it('gives no form part for a missing file', async () => {
  fs.exists.mockResolvedValue(false);

  expect(await files.getFormDataPart('queue/1.jpg')).toBeNull();
});

it('rejects a copy when the disk is full', async () => {
  fs.cp.mockRejectedValue(new Error('ENOSPC'));

  await expect(files.copyPhoto({ uri: 'file:///tmp/1.jpg' }, 'queue/1.jpg')).rejects.toThrow(
    'ENOSPC',
  );
});

it('rejects a copy when the directory cannot be created', async () => {
  fs.mkdir.mockRejectedValue(new Error('EACCES'));
  fs.isDir.mockResolvedValue(false);

  await expect(files.copyPhoto({ uri: 'file:///tmp/1.jpg' }, 'queue/1.jpg')).rejects.toThrow(
    'EACCES',
  );
});

it('gives a form part with a file URI, which React Native uploads from disk', async () => {
  fs.exists.mockResolvedValue(true);

  expect(await files.getFormDataPart('queue/1.jpg')).toEqual({
    uri: 'file:///documents/queue/1.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
