import { useState } from 'react';
import { View } from 'react-native';
import { showErrorToast } from '../../../api/showErrorToast';
import { Button, Card, createThemedStyles, Notice, Text, useConfirm } from '../../../design-system';
import { useOperations, useQueue } from '../../../offline/QueueProvider';
import { OperationRow } from './OperationRow';
import { ReasonSheet } from './ReasonSheet';

export function FailedOperationCard({ operation }) {
  const styles = useStyles();
  const queue = useQueue();
  const confirm = useConfirm();
  const [isReasonOpen, setIsReasonOpen] = useState(false);
  const { id, kind, error, payload } = operation;
  const hasDependents = useOperations().some(({ dependsOn }) => dependsOn === id);
  const needsReason = error.code === 'reason_required';
  const problem = { title: 'Add a reason', message: error.message, suggestions: [] };

  async function confirmAndDiscard() {
    const subject = hasDependents ? 'it or the clock-out that goes with it' : 'it';
    const isConfirmed = await confirm({
      title: 'Discard this for good?',
      message: `The office will never get ${subject}. This can't be undone.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isConfirmed) await queue.discard(id).catch(showErrorToast);
  }

  return (
    <Card padded={false}>
      <OperationRow operation={operation} />
      <View style={styles.body}>
        {Boolean(payload.text) && <Text selectable>{payload.text}</Text>}
        <Notice tone="danger" message={error.message} />
        {needsReason && (
          <Button
            label="Add reason and resend"
            size="large"
            onPress={() => setIsReasonOpen(true)}
          />
        )}
        {kind && !needsReason && (
          <Button
            label="Retry"
            size="large"
            onPress={() => queue.retry(id).catch(showErrorToast)}
          />
        )}
        <Button label="Discard" variant="dangerGhost" size="large" onPress={confirmAndDiscard} />
      </View>
      <ReasonSheet
        problem={isReasonOpen ? problem : null}
        submitLabel="Resend"
        onSubmit={(reason) => queue.retry(id, { reason })}
        onClose={() => setIsReasonOpen(false)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
