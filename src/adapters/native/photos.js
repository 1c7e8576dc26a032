import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  // Converts HEIC to JPEG on both platforms. No size or quality option is set, because
  // re-encoding drops the GPS tag that the server offers as the property's location.
  assetRepresentationMode: 'compatible',
  presentationStyle: 'fullScreen',
};

const MESSAGES = {
  noCamera: "This device's camera isn't available. Choose a photo instead.",
  cameraAccess: 'Camera access is off for Eavelight. Turn it on in Settings.',
  photoAccess: 'Photo access is off for Eavelight. Turn it on in Settings.',
  unreadable: "That photo couldn't be opened. Try another one.",
};

async function takePhoto() {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status !== RESULTS.GRANTED) {
    throw new Error(status === RESULTS.UNAVAILABLE ? MESSAGES.noCamera : MESSAGES.cameraAccess);
  }
  return launchCamera(PICKER_OPTIONS);
}

function createPickerError({ errorCode, errorMessage }) {
  const messageByCode = { camera_unavailable: MESSAGES.noCamera, permission: MESSAGES.photoAccess };
  return new Error(messageByCode[errorCode] ?? MESSAGES.unreadable, { cause: errorMessage });
}

async function pickPhoto({ source }) {
  // The system photo picker runs outside the app and needs no permission.
  const response = await (source === 'camera' ? takePhoto() : launchImageLibrary(PICKER_OPTIONS));
  if (response.didCancel) {
    return null;
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    throw createPickerError(response);
  }
  const { uri, fileName, type } = asset;
  return { uri, formDataPart: { uri, name: fileName ?? 'photo.jpg', type: type ?? 'image/jpeg' } };
}

export const photos = { pickPhoto };
