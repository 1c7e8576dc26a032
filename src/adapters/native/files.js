import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;
const DOWNLOAD_TIMEOUT_MS = 120_000;

// Callers store relative paths, because iOS moves the app's container at each update. The system
// never purges the documents directory, unlike the cache directory.
function resolvePath(path) {
  return `${fs.dirs.DocumentDir}/${path}`;
}

async function createParentDirectory(absolutePath) {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  try {
    await fs.mkdir(directory);
  } catch (error) {
    if (!(await fs.isDir(directory))) throw error;
  }
}

async function copyPhoto({ uri }, path) {
  await createParentDirectory(resolvePath(path));
  await fs.cp(decodeURI(uri).replace(/^file:\/\//, ''), resolvePath(path));
}

/** Downloads to a temporary file first, so that `path` never holds part of a response. */
async function downloadFile(url, path) {
  const options = { fileCache: true, timeout: DOWNLOAD_TIMEOUT_MS };
  const response = await BlobUtil.config(options).fetch('GET', url);
  const { status } = response.info();
  if (status !== 200) {
    await response.flush();
    throw new Error(`Download of path=${path} failed with status=${status}`);
  }
  await createParentDirectory(resolvePath(path));
  await fs.mv(response.path(), resolvePath(path));
}

async function getFileUri(path) {
  return (await fs.exists(resolvePath(path))) ? `file://${resolvePath(path)}` : null;
}

async function getFormDataPart(path) {
  const uri = await getFileUri(path);
  return uri && { uri, name: 'photo.jpg', type: 'image/jpeg' };
}

async function listFiles(directory) {
  if (!(await fs.isDir(resolvePath(directory)))) return [];
  return (await fs.ls(resolvePath(directory))).map((name) => `${directory}/${name}`);
}

async function removePath(path) {
  if (await fs.exists(resolvePath(path))) await fs.unlink(resolvePath(path));
}

/** Durable files by relative path. `getFileUri` and `getFormDataPart` give null for a missing one. */
export const files = {
  copyPhoto,
  downloadFile,
  getFileUri,
  getFormDataPart,
  listFiles,
  removeFile: removePath,
  removeDirectory: removePath,
};
