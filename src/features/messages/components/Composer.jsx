import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  createThemedStyles,
  IconButton,
  TextField,
  useBottomInset,
  useHaptics,
} from '../../../design-system';
import { useDraft } from '../hooks/useDraft';
import { MAX_MESSAGE_LENGTH } from '../schemas';
import { sendDraft } from '../sending';
import { AttachmentTray } from './AttachmentTray';

/** `AttachSheet` gets `{ clientId, isOpen, onClose, onAttach }`. */
export function Composer({ thread, AttachSheet }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const haptics = useHaptics();
  const bottomInset = useBottomInset();
  const draft = useDraft(thread.clientId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEmpty = !draft.body.trim() && draft.attachments.length === 0;

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function submitDraft() {
    haptics.trigger('impact');
    dispatch(sendDraft(thread));
  }

  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View style={styles.content}>
        <AttachmentTray attachments={draft.attachments} onRemove={draft.removeAttachment} />
        <View style={styles.controls}>
          <IconButton
            icon={Plus}
            variant="tinted"
            label="Attach"
            onPress={openSheet}
            style={styles.button}
          />
          <TextField
            multiline
            aria-label="Message"
            placeholder="Message"
            maxLength={MAX_MESSAGE_LENGTH}
            value={draft.body}
            onChangeText={draft.setBody}
            style={styles.field}
            inputStyle={styles.input}
          />
          <IconButton
            icon={ArrowUp}
            variant="filled"
            label="Send"
            disabled={isEmpty}
            onPress={submitDraft}
            style={styles.button}
          />
        </View>
      </View>
      <AttachSheet
        clientId={thread.clientId}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onAttach={draft.addAttachment}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, spacing }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  content: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  button: { marginBottom: 2 },
  field: { flex: 1 },
  // A phone's input grows with its text; `fieldSizing` makes a browser's do the same.
  input: { minHeight: 46, maxHeight: 132, paddingVertical: 12, fieldSizing: 'content' },
}));
