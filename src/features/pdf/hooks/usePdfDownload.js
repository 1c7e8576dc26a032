import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { getFileName } from '../pdfSources';

/** Returns a function that downloads a PDF source with the current session's or link's token. */
export function usePdfDownload() {
  const { pdf, server } = useAdapters();
  const dispatch = useDispatch();

  return useCallback(
    (source) =>
      dispatch((thunkDispatch, getState, { apiClient }) =>
        pdf.downloadFile({
          url: `${server.baseUrl}${source.path}`,
          headers: apiClient.getAuthorizationHeader(),
          fileName: getFileName(source),
        }),
      ),
    [dispatch, pdf, server],
  );
}
