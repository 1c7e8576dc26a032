import { chooseFile } from './chooseFile';

/** On a phone, the file chooser offers both the camera and the photo library. */
async function pickFile(acceptedTypes) {
  const file = await chooseFile(acceptedTypes);
  return file && { uri: URL.createObjectURL(file), formDataPart: file };
}

export const photos = {
  pickPhoto: () => pickFile('image/*'),
  pickVideo: () => pickFile('video/mp4,video/quicktime'),
};
