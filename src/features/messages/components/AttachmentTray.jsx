import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Receipt from 'lucide-react-native/icons/receipt';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, IconButton, IconTile, Photo, Text } from '../../../design-system';

const THUMBNAIL_SIZE = 36;
const TYPE_ICONS = { video: Film, estimate: FileText, payment_request: Receipt, review_link: Star };

/** An attachment that has not been sent. Without `onRemove` it has no button. */
export function AttachmentChip({ attachment, onRemove }) {
  const styles = useStyles();
  return (
    <View style={[styles.chip, !onRemove && styles.plainChip]}>
      {attachment.type === 'photo' ? (
        <Photo uri={attachment.file.uri} style={styles.thumbnail} />
      ) : (
        <IconTile icon={TYPE_ICONS[attachment.type]} size={THUMBNAIL_SIZE} />
      )}
      <Text variant="label">{attachment.label}</Text>
      {onRemove && (
        <IconButton
          icon={X}
          variant="plain"
          label={`Remove ${attachment.label}`}
          onPress={() => onRemove(attachment)}
        />
      )}
    </View>
  );
}

export function AttachmentTray({ attachments, onRemove }) {
  const styles = useStyles();
  if (attachments.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.tray}
      style={styles.scroller}
    >
      {attachments.map((attachment, index) => (
        <AttachmentChip key={index} attachment={attachment} onRemove={onRemove} />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  scroller: { flexGrow: 0 },
  tray: { gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingLeft: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  plainChip: { paddingRight: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
}));
