/** Opens the browser's file chooser in place of both the camera and the photo library. */
function pickPhoto() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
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

export const photos = { pickPhoto };
