/** The `files` adapter on Cache Storage, which survives a reload as a phone's files do. */
const CACHE_NAME = 'files';

const objectUrlsByPath = new Map();

async function writeFile(path, blob) {
  await (await caches.open(CACHE_NAME)).put(`/${path}`, new Response(blob));
}

async function readFile(path) {
  const response = await caches.match(`/${path}`, { cacheName: CACHE_NAME });
  return response ? response.blob() : null;
}

async function downloadFile(url, path) {
  // The HTTP cache may hold an image element's response, which has no CORS headers.
  const response = await fetch(url, { cache: 'no-store' });
  if (!response.ok)
    throw new Error(`Download of path=${path} failed with status=${response.status}`);
  await writeFile(path, await response.blob());
}

async function getFileUri(path) {
  const blob = await readFile(path);
  if (!blob) return null;
  if (!objectUrlsByPath.has(path)) objectUrlsByPath.set(path, URL.createObjectURL(blob));
  return objectUrlsByPath.get(path);
}

async function listFiles(directory) {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  const paths = requests.map(({ url }) => new URL(url).pathname.slice(1));
  return paths.filter((path) => path.startsWith(`${directory}/`));
}

async function removeFile(path) {
  await (await caches.open(CACHE_NAME)).delete(`/${path}`);
}

export const files = {
  copyPhoto: (photo, path) => writeFile(path, photo.formDataPart),
  downloadFile,
  getFileUri,
  getFormDataPart: readFile,
  listFiles,
  removeFile,
  removeDirectory: async (directory) => Promise.all((await listFiles(directory)).map(removeFile)),
};
