import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  IconButton,
  Text,
  Touchable,
  useTheme,
} from '../../../../design-system';
import { LineItemSummary } from '../LineItemSummary';

/** Memoised, because a document has up to 500 lines. `onEdit` and `onMove` must be stable. */
export const LineItemRow = memo(function LineItemRow({
  item,
  index,
  isLast,
  isReordering,
  error,
  onEdit,
  onMove,
}) {
  const styles = useStyles();
  const { colors } = useTheme();

  if (isReordering) {
    return (
      <View style={[styles.row, styles.reorderingRow]}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.content}>
          {item.description}
        </Text>
        <IconButton
          icon={ArrowUp}
          label={`Move ${item.description} up`}
          variant="tinted"
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={`Move ${item.description} down`}
          variant="tinted"
          disabled={isLast}
          onPress={() => onMove(index, index + 1)}
        />
      </View>
    );
  }

  return (
    <Touchable
      accessibilityHint="Edits this item"
      onPress={() => onEdit({ item, index })}
      style={styles.row}
    >
      <View style={styles.content}>
        <LineItemSummary item={item} />
        {Boolean(error) && (
          <Text role="alert" variant="footnote" color="danger" style={styles.error}>
            {error}
          </Text>
        )}
      </View>
      <ChevronRight size={18} color={colors.textTertiary} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  reorderingRow: { paddingVertical: spacing.md },
  content: { flex: 1 },
  error: { paddingBottom: spacing.md },
}));
