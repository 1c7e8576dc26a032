import { View } from 'react-native';
import {
  Button,
  createThemedStyles,
  DetailRow,
  Notice,
  StickyFooter,
} from '../../../../design-system';
import { SubmitErrorNotice } from '../../../../forms/SubmitErrorNotice';
import { formatCurrency } from '../../../../lib/money';
import { useLiveTotals } from '../../hooks/useLiveTotals';

function ConflictChoice({ saving }) {
  const styles = useStyles();
  return (
    <>
      <Notice
        tone="warning"
        title={saving.submitError.message}
        message="Save your version over theirs, or load theirs and lose your edits."
      />
      <View style={styles.buttons}>
        <Button label="Load theirs" variant="secondary" onPress={saving.reload} />
        <Button label="Save mine" onPress={saving.overwrite} style={styles.mainButton} />
      </View>
    </>
  );
}

/** `saving` is the result of `useDocumentSave`. */
export function EditorFooter({ control, kind, saving, onSubmitted }) {
  const styles = useStyles();
  const { totals } = useLiveTotals(control);
  const { savedDocument, submitError, isSaving, isSending } = saving;
  const isDraft = !savedDocument || savedDocument.status === 'draft';

  if (submitError?.code === 'version_conflict') {
    return (
      <StickyFooter>
        <ConflictChoice saving={saving} />
      </StickyFooter>
    );
  }

  return (
    <StickyFooter>
      <SubmitErrorNotice error={submitError} onRetry={saving.retry} />
      <DetailRow
        emphasized
        label="Total"
        value={formatCurrency(totals.total)}
        style={styles.total}
      />
      <View style={styles.buttons}>
        <Button
          label={isDraft ? 'Save draft' : 'Save'}
          variant="secondary"
          loading={isSaving}
          disabled={isSending}
          onPress={() => saving.save().then(onSubmitted)}
        />
        <Button
          label={isDraft ? kind.sendLabel : 'Save and send'}
          loading={isSending}
          disabled={isSaving}
          onPress={() => saving.send().then(onSubmitted)}
          style={styles.mainButton}
        />
      </View>
    </StickyFooter>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  total: { paddingVertical: 0 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
}));
