import { api, buildUploadRequest } from '../../api/api';

/** Takes `{ formDataPart }` and resolves to the new import. */
export const { useUploadClientListMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadClientList: build.mutation({
      query: (upload) => ({ ...buildUploadRequest(upload), url: '/imports/clients' }),
    }),
  }),
});
