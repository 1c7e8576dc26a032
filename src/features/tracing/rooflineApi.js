import { api } from '../../api/api';
import { runBackgroundRequest } from '../../api/runBackgroundRequest';

function createSearch(url) {
  return (body, queryApi, extraOptions, baseQuery) =>
    runBackgroundRequest(baseQuery, { url, body, resourcePath: '/rooflines' });
}

/** Each resolves to the finished search, `{ lines: [{ points }] }`. */
export const { useFindRooflinesMutation, useFindEdgeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    findRooflines: build.mutation({ queryFn: createSearch('/rooflines/suggest') }),
    findEdge: build.mutation({ queryFn: createSearch('/rooflines/snap') }),
  }),
});
