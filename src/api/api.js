import { getTagsForMutation } from './cacheTags';
import { api as generatedApi } from './generatedApi';

export * from './generatedApi';

// The largest video, 200 MB, at 2 Mbit/s.
const VIDEO_UPLOAD_TIMEOUT_MS = 800_000;

const definitionsByName = {};

function enhanceDefinition(endpointName, definition) {
  definitionsByName[endpointName] = definition;

  // A generated `query` reads its argument even when every parameter is optional.
  const buildRequest = definition.query;
  definition.query = (args = {}) => buildRequest(args);

  if (definition.invalidatesTags) {
    definition.invalidatesTags = definition.invalidatesTags.flatMap(getTagsForMutation);
  }
}

const enhancers = Object.keys(generatedApi.endpoints).map((endpointName) => [
  endpointName,
  (definition) => enhanceDefinition(endpointName, definition),
]);

function buildUploadRequest({ formDataPart, onUploadProgress }) {
  const body = new FormData();
  body.append('file', formDataPart);
  return { url: '/media', method: 'POST', body, onUploadProgress };
}

/** The generated endpoints, plus those that the generator cannot express. */
export const api = generatedApi
  .enhanceEndpoints({ endpoints: Object.fromEntries(enhancers) })
  .injectEndpoints({
    endpoints: (build) => ({
      // Pages through any generated list endpoint. See `usePagedQuery`.
      listPages: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: '',
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ queryArg: { endpointName, args }, pageParam }) =>
          definitionsByName[endpointName].query({ ...args, cursor: pageParam || undefined }),
        providesTags: (result, error, { endpointName }) =>
          definitionsByName[endpointName].providesTags,
      }),

      uploadPhoto: build.mutation({ query: buildUploadRequest }),

      uploadVideo: build.mutation({
        query: (upload) => ({ ...buildUploadRequest(upload), timeoutMs: VIDEO_UPLOAD_TIMEOUT_MS }),
      }),
    }),
  });
