/** Opens the file chooser, which on a phone offers both the camera and the photo library. */
function pickFile(acceptedTypes) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.hidden = true;

    function resolveSelection() {
      const [file] = input.files;
      input.remove();
      resolve(file ? { uri: URL.createObjectURL(file), formDataPart: file } : null);
    }

    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}

export const photos = {
  pickPhoto: () => pickFile('image/*'),
  pickVideo: () => pickFile('video/mp4,video/quicktime'),
};
