import { View } from 'react-native';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { Badge, createThemedStyles, PagedList, Text, useTheme } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { getColumnArgs } from '../moveOpportunity';
import { DraggableCard } from './DraggableCard';
import { COLUMN_PADDING } from './geometry';

export function BoardColumn({ stage, total, width, isTarget, drag, onPressMove, onRefresh }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const opportunities = usePagedQuery(api.endpoints.listOpportunities, getColumnArgs(stage.value));
  const { label, tone, icon: Icon, emptyMessage } = stage;
  // The screen already says that it is offline, so a column with cards does not repeat it.
  const isErrorRedundant =
    opportunities.error?.code === 'offline' && opportunities.items.length > 0;

  return (
    <View
      role="region"
      aria-label={label}
      style={[styles.column, { width }, isTarget && styles.target]}
    >
      <View style={styles.header}>
        <Icon size={16} color={tones[tone].text} strokeWidth={2.4} />
        <Text
          role="heading"
          aria-level={2}
          variant="bodyStrong"
          numberOfLines={1}
          style={styles.title}
        >
          {label}
        </Text>
        <Badge label={total.count} tone={tone} />
        <Text variant="label" color="textSecondary" align="right" tabular style={styles.value}>
          {formatCurrency(total.value)}
        </Text>
      </View>
      <PagedList
        {...opportunities}
        error={isErrorRedundant ? undefined : opportunities.error}
        onRefresh={onRefresh}
        rowStyle={styles.row}
        empty={{ compact: true, icon: Icon, tone, message: emptyMessage }}
        showsVerticalScrollIndicator={false}
        renderItem={({ item }) => (
          <DraggableCard opportunity={item} drag={drag} onPressMove={onPressMove} />
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, radii, sizes, spacing }) => ({
  column: {
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: isDark ? colors.surface : colors.neutralTint,
  },
  target: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  title: { flexShrink: 1 },
  value: { flexGrow: 1 },
  row: { paddingHorizontal: COLUMN_PADDING, paddingBottom: spacing.sm },
}));
