import Trash2 from 'lucide-react-native/icons/trash-2';
import {
  useCreateNoteMutation,
  useDeleteNoteMutation,
  useUpdateNoteMutation,
} from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { Button, FormTextField, showToast, useConfirm } from '../../../design-system';
import { QuickAddSheet } from '../../clients/components/QuickAddSheet';

const DELETE_CONFIRMATION = {
  title: 'Delete this note?',
  message: "This can't be undone.",
  confirmLabel: 'Delete',
  destructive: true,
};

/** Edits `note`, or adds a note to the client if it is null. */
export function NoteSheet({ form, clientId, note, isOpen, onClose }) {
  const confirm = useConfirm();
  const [createNote] = useCreateNoteMutation();
  const [updateNote] = useUpdateNoteMutation();
  const [deleteNote] = useDeleteNoteMutation();

  function saveNote({ text }) {
    const request = note
      ? updateNote({ id: note.id, body: { text, version: note.version } })
      : createNote({ body: { clientId, text } });
    return request.unwrap();
  }

  async function confirmDeletion() {
    if (!(await confirm(DELETE_CONFIRMATION))) return;
    try {
      await deleteNote({ id: note.id }).unwrap();
      onClose();
      showToast({ tone: 'success', message: 'Note deleted' });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <QuickAddSheet
      form={form}
      title={note ? 'Edit note' : 'Add a note'}
      submitLabel="Save note"
      isOpen={isOpen}
      onSave={saveNote}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label="Note"
        hint="Clients and crews don't see notes."
        multiline
        autoFocus={!note}
      />
      {note && (
        <Button label="Delete note" icon={Trash2} variant="dangerGhost" onPress={confirmDeletion} />
      )}
    </QuickAddSheet>
  );
}
