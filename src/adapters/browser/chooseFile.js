/** Opens the browser's file chooser. Resolves to a `File`, or to null if the user cancels. */
export function chooseFile(acceptedTypes) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.hidden = true;

    function resolveSelection() {
      input.remove();
      resolve(input.files[0] ?? null);
    }

    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}
