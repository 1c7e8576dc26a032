import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { photos } from './photos';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const asset = { uri: 'file:///tmp/house.jpg', fileName: 'house.jpg', type: 'image/jpeg' };

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue(RESULTS.GRANTED);
  launchCamera.mockResolvedValue({ assets: [asset] });
  launchImageLibrary.mockResolvedValue({ assets: [asset] });
});

describe('pickPhoto', () => {
  it.each(['camera', 'library'])('returns a form data part from the %s', async (source) => {
    expect(await photos.pickPhoto({ source })).toEqual({
      uri: asset.uri,
      formDataPart: { uri: asset.uri, name: 'house.jpg', type: 'image/jpeg' },
    });
  });

  it('requests the representation that converts HEIC to JPEG', async () => {
    await photos.pickPhoto({ source: 'library' });

    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ assetRepresentationMode: 'compatible' }),
    );
  });

  it('requests no permission for the library', async () => {
    await photos.pickPhoto({ source: 'library' });

    expect(request).not.toHaveBeenCalled();
  });

  it('returns null when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await photos.pickPhoto({ source: 'library' })).toBeNull();
  });

  it('refers to Settings when camera access is blocked', async () => {
    request.mockResolvedValue(RESULTS.BLOCKED);

    await expect(photos.pickPhoto({ source: 'camera' })).rejects.toThrow('Turn it on in Settings');
  });

  it('suggests the library when the device has no camera', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(photos.pickPhoto({ source: 'camera' })).rejects.toThrow('Choose a photo instead');
  });

  it("replaces the library's error message with one for users", async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'IOException' });

    await expect(photos.pickPhoto({ source: 'library' })).rejects.toThrow("couldn't be opened");
  });
});

describe('pickVideo', () => {
  it('opens the library for videos', async () => {
    await photos.pickVideo({ source: 'library' });

    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ mediaType: 'video' }),
    );
  });

  it('limits a recording to one minute', async () => {
    await photos.pickVideo({ source: 'camera' });

    expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({ durationLimit: 60 }));
  });

  it('names an unnamed video as MP4', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'content://media/7' }] });

    const { formDataPart } = await photos.pickVideo({ source: 'library' });

    expect(formDataPart).toEqual({
      uri: 'content://media/7',
      name: 'video.mp4',
      type: 'video/mp4',
    });
  });
});
