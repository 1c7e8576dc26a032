import { getTagsForMutation } from './cacheTags';
import { findClientId, scopeInvalidatedTags, scopeProvidedTags } from './clientScope';
import { api as generatedApi } from './generatedApi';

export * from './generatedApi';

// The largest video, 200 MB, at 2 Mbit/s.
const VIDEO_UPLOAD_TIMEOUT_MS = 800_000;

// The largest `limit` that the API accepts.
const MAX_PAGE_SIZE = 200;

const definitionsByName = {};

function enhanceDefinition(endpointName, definition) {
  definitionsByName[endpointName] = definition;

  // A generated `query` reads its argument even when every parameter is optional.
  const buildRequest = definition.query;
  definition.query = (args = {}) => ({
    ...buildRequest(args),
    idempotencyKey: args.idempotencyKey,
  });

  const { providesTags, invalidatesTags } = definition;
  if (providesTags) {
    definition.providesTags = (response, error, args) =>
      scopeProvidedTags(providesTags, findClientId(endpointName, args, response));
  }
  if (invalidatesTags) {
    const tags = invalidatesTags.flatMap(getTagsForMutation);
    definition.invalidatesTags = (response, error, args) =>
      scopeInvalidatedTags(tags, findClientId(endpointName, args, response));
  }
}

const enhancers = Object.keys(generatedApi.endpoints).map((endpointName) => [
  endpointName,
  (definition) => enhanceDefinition(endpointName, definition),
]);

export function buildUploadRequest({ formDataPart, onUploadProgress }) {
  const body = new FormData();
  body.append('file', formDataPart);
  return { url: '/media', method: 'POST', body, file: formDataPart, onUploadProgress };
}

function getListTags(response, error, { endpointName, args }) {
  return definitionsByName[endpointName].providesTags(response, error, args);
}

async function fetchAllPages({ endpointName, args }, queryApi, extraOptions, baseQuery) {
  const items = [];
  let cursor;
  do {
    const request = definitionsByName[endpointName].query({
      ...args,
      cursor,
      limit: MAX_PAGE_SIZE,
    });
    const { data, error } = await baseQuery(request);
    if (error) return { error };
    items.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return { data: { items } };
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
        providesTags: getListTags,
      }),

      // Loads every page of a generated list endpoint. See `useFullList`.
      listAll: build.query({ queryFn: fetchAllPages, providesTags: getListTags }),

      uploadPhoto: build.mutation({ query: buildUploadRequest }),

      uploadVideo: build.mutation({
        query: (upload) => ({ ...buildUploadRequest(upload), timeoutMs: VIDEO_UPLOAD_TIMEOUT_MS }),
      }),
    }),
  });
