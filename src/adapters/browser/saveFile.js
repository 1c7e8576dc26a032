/** Hands the object URL `uri` to the browser's download manager. */
export function saveFile(uri, fileName) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}
