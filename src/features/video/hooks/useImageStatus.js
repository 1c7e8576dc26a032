import { useState } from 'react';

/**
 * Tracks the media in `images`, all of which must be drawn before a capture. Mount the images with
 * `key={attemptIndex}`, so that `retry` loads them again.
 */
export function useImageStatus(images) {
  const [loadedKeys, setLoadedKeys] = useState([]);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptIndex, setAttemptIndex] = useState(0);

  function retry() {
    setLoadedKeys([]);
    setHasFailed(false);
    setAttemptIndex(attemptIndex + 1);
  }

  return {
    isLoaded: images.every(({ key }) => loadedKeys.includes(key)),
    hasFailed,
    attemptIndex,
    retry,
    markLoaded: (key) => setLoadedKeys((keys) => (keys.includes(key) ? keys : [...keys, key])),
    markFailed: () => setHasFailed(true),
  };
}
