import { v4 as generateUuid } from 'uuid';
import { api } from '../../api/api';
import { isApiError } from '../../api/ApiError';
import { draftSubmitted, outgoingChanged, outgoingRemoved, selectOutbox } from './messagesSlice';

const UPLOAD_ENDPOINTS = { photo: api.endpoints.uploadPhoto, video: api.endpoints.uploadVideo };

/** Uploads each picked `file`. Its key is stored at once, so a retry skips finished uploads. */
async function uploadFiles(dispatch, entry) {
  let { attachments } = entry;
  const pendingUploads = attachments.filter(({ file, refId }) => file && !refId);

  for (const [index, upload] of pendingUploads.entries()) {
    const reportProgress = ({ progress = 0 }) =>
      dispatch(
        outgoingChanged({ id: entry.id, progress: (index + progress) / pendingUploads.length }),
      );
    reportProgress({ progress: 0 });
    const { key } = await dispatch(
      UPLOAD_ENDPOINTS[upload.type].initiate({
        formDataPart: upload.file.formDataPart,
        onUploadProgress: reportProgress,
      }),
    ).unwrap();
    attachments = attachments.map((item) => (item === upload ? { ...item, refId: key } : item));
    dispatch(outgoingChanged({ id: entry.id, attachments }));
  }
  return attachments.map(({ type, refId }) => ({ type, refId }));
}

/** Adds `message` to the cached thread, so that its bubble stays until the refetch arrives. */
function cacheMessage({ listEndpoint, listArgs }, message) {
  const cacheArgs = { endpointName: listEndpoint.name, args: listArgs };
  return api.util.updateQueryData('listPages', cacheArgs, ({ pages: [newestPage] }) => {
    if (!newestPage.items.some(({ id }) => id === message.id)) newestPage.items.unshift(message);
  });
}

/**
 * Sends or retries the outbox entry `id`. After a failure it stays, with its `error`. `id` is also
 * the Idempotency-Key, so a retry after a restart creates no duplicate.
 */
export function sendOutgoing(thread, id) {
  return async (dispatch, getState) => {
    dispatch(outgoingChanged({ id, error: null }));
    const entry = selectOutbox(getState()).find((candidate) => candidate.id === id);
    try {
      const attachments = await uploadFiles(dispatch, entry);
      const message = await dispatch(thread.send({ body: entry.body, attachments }, id)).unwrap();
      dispatch(cacheMessage(thread, message));
      dispatch(outgoingRemoved(id));
    } catch (error) {
      if (!isApiError(error)) throw error;
      // The message had arrived, with browser files that the restored entry no longer holds.
      const hasArrived = error.code === 'idempotency_reuse';
      dispatch(hasArrived ? outgoingRemoved(id) : outgoingChanged({ id, error }));
    }
  };
}

export function sendDraft(thread) {
  return (dispatch) => {
    const id = generateUuid();
    dispatch(draftSubmitted({ id, clientId: thread.clientId }));
    return dispatch(sendOutgoing(thread, id));
  };
}
