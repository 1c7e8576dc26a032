import { api } from '../../api/api';
import { getTagsForMutation } from '../../api/cacheTags';
import { runBackgroundRequest } from '../../api/runBackgroundRequest';

/** Takes `{ date, crewId }` and resolves to the finished optimization, whose order is saved. */
export const { useFindBestRouteMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    findBestRoute: build.mutation({
      queryFn: (body, queryApi, extraOptions, baseQuery) =>
        runBackgroundRequest(baseQuery, {
          url: '/routes/optimize',
          body,
          resourcePath: '/routes/optimizations',
        }),
      invalidatesTags: getTagsForMutation('jobs'),
    }),
  }),
});
