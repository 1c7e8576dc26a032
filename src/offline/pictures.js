/** Copies of server pictures on the device, which outlast their signed URLs and the connection. */
import { useEffect, useState } from 'react';
import { useAdapters } from '../adapters/AdaptersContext';
import { useMediaUrl } from '../api/useMediaUrl';

export const PICTURE_DIRECTORY = 'pictures';

function getPicturePath(media) {
  return `${PICTURE_DIRECTORY}/${media.key}.jpg`;
}

/** Makes the stored pictures equal to `mediaList`. The next call repeats a failed download. */
export async function storePictures(mediaList, { files, server }) {
  const mediaByPath = new Map(mediaList.map((media) => [getPicturePath(media), media]));
  const storedPaths = await files.listFiles(PICTURE_DIRECTORY).catch(() => []);
  const obsoletePaths = storedPaths.filter((path) => !mediaByPath.has(path));
  const missingPaths = [...mediaByPath.keys()].filter((path) => !storedPaths.includes(path));

  await Promise.allSettled([
    ...obsoletePaths.map((path) => files.removeFile(path)),
    ...missingPaths.map((path) =>
      files.downloadFile(server.baseUrl + mediaByPath.get(path).url, path),
    ),
  ]);
}

/** Returns the URI of a stored file, null if it does not exist, or undefined until that is known. */
export function useFileUri(path) {
  const { files } = useAdapters();
  const [result, setResult] = useState({ path: null, uri: null });

  useEffect(() => {
    if (!path) return undefined;
    let isCurrent = true;
    const storeResult = (uri) => isCurrent && setResult({ path, uri });
    files.getFileUri(path).then(storeResult, () => storeResult(null));
    return () => {
      isCurrent = false;
    };
  }, [files, path]);

  if (!path) return null;
  return result.path === path ? result.uri : undefined;
}

/** Returns the URI of the stored copy of `media`, or else of its `url` or `thumbnailUrl`. */
export function usePictureUri(media, urlField = 'url') {
  const getMediaUrl = useMediaUrl();
  const fileUri = useFileUri(media && getPicturePath(media));
  return fileUri === null ? getMediaUrl(media?.[urlField]) : fileUri;
}
