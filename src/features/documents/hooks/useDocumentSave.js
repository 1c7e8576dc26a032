import { useRef, useState } from 'react';
import { showErrorToast } from '../../../api/showErrorToast';
import { useSubmit } from '../../../forms/useSubmit';
import { toFormValues } from '../documentForm';
import { useRequest } from './useRequest';

/**
 * Saves and sends the editor's `form`. After the first save, every later attempt updates that
 * document, so retrying a failed send never creates a second one.
 */
export function useDocumentSave({ form, kind, initialDocument, getCreateFields, onSaved, onSent }) {
  const { runQuery, runMutation } = useRequest();
  const [savedDocument, setSavedDocument] = useState(initialDocument);
  const [isSendAttempt, setIsSendAttempt] = useState(false);
  const attemptRef = useRef({ shouldSend: false, shouldOverwrite: false });
  const { isDirty } = form.formState;

  async function saveDocument(values) {
    const body = kind.toRequestBody(values);
    if (!savedDocument) {
      const createFields = { clientId: values.clientId, ...(await getCreateFields?.(values)) };
      return runMutation(kind.endpoints.create, { body: { ...body, ...createFields } });
    }
    // An update without changes would still raise the revision that the client is about to sign.
    if (!isDirty) return savedDocument;

    const version = attemptRef.current.shouldOverwrite ? undefined : savedDocument.version;
    return runMutation(kind.endpoints.update, { id: savedDocument.id, body: { ...body, version } });
  }

  async function sendDocument(document) {
    try {
      const response = await runMutation(kind.endpoints.send, {
        id: document.id,
        body: { email: true },
      });
      onSent(kind.toLink(response));
    } catch (error) {
      throw { ...error, message: `Saved, but not sent. ${error.message}` };
    } finally {
      form.reset(toFormValues(document));
    }
  }

  const { submit, isSubmitting, submitError } = useSubmit(form, async (values) => {
    const { shouldSend } = attemptRef.current;
    if (shouldSend && values.items.length === 0) {
      form.setError('items', { message: 'Add at least one item' });
      return;
    }
    const document = await saveDocument(values);
    setSavedDocument(document);
    if (shouldSend) await sendDocument(document);
    else onSaved(document);
  });

  function startAttempt({ shouldSend, shouldOverwrite = false }) {
    attemptRef.current = { shouldSend, shouldOverwrite };
    setIsSendAttempt(shouldSend);
    return submit();
  }

  async function reload() {
    try {
      const document = await runQuery(kind.endpoints.get, { id: savedDocument.id });
      setSavedDocument(document);
      form.reset(toFormValues(document));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    savedDocument,
    submitError,
    isSaving: isSubmitting && !isSendAttempt,
    isSending: isSubmitting && isSendAttempt,
    save: () => startAttempt({ shouldSend: false }),
    send: () => startAttempt({ shouldSend: true }),
    overwrite: () => startAttempt({ shouldSend: isSendAttempt, shouldOverwrite: true }),
    retry: submit,
    reload,
  };
}
