/** The `files` adapter for Jest. A file's content is the URI or URL that it was made from. */
export function createInMemoryFiles() {
  const contentsByPath = new Map();
  const listFiles = async (directory) =>
    [...contentsByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    copyPhoto: async ({ uri }, path) => contentsByPath.set(path, uri),
    downloadFile: async (url, path) => contentsByPath.set(path, url),
    getFileUri: async (path) => (contentsByPath.has(path) ? `file:///${path}` : null),
    getFormDataPart: async (path) => contentsByPath.get(path) ?? null,
    listFiles,
    removeFile: async (path) => contentsByPath.delete(path),
    removeDirectory: async (directory) =>
      (await listFiles(directory)).forEach((path) => contentsByPath.delete(path)),
  };
}
