import { render, screen } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { pdf } from './pdf';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-pdf', () => {
  const { View } = require('react-native');
  return function Pdf(props) {
    return <View testID="pdf" {...props} />;
  };
});

const REQUEST = {
  url: 'https://api.test/invoices/1/pdf',
  headers: { Authorization: 'Bearer token' },
  fileName: 'Invoice-12.pdf',
};
const FILE = { uri: 'file:///cache/Invoice-12.pdf', fileName: 'Invoice-12.pdf' };
const FAILURE_MESSAGE = "We couldn't get the PDF";

const mockFetch = jest.fn();

function mockResponseStatus(status) {
  mockFetch.mockResolvedValue({ info: () => ({ status }) });
}

beforeEach(() => {
  jest.resetAllMocks();
  BlobUtil.config.mockReturnValue({ fetch: mockFetch });
  mockResponseStatus(200);
});

describe('downloadFile', () => {
  it('resolves to a file in the cache directory', async () => {
    expect(await pdf.downloadFile(REQUEST)).toEqual(FILE);
  });

  it('sends the authorization header', async () => {
    await pdf.downloadFile(REQUEST);

    expect(mockFetch).toHaveBeenCalledWith('GET', REQUEST.url, REQUEST.headers);
  });

  it('deletes the body of a denied request', async () => {
    mockResponseStatus(403);

    await expect(pdf.downloadFile(REQUEST)).rejects.toThrow(FAILURE_MESSAGE);
    expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/Invoice-12.pdf');
  });

  it("replaces the library's error message with one for users", async () => {
    mockFetch.mockRejectedValue(new Error('Download interrupted.'));

    await expect(pdf.downloadFile(REQUEST)).rejects.toThrow(FAILURE_MESSAGE);
  });
});

describe('shareFile', () => {
  it('shares a PDF without treating a cancelled share sheet as a failure', async () => {
    await pdf.shareFile(FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: FILE.uri,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it('rejects when the share sheet fails', async () => {
    Share.open.mockRejectedValue(new Error('not_available'));

    await expect(pdf.shareFile(FILE)).rejects.toThrow('not_available');
  });
});

describe('Viewer', () => {
  it('shows the downloaded file', () => {
    render(<pdf.Viewer file={FILE} />);

    expect(screen.getByTestId('pdf')).toHaveProp('source', { uri: FILE.uri });
  });

  it('reports a file that cannot be read', () => {
    const onError = jest.fn();
    render(<pdf.Viewer file={FILE} onError={onError} />);

    screen.getByTestId('pdf').props.onError(new Error('Load pdf failed'));

    expect(onError).toHaveBeenCalled();
  });
});
