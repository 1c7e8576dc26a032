import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { createThemedStyles, IconTile, Text, Touchable, useTheme } from '../../../design-system';
import { formatTime } from '../../../lib/dates';
import { describeActivity, getActorName } from '../describeActivity';

/** Opens the activity's record, or calls `onEdit` for a note that the user may change. */
export function ActivityRow({ activity, client, hasConnector, onEdit }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { title, summary, icon, tone, link } = describeActivity(activity, timeZone);
  const byline = [
    getActorName(activity, client),
    formatTime(activity.createdAt, timeZone),
    activity.editedAt && 'Edited',
  ];

  function openRecord() {
    navigation.navigate(link.route, { [link.paramName]: activity.recordId });
  }

  const onPress = link ? openRecord : onEdit;
  const TrailingIcon = link ? ChevronRight : Pencil;
  const content = (
    <>
      <View style={styles.rail}>
        <IconTile icon={icon} tone={tone} />
        {hasConnector && <View style={styles.connector} />}
      </View>
      <View style={styles.body}>
        <View style={styles.heading}>
          <View style={styles.titles}>
            <Text variant="bodyStrong">{title}</Text>
            {Boolean(summary) && (
              <Text variant="footnote" color="textSecondary" tabular>
                {summary}
              </Text>
            )}
            <Text variant="caption" color="textTertiary">
              {byline.filter(Boolean).join(' · ')}
            </Text>
          </View>
          {onPress && <TrailingIcon size={16} color={colors.textTertiary} />}
        </View>
        {Boolean(activity.text) && (
          <View style={styles.text}>
            <Text>{activity.text}</Text>
          </View>
        )}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      accessibilityHint={link ? undefined : 'Edits the note'}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
  body: { flex: 1, gap: spacing.sm, paddingBottom: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  text: {
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
