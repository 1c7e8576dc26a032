import { getTagsForMutation } from './cacheTags';
import { api as generatedApi } from './generatedApi';

export * from './generatedApi';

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

/** The generated endpoints, plus the two that the generator cannot express. */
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

      uploadPhoto: build.mutation({
        query: ({ formDataPart, onUploadProgress }) => {
          const body = new FormData();
          body.append('file', formDataPart);
          return { url: '/media', method: 'POST', body, onUploadProgress };
        },
      }),
    }),
  });
