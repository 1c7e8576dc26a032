import { api } from '../../api/api';
import { runBackgroundRequest } from '../../api/runBackgroundRequest';

/** Takes `{ jobType, fromDate, toDate, crewIds }` and resolves to the finished proposal. */
export const { useProposePlanMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    proposePlan: build.mutation({
      queryFn: (body, queryApi, extraOptions, baseQuery) =>
        runBackgroundRequest(baseQuery, {
          url: '/season-plans',
          body,
          resourcePath: '/season-plans',
        }),
    }),
  }),
});
