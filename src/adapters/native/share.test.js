import { NativeModules } from 'react-native';
import { share } from './share';

// Runs the library's JavaScript on a mock of its native module.
jest.mock('react-native-share', () => {
  require('react-native').NativeModules.RNShare = { getConstants: () => ({}), open: jest.fn() };
  return jest.requireActual('react-native-share');
});

const link = { title: 'Proposal', message: 'Your proposal', url: 'https://app.example/p/abc' };

describe('shareLink', () => {
  it.each([
    ['shared', { success: true, message: 'com.apple.UIKit.activity.Message' }],
    ['copied', { success: true, message: 'com.apple.UIKit.activity.CopyToPasteboard' }],
    ['cancelled', { success: false, message: '' }],
  ])('returns %s for the share sheet result %j', async (expectedOutcome, nativeResult) => {
    NativeModules.RNShare.open.mockResolvedValue(nativeResult);

    expect(await share.shareLink(link)).toBe(expectedOutcome);
  });

  it('rejects when the share sheet fails', async () => {
    NativeModules.RNShare.open.mockRejectedValue(new Error('not_available'));

    await expect(share.shareLink(link)).rejects.toThrow('not_available');
  });
});

describe('shareFile', () => {
  it("passes the file's URI and type to the share sheet", async () => {
    NativeModules.RNShare.open.mockResolvedValue({ success: true, message: '' });
    const uri = 'file:///cache/lights.mp4';

    await share.shareFile({ title: 'Lights', file: { uri, formDataPart: { type: 'video/mp4' } } });

    expect(NativeModules.RNShare.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ urls: [uri], type: 'video/mp4' }),
    );
  });
});
