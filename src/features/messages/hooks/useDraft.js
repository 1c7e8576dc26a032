import { useDispatch, useSelector, useStore } from 'react-redux';
import { showToast } from '../../../design-system';
import { draftChanged, selectDraft } from '../messagesSlice';
import { MAX_ATTACHMENT_COUNT } from '../schemas';

/**
 * A draft's attachment is `{ type, label }` with the `refId` of a record, or with a picked `file`
 * that is uploaded on sending.
 */
export function useDraft(clientId) {
  const dispatch = useDispatch();
  const store = useStore();
  const draft = useSelector((state) => selectDraft(state, clientId));

  function addAttachment(attachment) {
    // A picker resolves long after the render that opened it.
    const { attachments } = selectDraft(store.getState(), clientId);
    if (attachments.length >= MAX_ATTACHMENT_COUNT) {
      showToast({ tone: 'warning', message: 'Send these first, then attach more.' });
    } else if (attachment.file || !attachments.some(({ label }) => label === attachment.label)) {
      dispatch(draftChanged({ clientId, attachments: [...attachments, attachment] }));
    }
  }

  function removeAttachment(attachment) {
    const attachments = draft.attachments.filter((item) => item !== attachment);
    dispatch(draftChanged({ clientId, attachments }));
  }

  return {
    ...draft,
    setBody: (body) => dispatch(draftChanged({ clientId, body })),
    addAttachment,
    removeAttachment,
  };
}
