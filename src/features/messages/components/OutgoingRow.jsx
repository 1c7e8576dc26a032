import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, createThemedStyles, ProgressMeter, Text } from '../../../design-system';
import { outgoingRemoved } from '../messagesSlice';
import { sendOutgoing } from '../sending';
import { AttachmentChip } from './AttachmentTray';
import { ATTACHMENT_WIDTH, Bubble, MessageColumn } from './Bubble';

function SendFailure({ entry, thread }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  return (
    <>
      <Text role="alert" variant="caption" color="danger" align="right">
        {`Not sent. ${entry.error.message}`}
      </Text>
      <View style={styles.actions}>
        <Button
          label="Delete"
          variant="ghost"
          size="small"
          onPress={() => dispatch(outgoingRemoved(entry.id))}
        />
        <Button
          label="Retry"
          icon={RotateCw}
          variant="secondary"
          size="small"
          onPress={() => dispatch(sendOutgoing(thread, entry.id))}
        />
      </View>
    </>
  );
}

function SendProgress({ progress = 1 }) {
  const styles = useStyles();
  const isUploading = progress < 1;
  return (
    <View style={styles.progress}>
      {isUploading && <ProgressMeter value={progress} label="Upload progress" />}
      <Text variant="caption" color="textTertiary" align="right" tabular>
        {isUploading ? `Uploading ${Math.round(progress * 100)}%` : 'Sending…'}
      </Text>
    </View>
  );
}

/** A message that is being sent, or that failed. */
export function OutgoingRow({ entry, thread }) {
  const styles = useStyles();
  return (
    <MessageColumn isOwn style={styles.row}>
      {Boolean(entry.body.trim()) && <Bubble text={entry.body.trim()} isOwn />}
      {entry.attachments.map((attachment, index) => (
        <AttachmentChip key={index} attachment={attachment} />
      ))}
      {entry.error ? (
        <SendFailure entry={entry} thread={thread} />
      ) : (
        <SendProgress progress={entry.progress} />
      )}
    </MessageColumn>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  progress: { width: ATTACHMENT_WIDTH / 2, gap: spacing.xs, paddingHorizontal: spacing.xs },
}));
