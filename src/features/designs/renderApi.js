import { api } from '../../api/api';
import { runBackgroundRequest } from '../../api/runBackgroundRequest';

const KEEP_UNUSED_RENDER_SECONDS = 600;

/** `renderScene` is a query, cached by its scene, so going back to an earlier style is instant. */
export const renderApi = api.injectEndpoints({
  endpoints: (build) => ({
    renderScene: build.query({
      keepUnusedDataFor: KEEP_UNUSED_RENDER_SECONDS,
      queryFn: (body, queryApi, extraOptions, baseQuery) =>
        runBackgroundRequest(baseQuery, {
          url: '/designs/generate',
          body,
          resourcePath: '/renders',
        }),
    }),
  }),
});
