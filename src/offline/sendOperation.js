import { isTransientError } from '../api/ApiError';
import { OPERATION_KINDS } from './operationKinds';

const RETRIED_CLIENT_STATUSES = [408, 429];

const MISSING_FILE_ERROR = {
  code: 'missing_file',
  message: 'This photo is no longer on the phone.',
};

function buildFormData(fields, filePart) {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  formData.append('file', filePart);
  return formData;
}

function classifyError(error) {
  if (error.status === 401) return 'unauthorized';
  const isTransient = isTransientError(error) || RETRIED_CLIENT_STATUSES.includes(error.status);
  return isTransient ? 'transient' : 'rejected';
}

/** Resolves to `{ outcome: 'accepted' | 'transient' | 'unauthorized' | 'rejected', error? }`. */
export async function sendOperation(operation, { files, sendRequest }) {
  const request = { method: 'POST', ...OPERATION_KINDS[operation.kind].buildRequest(operation) };
  if (operation.filePath) {
    const filePart = await files.getFormDataPart(operation.filePath);
    if (!filePart) return { outcome: 'rejected', error: MISSING_FILE_ERROR };
    request.body = buildFormData(request.body, filePart);
  }

  const { error } = await sendRequest(request);
  return error ? { outcome: classifyError(error), error } : { outcome: 'accepted' };
}
