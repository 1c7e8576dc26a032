import Link from 'lucide-react-native/icons/link';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { Button, createThemedStyles, IconTile, Sheet, Text } from '../../../design-system';
import { useShareLink } from '../hooks/useShareLink';

/** Confirms a send and offers its `link`, `{ url, emailedTo }`, for the share sheet. */
export function LinkSheet({ kind, link, isOpen, onClose }) {
  const styles = useStyles();
  const shareLink = useShareLink(kind);
  if (!link) return null;

  const { url, emailedTo } = link;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={emailedTo ? `${kind.clientNoun} sent` : 'Link ready'}
      footer={
        <>
          <Button label="Share link" icon={Share} onPress={() => shareLink(url)} />
          <Button label="Done" variant="ghost" onPress={onClose} />
        </>
      }
    >
      <View style={styles.row}>
        <IconTile
          icon={emailedTo ? MailCheck : Link}
          tone={emailedTo ? 'success' : 'primary'}
          size={48}
        />
        <Text color="textSecondary" style={styles.message}>
          {emailedTo
            ? `Emailed to ${emailedTo}. You can also text them the link.`
            : 'This client has no email address, so share the link by text or another app.'}
        </Text>
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
}));
