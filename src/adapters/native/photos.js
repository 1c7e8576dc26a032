import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const PICKER_OPTIONS = {
  // Converts HEIC to JPEG on both platforms, and HEVC to H.264 on iOS. No size or quality option is
  // set, because re-encoding drops the GPS tag that the server offers as the property's location.
  assetRepresentationMode: 'compatible',
  presentationStyle: 'fullScreen',
  // Seconds of recording. At 1080p, a minute stays below the server's limit of 200 MB.
  durationLimit: 60,
};

const DEFAULT_PARTS = {
  photo: { name: 'photo.jpg', type: 'image/jpeg' },
  video: { name: 'video.mp4', type: 'video/mp4' },
};

const CAMERA_ACCESS_MESSAGE = 'Camera access is off for Eavelight. Turn it on in Settings.';

function createPickerError(mediaType, { errorCode, errorMessage }) {
  const messageByCode = {
    camera_unavailable: `This device's camera isn't available. Choose a ${mediaType} instead.`,
    permission: 'Photo access is off for Eavelight. Turn it on in Settings.',
  };
  const message =
    messageByCode[errorCode] ?? `That ${mediaType} couldn't be opened. Try another one.`;
  return new Error(message, { cause: errorMessage });
}

async function openCamera(options) {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status === RESULTS.UNAVAILABLE) {
    return { errorCode: 'camera_unavailable' };
  }
  if (status !== RESULTS.GRANTED) {
    throw new Error(CAMERA_ACCESS_MESSAGE);
  }
  return launchCamera(options);
}

async function pickFile(mediaType, source) {
  const options = { ...PICKER_OPTIONS, mediaType };
  // The system photo picker runs outside the app and needs no permission.
  const response = await (source === 'camera' ? openCamera(options) : launchImageLibrary(options));
  if (response.didCancel) {
    return null;
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    throw createPickerError(mediaType, response);
  }
  const { uri, fileName, type } = asset;
  const defaults = DEFAULT_PARTS[mediaType];
  return {
    uri,
    formDataPart: { uri, name: fileName ?? defaults.name, type: type ?? defaults.type },
  };
}

export const photos = {
  pickPhoto: ({ source }) => pickFile('photo', source),
  pickVideo: ({ source }) => pickFile('video', source),
};
