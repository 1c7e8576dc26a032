import { useCallback } from 'react';
import { useAdapters } from '../adapters/AdaptersContext';

/** Returns a function that makes a media object's `url` or `thumbnailUrl` absolute. */
export function useMediaUrl() {
  const { baseUrl } = useAdapters().server;
  return useCallback((path) => (path ? `${baseUrl}${path}` : undefined), [baseUrl]);
}
